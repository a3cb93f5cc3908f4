import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { FittedText } from './FittedText.js';

export function StatTile({ value, label, color }) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <FittedText variant="title" color={color}>
        {value}
      </FittedText>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
