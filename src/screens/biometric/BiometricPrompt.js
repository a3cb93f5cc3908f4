import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '../../components/Backdrop.js';
import { Portal } from '../../components/Portal.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StatusPill } from '../../components/StatusPill.js';
import { RequestPromptContext } from '../../context/RequestPromptContext.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { CaptureView } from './CaptureView.js';

function TapCountdown({ expiresAt }) {
  const { t } = useTranslation('biometric');
  const seconds = useCountdown(expiresAt);
  return (
    <View role="timer">
      <StatusPill tone="warning" icon="timer-outline" label={t('prompt.timeLeft', { seconds })} />
    </View>
  );
}

/**
 * Covers the screen with the camera for `request`, the state of `useBiometricProof`. It stays open
 * while the capture is checked, so that a retry needs no new start of the camera.
 */
export function BiometricPrompt({ request, onSettled }) {
  const { t } = useTranslation('biometric');
  const { modalities, expiresAt, refusal, isSent, respond } = request;
  const [modality, setModality] = useState(modalities[0]);
  const isSending = Boolean(use(RequestPromptContext)?.isSending);

  useEffect(() => {
    if (isSent && !isSending) onSettled();
  }, [isSent, isSending, onSettled]);

  const close = () => respond({ outcome: 'cancelled' });
  const options = modalities.map((value) => ({ value, label: t(`modalities.${value}`) }));
  return (
    <Portal>
      <Backdrop onClose={close}>
        <View role="dialog" aria-modal aria-label={t('prompt.title')} style={styles.dialog}>
          <CaptureView
            title={t('prompt.title')}
            modality={modality}
            error={isSent ? null : refusal}
            isBusy={isSent}
            onCapture={(image) => respond({ outcome: 'captured', capture: { modality, image } })}
            onClose={close}
          >
            {expiresAt && <TapCountdown expiresAt={expiresAt} />}
            {options.length > 1 && (
              <SegmentedControl options={options} value={modality} onChange={setModality} />
            )}
          </CaptureView>
        </View>
      </Backdrop>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
});
