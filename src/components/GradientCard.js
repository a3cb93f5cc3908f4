import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../constants/theme.js';

/** The face of a wallet or a card. `kind` is a key of `gradients`. */
export function GradientCard({ kind, style, children }) {
  return (
    <LinearGradient
      colors={gradients[kind]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={styles.ring} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 168,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: 20,
    borderRadius: radii.dialog,
  },
  ring: {
    position: 'absolute',
    top: '12%',
    left: '36%',
    width: '88%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: 34,
    borderColor: colors.onDarkFaint,
  },
});
