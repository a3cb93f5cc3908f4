import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../constants/theme.js';

/** A decorative icon, hidden from screen readers. `color` is a key of `colors`. */
export function Icon({ name, size = 22, color = 'primary', style }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
