import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS sends the `Will` events.
const IS_OPEN_BY_EVENT_NAME = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

/**
 * Returns the height that the keyboard covers at the bottom of the window. Unlike
 * KeyboardAvoidingView, it also counts a keyboard that the previous screen left open.
 */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const subscriptions = Object.entries(IS_OPEN_BY_EVENT_NAME).map(([eventName, isOpen]) =>
      Keyboard.addListener(eventName, (event) => {
        if (eventName.includes('Will')) Keyboard.scheduleLayoutAnimation(event);
        setHeight(isOpen ? event.endCoordinates.height : 0);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android subtracts the navigation bar, so a floating keyboard has a negative height.
  if (height <= 0) return 0;
  return Platform.OS === 'android' ? height + insets.bottom : height;
}
