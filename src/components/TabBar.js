import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, columnStyle, fonts, radii, shadows, sizes, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const SCAN_ROUTE_NAME = 'Scan';
const SCAN_BUTTON_SIZE = 60;
const LABEL_WIDTH = 70;
const MIN_WIDTH_FOR_REGULAR_LABELS = 360;

const ICON_BY_ROUTE_NAME = {
  Home: 'home-variant',
  Statements: 'receipt-text-outline',
  Nearby: 'map-marker-radius-outline',
  Profile: 'account-circle-outline',
};

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const label = t(`tabs.${routeName}`);
  const tabProps = { role: 'tab', 'aria-label': label, 'aria-selected': isSelected, onPress };
  if (routeName === SCAN_ROUTE_NAME) {
    return (
      <Touchable {...tabProps} style={styles.scanButton}>
        <Icon name="qrcode-scan" size={28} color="onDark" />
      </Touchable>
    );
  }
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable {...tabProps} style={styles.tab}>
      <Icon name={ICON_BY_ROUTE_NAME[routeName]} size={24} color={color} />
      <AppText
        variant={width < MIN_WIDTH_FOR_REGULAR_LABELS ? 'micro' : 'tiny'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The floating tab bar. The scanner fills the screen, so the bar is hidden there. */
export function TabBar({ state, navigation, insets }) {
  if (state.routes[state.index].name === SCAN_ROUTE_NAME) return null;

  const selectTab = (route) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  };

  return (
    <View style={[styles.frame, { bottom: Math.max(insets.bottom, spacing.lg) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.md, right: spacing.md },
  bar: {
    ...columnStyle,
    ...shadows.floating,
    flexDirection: 'row',
    maxWidth: sizes.column - 2 * spacing.lg,
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // On a 320-point screen, the longest label is wider than its tab.
  label: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, textAlign: 'center' },
  unselectedLabel: { fontFamily: fonts.medium },
  scanButton: {
    ...shadows.accent,
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    marginTop: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
