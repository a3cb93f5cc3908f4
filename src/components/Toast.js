import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, columnStyle, radii, shadows, sizes, spacing } from '../constants/theme.js';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress.js';
import { AppText } from './AppText.js';
import { IconBadge } from './IconBadge.js';

const ICON_BY_TONE = { success: 'check-bold', warning: 'alert-outline', error: 'close-thick' };

/** A passing message, below the header so that the title and the Back button stay visible. */
export function Toast({ message, tone = 'success', icon = ICON_BY_TONE[tone] }) {
  const insets = useSafeAreaInsets();
  const progress = useAnimatedProgress({ durationMs: 220 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-80, 0] });
  return (
    <View testID="toast" style={[styles.frame, { top: insets.top + sizes.header }]}>
      <Animated.View
        role={tone === 'error' ? 'alert' : 'status'}
        style={[styles.toast, { transform: [{ translateY }] }]}
      >
        <IconBadge icon={icon ?? 'information-outline'} tone={tone} size={32} />
        <AppText variant="label" color="onDark" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    ...columnStyle,
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
  },
  message: { flex: 1 },
});
