import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  title: { flex: 1 },
  // The negative margin keeps a full touch target without making the header taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
