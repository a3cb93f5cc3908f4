import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, columnStyle, radii, shadows, sizes, spacing } from '../constants/theme.js';
import { ContentInsetContext } from '../context/ContentInsetContext.js';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';
import { FooterFade } from './FooterFade.js';
import { ScreenHeader } from './ScreenHeader.js';

const LEADING_ICONS = { back: 'arrow-left', close: 'close' };
// The floating tab bar, and the scan button that rises above it.
const TAB_BAR_INSET = sizes.tabBar + spacing.xl;

function useLeadingAction({ leading, onBack, isInTab }) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const kind = leading ?? (onBack || (!isInTab && navigation.canGoBack()) ? 'back' : 'none');
  if (kind === 'none') return null;
  return {
    icon: LEADING_ICONS[kind],
    label: t(`actions.${kind}`),
    onPress: onBack ?? navigation.goBack,
  };
}

/**
 * The frame of every screen: a header over a rounded shell, and a `footer` that stays above the
 * keyboard. `backdrop`, a key of `colors`, fills the whole screen in place of the shell.
 */
export function Screen({
  title,
  leading,
  onBack,
  actions = [],
  footer,
  isScrollable = true,
  backdrop,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInTab = use(BottomTabBarHeightContext) !== undefined && !backdrop;
  const leadingAction = useLeadingAction({ leading, onBack, isInTab });
  const keyboardHeight = useKeyboardHeight();
  const scrollRef = useFocusedInputScroll();
  const barInset = Math.max(insets.bottom, spacing.lg) + (isInTab ? TAB_BAR_INSET : 0);
  const bottomInset = keyboardHeight > 0 ? spacing.md : barInset;
  const contentInset = footer ? spacing.md : bottomInset;
  const contentStyle = [styles.content, { paddingBottom: contentInset }];

  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingBottom: keyboardHeight,
          backgroundColor: colors[backdrop ?? 'surface'],
        },
      ]}
    >
      {isFocused && <StatusBar style={backdrop ? 'light' : 'dark'} />}
      <ScreenHeader
        title={title}
        leadingAction={leadingAction}
        actions={actions}
        color={backdrop ? 'onDark' : 'primary'}
      />
      <View style={[styles.fill, !backdrop && styles.shell]}>
        <ContentInsetContext value={contentInset}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={contentStyle}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
        </ContentInsetContext>
        {isInTab && !footer && <FooterFade style={{ bottom: 0, height: bottomInset }} />}
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            {!backdrop && <FooterFade style={styles.footerFade} />}
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shell: {
    ...shadows.shell,
    overflow: 'hidden',
    borderTopLeftRadius: radii.shell,
    borderTopRightRadius: radii.shell,
    backgroundColor: colors.background,
  },
  content: { ...columnStyle, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footerFade: { top: -spacing.md, height: spacing.xl },
  footer: {
    ...columnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
