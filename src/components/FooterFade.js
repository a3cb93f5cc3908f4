import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '../constants/theme.js';

/** Fades out content that scrolls under a footer or the tab bar. `style` sets its vertical bounds. */
export function FooterFade({ style }) {
  return <LinearGradient colors={gradients.footerFade} style={[styles.fade, style]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
