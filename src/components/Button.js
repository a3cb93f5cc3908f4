import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const COLORS_BY_VARIANT = {
  primary: { text: 'onDark', fill: 'primary' },
  secondary: { text: 'primary', fill: 'surface', border: 'primary' },
  danger: { text: 'onDark', fill: 'error' },
  text: { text: 'accentText', fill: 'transparent' },
  plainText: { text: 'primary', fill: 'transparent' },
  dangerText: { text: 'error', fill: 'transparent' },
  inverse: { text: 'primary', fill: 'surface' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { text, fill, border = fill } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled && !isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || fill === 'transparent') && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={text} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
