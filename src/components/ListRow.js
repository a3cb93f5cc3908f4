import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a list. It shows a chevron when it can be pressed and has nothing else at its end. In
 * the compact layout `value` or the `pill` element shares the title's line, so that `subtitle` has
 * the full width.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  pill,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !pill && !trailing,
  ...touchableProps
}) {
  const isCompact = useIsCompact();
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const valueText = Boolean(value) && (
    <AppText
      variant="bodyStrong"
      color={valueColor}
      align="right"
      style={!isCompact && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {isCompact && (pill || valueText)}
        </View>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {!isCompact && (pill || valueText)}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" style={styles.chevron} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  compactRow: { gap: spacing.sm },
  texts: { flex: 1 },
  // A long value wraps below the title instead of narrowing it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  value: { maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.xs },
});
