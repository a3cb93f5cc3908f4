import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';

/** `progress` is a fraction in [0, 1]. */
export function ProgressBar({ progress, label }) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.frame}
    >
      <AppText variant="caption">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', gap: spacing.xs },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
});
