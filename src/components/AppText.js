import { Text } from 'react-native';
import { colors, typography } from '../constants/theme.js';

const DEFAULT_COLOR_BY_VARIANT = { body: 'text', caption: 'textMuted' };
// Text that is large already grows less, so that an amount stays on one line.
const MAX_SCALE_BY_VARIANT = { display: 1.15, amount: 1.15, title: 1.4, tiny: 1.3, micro: 1.3 };
const DEFAULT_MAX_SCALE = 2;

/** All of the app's text. `variant` is a key of `typography` and `color` a key of `colors`. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const colorName = color ?? DEFAULT_COLOR_BY_VARIANT[variant] ?? 'primary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_SCALE}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}
