import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';

/** Chips on a line that scrolls out to the edges of its parent's gutter, or on wrapping lines. */
export function ChipRow({ isWrapping = false, style, children }) {
  if (isWrapping) return <View style={[styles.wrapping, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
