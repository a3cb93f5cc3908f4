import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme.js';

/** The pill that text fields and pickers share. */
export const fieldStyles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // The pill's border shows the focus, in place of the browser's outline.
  input: { padding: 0, color: colors.primary, outlineWidth: 0, outlineStyle: 'solid' },
});
