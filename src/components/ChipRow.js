import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';

/** Chips on a line that scrolls out to the edges of its parent's gutter, or on wrapping lines. */
export function ChipRow({ isWrapping = false, style, children }) {
  const gapStyle = { columnGap: useIsCompact() ? spacing.xs : spacing.sm };
  if (isWrapping) return <View style={[styles.wrapping, gapStyle, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, gapStyle, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  line: { paddingHorizontal: spacing.lg },
});
