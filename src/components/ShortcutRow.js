import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

// Below this window width, in points at normal text size, five labels would touch.
const MIN_SINGLE_ROW_WIDTH = 300;
const WRAPPED_COLUMN_COUNT = 3;

/** A card of round buttons. Each of `shortcuts` is `{ icon, label, onPress, isDisabled }`. */
export function ShortcutRow({ shortcuts }) {
  const { width, fontScale } = useWindowDimensions();
  const denseVariant = useIsCompact() ? 'micro' : 'tiny';
  const maxColumnCount = width / fontScale < MIN_SINGLE_ROW_WIDTH ? WRAPPED_COLUMN_COUNT : Infinity;
  const columnCount = Math.min(shortcuts.length, maxColumnCount);
  const columnWidth = `${Math.floor(100 / columnCount)}%`;
  const isDense = columnCount > WRAPPED_COLUMN_COUNT;
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable
          key={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.shortcut, { width: columnWidth }]}
        >
          <IconBadge icon={icon} tone="accent" size={46} />
          <AppText
            variant={isDense ? denseVariant : 'label'}
            align="center"
            style={!isDense && styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  shortcut: { alignItems: 'center', gap: 6 },
  label: { paddingHorizontal: spacing.xs },
});
