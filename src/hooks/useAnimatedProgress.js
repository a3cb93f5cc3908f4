import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/**
 * Returns a value that runs from 0 to 1 on mount, once or in a loop. It jumps to 1 for a user who
 * has asked the system to reduce motion.
 */
export function useAnimatedProgress({ durationMs, isLooping = false }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: isLooping ? Easing.linear : Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    const animation = isLooping ? Animated.loop(timing) : timing;
    animation.start();
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) progress.setValue(1);
    });
    return () => animation.stop();
  }, [progress, durationMs, isLooping]);
  return progress;
}
