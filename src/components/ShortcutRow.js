import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

/** A card of round buttons. Each of `shortcuts` is `{ icon, label, onPress, isDisabled }`. */
export function ShortcutRow({ shortcuts }) {
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable
          key={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={styles.shortcut}
        >
          <IconBadge icon={icon} tone="accent" size={46} />
          <AppText variant={shortcuts.length > 3 ? 'tiny' : 'label'} align="center">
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
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
});
