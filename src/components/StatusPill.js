import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function StatusPill({ label, tone = 'primary', icon, style }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} style={{ color: foreground }} />}
      <AppText variant="label" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 12, fontVariant: ['tabular-nums'] },
});
