import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { ScannerScreen } from '../../components/ScannerScreen.js';
import { Screen } from '../../components/Screen.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useCardReader } from '../../hooks/useCardReader.js';
import { useIdentificationPoint } from '../../hooks/useIdentificationPoints.js';
import { usePreference } from '../../hooks/usePreference.js';
import { useTodaySummary } from '../../hooks/useToday.js';
import { useBiometricProof } from '../biometric/useBiometricProof.js';
import { CheckInResultView } from '../identification/CheckInResultView.js';
import { CardFailure } from './CardFailure.js';
import { ReaderChoices } from './ReaderChoices.js';
import { ReaderStatus } from './ReaderStatus.js';
import { TouchPrompt } from './TouchPrompt.js';
import { useReaderLock } from './useReaderLock.js';

function useSoundAction() {
  const { t } = useTranslation('card');
  const [isMuted, setIsMuted] = usePreference('isReaderMuted', false);
  const soundAction = {
    icon: isMuted ? 'volume-off' : 'volume-high',
    label: isMuted ? t('reader.unmute') : t('reader.mute'),
    onPress: () => setIsMuted(!isMuted),
  };
  return { isMuted, soundAction };
}

function ReaderPrompt({ reader: { failure, isReading, outcome } }) {
  const { t } = useTranslation('card');
  return (
    <>
      {outcome ? <ErrorBanner error={outcome.error} /> : <OfflineBanner />}
      {failure ? (
        <CardFailure {...failure} />
      ) : (
        <TouchPrompt
          title={isReading ? t('tap.reading') : t('tap.waiting')}
          message={t('tap.hint')}
        />
      )}
    </>
  );
}

function CardReader({ point, isLeaving, onLeave }) {
  const { t } = useTranslation('card');
  const { isMuted, soundAction } = useSoundAction();
  const [choices, setChoices] = useState({ direction: null, serviceLevel: null });
  const [isScanning, setIsScanning] = useState(false);
  useBackButton(() => setIsScanning(false), isScanning);
  const biometricProof = useBiometricProof();
  const isEnabled = !isLeaving && !isScanning;
  const reader = useCardReader(point, { biometricProof, choices, isMuted, isEnabled });
  const { data: summary } = useTodaySummary(point.id);
  const status = (
    <ReaderStatus
      point={point}
      summary={summary}
      onPress={reader.outcome?.answer && reader.clearOutcome}
    />
  );
  const frameProps = {
    title: point.name,
    actions: [soundAction],
    footer: !reader.failure && status,
  };

  function handleScan(payload) {
    setIsScanning(false);
    reader.checkInByCode(payload);
  }

  if (isScanning)
    return (
      <ScannerScreen
        hint={t('reader.scanHint')}
        title={point.name}
        onScan={handleScan}
        onClose={() => setIsScanning(false)}
      />
    );
  return (
    <>
      {reader.outcome?.answer ? (
        <CheckInResultView {...frameProps} answer={reader.outcome.answer} onClose={onLeave} />
      ) : (
        <Screen {...frameProps} leading="close" onBack={onLeave}>
          <ReaderChoices point={point} choices={choices} onChange={setChoices} />
          <ReaderPrompt reader={reader} />
          <Button
            variant="text"
            icon="qrcode-scan"
            label={t('reader.scanCode')}
            isDisabled={reader.isReading}
            onPress={() => setIsScanning(true)}
          />
        </Screen>
      )}
      {biometricProof.prompt}
    </>
  );
}

export function CardReaderScreen({ navigation, route }) {
  const { t } = useTranslation('card');
  const { pointId } = route.params;
  const isLeaving = useReaderLock(pointId);
  return (
    <QueryScreen title={t('reader.title')} query={useIdentificationPoint(pointId)}>
      {(point) => <CardReader point={point} isLeaving={isLeaving} onLeave={navigation.goBack} />}
    </QueryScreen>
  );
}
