import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

/** A row of a list. It shows a chevron when it can be pressed and has nothing else at its end. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {Boolean(value) && (
        <AppText variant="bodyStrong" color={valueColor} align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" style={styles.chevron} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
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
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.xs },
});
