import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme.js';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';
import { Backdrop } from './Backdrop.js';
import { Button } from './Button.js';

export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) {
  const { t } = useTranslation();
  const progress = useAnimatedProgress({ durationMs: 150 });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
  useAnnouncement(title);
  return (
    <Backdrop opacity={progress} onClose={() => onAnswer(false)} style={styles.backdrop}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { transform: [{ scale }] }]}
      >
        <ScrollView contentContainerStyle={styles.texts}>
          <AppText role="heading" aria-level={2} variant="header" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </ScrollView>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel ?? t('actions.confirm')}
          onPress={() => onAnswer(true)}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('actions.dismiss')}
          onPress={() => onAnswer(false)}
        />
      </Animated.View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm, paddingBottom: spacing.md },
});
