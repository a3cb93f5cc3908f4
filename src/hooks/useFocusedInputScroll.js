import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { spacing } from '../constants/theme.js';

// Room for the field's error or hint.
const BOTTOM_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const hiddenHeight =
    input.getBoundingClientRect().bottom +
    BOTTOM_MARGIN -
    scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/**
 * Returns the ref of a ScrollView that keeps its focused input in view once the keyboard has
 * shortened it. Android does this natively, and iOS does not.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
