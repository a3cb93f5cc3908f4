import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { colors, radii, shadows, spacing } from '../../constants/theme.js';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { CardFace } from './CardFace.js';

const FULL_SIZE = 320;
const COMPACT_SIZE = 176;
// The header, texts, banner and footer around the illustration on the card reader.
const RESERVED_HEIGHT = 450;

function TouchIllustration({ size }) {
  const progress = useAnimatedProgress({ durationMs: 1800, isLooping: true });
  const scale = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.9, 1] });
  return (
    <View aria-hidden style={[styles.centered, styles.clip, { width: size, height: size }]}>
      <View style={[styles.centered, styles.canvas, { transform: [{ scale: size / FULL_SIZE }] }]}>
        <Animated.View style={[styles.circle, styles.canvas, { transform: [{ scale }] }]} />
        <View style={[styles.circle, styles.innerCircle]} />
        <CardFace style={styles.card} />
      </View>
    </View>
  );
}

/** The picture and the words that ask for a card. */
export function TouchPrompt({ title, message, isCompact = false, children }) {
  const { width, height } = useWindowDimensions();
  useAnnouncement(title);
  const size = Math.min(
    isCompact ? COMPACT_SIZE : FULL_SIZE,
    width - 2 * spacing.lg,
    Math.max(COMPACT_SIZE, height - RESERVED_HEIGHT),
  );
  return (
    <View style={[styles.centered, styles.frame, !isCompact && styles.grow]}>
      <TouchIllustration size={size} />
      <View aria-live="polite" style={styles.texts}>
        <AppText
          role="heading"
          aria-level={2}
          variant={isCompact ? 'header' : 'title'}
          align="center"
        >
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { gap: spacing.lg, paddingBottom: spacing.sm },
  grow: { flexGrow: 1 },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  clip: { overflow: 'hidden' },
  canvas: { width: FULL_SIZE, height: FULL_SIZE },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.07,
  },
  innerCircle: { width: 250, height: 250, opacity: 0.17 },
  card: {
    ...shadows.accent,
    width: 224,
    minHeight: 140,
    padding: spacing.lg,
    transform: [{ rotate: '-10deg' }],
  },
});
