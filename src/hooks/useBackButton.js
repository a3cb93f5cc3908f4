import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress`, if given, and does not navigate. */
export function useBackButton(onPress, isEnabled = true) {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  // A render must not resubscribe: Android calls the newest listener first.
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
