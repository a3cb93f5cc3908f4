import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';

export function StatRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
