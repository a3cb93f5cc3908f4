import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, columnStyle, radii, spacing } from '../constants/theme.js';
import { useAdapters } from '../hooks/useAdapters.js';
import { useCameraPermission } from '../hooks/useCameraPermission.js';
import { useCodeReading } from '../hooks/useCodeReading.js';
import { AppText } from './AppText.js';
import { Banner } from './Banner.js';
import { CameraPermissionGate } from './CameraPermissionGate.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Viewfinder } from './Viewfinder.js';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

function ScannerAction({ icon, label, isActive = false, ...touchableProps }) {
  return (
    <Touchable style={styles.action} {...touchableProps}>
      <View style={[styles.actionCircle, isActive && styles.activeCircle]}>
        <Icon name={icon} size={26} color={isActive ? 'dark' : 'onDark'} />
      </View>
      <AppText color="onDark" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * Fills its parent with the camera, and calls `onScan(payload)` for a QR code in view or in a chosen
 * photo. `actions`, each `{ icon, label, onPress }`, follow the Photo and Torch buttons.
 */
export function CodeScanner({ onScan, hint, actions = [], header, style }) {
  const { t } = useTranslation('payment');
  const { CameraView } = useAdapters().scanner;
  const isFocused = useIsFocused();
  const isAllowed = useCameraPermission().permission?.status === 'granted';
  const { handleBarcode, pickPhoto } = useCodeReading(onScan, isFocused);
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !isFocused) setIsTorchOn(false);
  const [hasMountError, setHasMountError] = useState(false);

  return (
    <View style={[styles.scanner, style]}>
      {isAllowed && isFocused && !hasMountError && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() => setHasMountError(true)}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      {header}
      <View style={styles.body}>
        <CameraPermissionGate explanation={t('scan.explanation')}>
          <View style={styles.target}>
            <Viewfinder />
            <AppText variant="bodyStrong" color="onDark" align="center">
              {hint}
            </AppText>
          </View>
        </CameraPermissionGate>
      </View>
      {hasMountError && (
        <View style={styles.notice}>
          <Banner
            tone="error"
            message={t('camera.unavailable')}
            action={{ label: t('actions.retry'), onPress: () => setHasMountError(false) }}
          />
        </View>
      )}
      <View style={styles.actions}>
        <ScannerAction icon="image-outline" label={t('scan.photo')} onPress={pickPhoto} />
        {isAllowed && (
          <ScannerAction
            role="switch"
            aria-checked={isTorchOn}
            icon="flashlight"
            label={t('scan.torch')}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
        {actions.map((action) => (
          <ScannerAction key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark },
  // Keeps the white text legible over a bright scene.
  shade: { backgroundColor: colors.dark, opacity: 0.35 },
  body: { flex: 1 },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  notice: { ...columnStyle, paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  action: { flex: 1, maxWidth: 108, alignItems: 'center', gap: spacing.sm },
  actionCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkTint,
  },
  activeCircle: { backgroundColor: colors.onDark },
});
