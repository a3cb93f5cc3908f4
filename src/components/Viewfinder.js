import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, radii } from '../constants/theme.js';

const MAX_SIZE = 270;
const CORNER_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

/** The four corners that show where to hold a code. */
export function Viewfinder() {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width * 0.7, height * 0.38);
  return (
    <View style={{ width: size, height: size }}>
      {CORNER_ANGLES.map((rotate) => (
        <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <View style={styles.corner} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    width: 46,
    height: 46,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.dialog,
    borderColor: colors.accent,
  },
});
