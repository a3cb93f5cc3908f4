import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader speak each new `message`, unless another screen has the focus. On a
 * phone, neither `role="alert"` nor `aria-live` on a Text or a flattened View announces anything.
 */
export function useAnnouncement(message) {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
