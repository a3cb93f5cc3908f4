import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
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
  const isStacked = useIsCompact();
  const isOutcome = tone in ICON_BY_TONE;
  useAnnouncement(isOutcome && message);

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
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <AppText
          variant={isOutcome ? 'label' : 'caption'}
          style={[styles.message, !isStacked && styles.inlineMessage, { color }]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, isStacked ? styles.stackedAction : styles.inlineAction]}
          >
            <AppText
              variant="label"
              align={isStacked ? 'left' : 'right'}
              style={[styles.actionLabel, { color }]}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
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
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { paddingVertical: 14 },
  inlineMessage: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '35%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.xl },
  actionLabel: { textDecorationLine: 'underline' },
});
