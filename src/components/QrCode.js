import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, spacing } from '../constants/theme.js';

export const QrCode = memo(function QrCode({ value, label, size = 220 }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={colors.primary} backgroundColor={colors.surface} />
    </View>
  );
});

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: spacing.md, backgroundColor: colors.surface },
});
