import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCaptureAdvice } from '@tich/domain/biometrics';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { CameraPermissionGate } from '../../components/CameraPermissionGate.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { CapturePreview } from './CapturePreview.js';
import { useCamera } from './useCamera.js';

function CaptureFailure({ error, action }) {
  const { t } = useTranslation('biometric');
  const { feedback } = useAdapters();
  const getErrorText = useErrorText();
  const tone = isCaptureAdvice(error.code) ? 'warning' : 'error';
  useEffect(() => {
    feedback.vibrate(tone);
  }, [error, feedback, tone]);

  const message =
    error.code === 'biometricMismatch'
      ? t('capture.mismatch', { count: error.remainingAttemptCount })
      : getErrorText(error);
  return <Banner tone={tone} message={message} action={action} />;
}

/**
 * The guided camera. It calls `onCapture(image)` with a base64 JPEG, and shows `error`, the reason
 * why the last one was refused, in place of the instruction. `children` go above the preview.
 */
export function CaptureView({
  title,
  modality,
  error,
  isBusy,
  onCapture,
  onClose,
  errorAction,
  children,
}) {
  const { t } = useTranslation('biometric');
  const isOnline = useIsOnline();
  const camera = useCamera(modality);
  const isChecking = isBusy || camera.isTaking;

  async function handleShutter() {
    const image = await camera.takeImage();
    if (image) onCapture(image);
  }

  const switchAction = {
    icon: 'camera-flip-outline',
    label: t('capture.switchCamera'),
    onPress: camera.switchFacing,
    isDisabled: isChecking,
  };
  const footer = (
    <Button
      variant="inverse"
      icon="camera"
      label={isChecking ? t('capture.checking') : t('capture.take')}
      isLoading={isChecking}
      isDisabled={!camera.isReady || !isOnline}
      onPress={handleShutter}
    />
  );
  return (
    <Screen
      title={title}
      backdrop="dark"
      leading="close"
      onBack={onClose}
      actions={[switchAction]}
      footer={footer}
    >
      <OfflineBanner />
      {children}
      <CameraPermissionGate explanation={t('capture.explanation')}>
        <CapturePreview {...camera.previewProps} hasError={Boolean(error)} />
        <View style={styles.guidance}>
          {error ? (
            <CaptureFailure error={error} action={errorAction} />
          ) : (
            <AppText variant="bodyStrong" color="onDark" align="center">
              {t(`capture.instructions.${modality}`)}
            </AppText>
          )}
        </View>
      </CameraPermissionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Room for three lines, so that the preview keeps its size when advice appears.
  guidance: { minHeight: 84, justifyContent: 'center' },
});
