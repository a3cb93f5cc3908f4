import { useEffect, useEffectEvent } from 'react';
import {
  Animated,
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { colors } from '../constants/theme.js';

/** The scrim behind a sheet or a dialog. A press on it, or the system's back action, closes it. */
export function Backdrop({ opacity, onClose, style, children }) {
  const handleBackPress = useEffectEvent(() => {
    onClose?.();
    return true;
  });
  // Subscribes once: Android calls the newest listener first, which must be the top overlay's.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.fill, style]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
        <Pressable tabIndex={-1} onPress={() => onClose?.()} style={styles.fill} />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
