import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { AppText } from './AppText.js';

/** A label and its value. The value drops below the label when both do not fit on a line. */
export function DetailRow({ label, value, isTotal = false, valueColor, trailing }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText
          variant={isTotal ? 'bodyStrong' : 'body'}
          color={isTotal ? 'primary' : 'textMuted'}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText
          variant={isTotal ? 'header' : 'bodyStrong'}
          color={valueColor}
          align="right"
          style={[styles.value, isCompact && !isTotal && styles.compactValue]}
        >
          {value}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 10,
  },
  label: { maxWidth: '100%', fontSize: 14 },
  value: { maxWidth: '100%', flexGrow: 1 },
  compactValue: { fontSize: 14 },
});
