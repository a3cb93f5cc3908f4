import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme.js';

export function Logo({ size = 68 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 68 68">
      <Rect width={68} height={68} rx={20} fill={colors.accent} />
      <Path d="M19 33.5 30 44.5 50 23" fill="none" stroke={colors.onDark} strokeWidth={7.5} />
    </Svg>
  );
}
