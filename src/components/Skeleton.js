import { Animated } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress.js';

export function Skeleton({ width = '100%', height = 16, radius = radii.small, style }) {
  const progress = useAnimatedProgress({ durationMs: 1400, isLooping: true });
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.9, 0.4, 0.9] });
  return (
    <Animated.View
      style={[
        { width, height, opacity, borderRadius: radius, backgroundColor: colors.border },
        style,
      ]}
    />
  );
}
