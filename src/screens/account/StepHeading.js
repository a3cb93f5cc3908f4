import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { spacing } from '../../constants/theme.js';

export function StepHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="header" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingVertical: spacing.sm } });
