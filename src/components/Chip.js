import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function Chip({
  label,
  icon,
  isSelected,
  hasMenu = false,
  isStretched = false,
  onPress,
  ...touchableProps
}) {
  const isCompact = useIsCompact();
  const color = isSelected ? 'onDark' : 'primary';
  // Browsers announce a toggle button from aria-pressed, and phones from accessibilityState.
  const toggleProps = { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } };
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.target, isStretched && styles.stretchedTarget]}
      {...(!hasMenu && toggleProps)}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          isStretched && styles.stretchedChip,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: 256,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretchedTarget: { flexGrow: 1, maxWidth: '45%' },
  stretchedChip: { paddingHorizontal: spacing.xs },
  compact: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 12 },
});
