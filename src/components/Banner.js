import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ICON_BY_TONE = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Banner({ message, tone = 'primary', icon, action }) {
  const { foreground: color, background } = tones[tone];
  useAnnouncement(tone in ICON_BY_TONE && message);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon
        name={icon ?? ICON_BY_TONE[tone] ?? 'information-outline'}
        size={20}
        style={{ color }}
      />
      <AppText variant="label" style={[styles.message, { color }]}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" align="right" style={[styles.actionLabel, { color }]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
