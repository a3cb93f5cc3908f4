import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { spacing } from '../../constants/theme.js';

/** Compact buttons that share a line, and wrap when their labels do not fit. */
export function CompactActions({ actions }) {
  return (
    <View style={styles.row}>
      {actions.filter(Boolean).map((action) => (
        <Button key={action.icon} variant="secondary" isCompact style={styles.button} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
