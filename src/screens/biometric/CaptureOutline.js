import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme.js';

const PATH_BY_MODALITY = {
  face: 'M150 58 a104 136 0 0 1 0 272 a104 136 0 0 1 0 -272 Z',
  hand: `M108 410 V352 Q88 322 26 230 C12 206 42 182 62 200 L92 232 L75 80 C72 52 110 46 116 72
    L129 150 L130 54 C130 24 172 24 172 54 V148 L180 68 C182 40 222 44 220 72 L211 152 L228 113
    C238 90 272 102 263 130 L230 226 Q232 306 212 348 V410 Z`,
  fingerprint: 'M75 165 a75 85 0 0 1 150 0 V290 q0 30 -30 30 H105 q-30 0 -30 -30 Z',
};

/** Dims the preview around the shape that the face, hand or fingertip should fill. */
export function CaptureOutline({ modality, color, isMirrored }) {
  const path = PATH_BY_MODALITY[modality];
  return (
    <Svg
      aria-hidden
      viewBox="0 0 300 400"
      width="100%"
      height="100%"
      style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
    >
      <Path d={`M-10 -10 H310 V420 H-10 Z ${path}`} fillRule="evenodd" fill={colors.scrim} />
      <Path d={path} fill="none" stroke={colors[color]} strokeWidth={3} strokeLinejoin="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
