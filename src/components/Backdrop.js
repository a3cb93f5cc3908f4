import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';

/** The scrim behind a sheet or a dialog. A press on it, or the system's back action, closes it. */
export function Backdrop({ opacity, onClose, style, children }) {
  const keyboardHeight = useKeyboardHeight();
  useBackButton(onClose);

  return (
    <View
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.fill, style, { paddingBottom: keyboardHeight }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
        <Pressable tabIndex={-1} onPress={() => onClose?.()} style={styles.fill} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
