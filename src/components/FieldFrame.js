import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, error, hint, align, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && (
        <AppText variant="label" align={align}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="error" align={align}>
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" align={align}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
