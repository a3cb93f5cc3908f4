import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, columnStyle, radii, sizes, spacing } from '../constants/theme.js';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';
import { Backdrop } from './Backdrop.js';
import { IconButton } from './IconButton.js';
import { Portal } from './Portal.js';

function SheetPanel({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedProgress({ durationMs: 200 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [160, 0] });
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  useAnnouncement(title);

  return (
    <Backdrop
      opacity={progress}
      onClose={onClose}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
    >
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { paddingBottom, transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <AppText role="heading" aria-level={2} variant="header" style={styles.title}>
            {title}
          </AppText>
          {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Backdrop>
  );
}

/** A bottom sheet. Without `onClose`, the user cannot dismiss it. */
export function Sheet({ isVisible, ...panelProps }) {
  if (!isVisible) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end' },
  panel: {
    ...columnStyle,
    flexShrink: 1,
    borderTopLeftRadius: radii.shell,
    borderTopRightRadius: radii.shell,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header + spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
