import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { Icon } from '../../components/Icon.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { spacing } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useBiometricEnrollment } from '../../hooks/useBiometricEnrollment.js';
import { CardTapSheet } from '../card/CardTapSheet.js';
import { CaptureView } from './CaptureView.js';

function CaptureProgress({ captureCount, requiredCount }) {
  const { t } = useTranslation('biometric');
  const label = t('enroll.progress', { number: captureCount + 1, total: requiredCount });
  useAnnouncement(label);
  return (
    <View role="status" style={styles.progress}>
      {Array.from({ length: requiredCount }, (_, index) => (
        <Icon
          key={index}
          name={index < captureCount ? 'check-circle' : 'circle-outline'}
          size={20}
          color="onDark"
        />
      ))}
      <AppText variant="label" color="onDark" style={styles.progressText}>
        {label}
      </AppText>
    </View>
  );
}

function SaveStep({ title, enrollment }) {
  const { t } = useTranslation('biometric');
  const step = enrollment.needsCard ? 'write' : 'confirm';
  const footer = (
    <>
      <Button
        label={t(`enroll.${step}.action`)}
        isLoading={enrollment.isBusy}
        onPress={enrollment.resume}
      />
      <Button
        variant="text"
        label={t('enroll.restart')}
        isDisabled={enrollment.isBusy}
        onPress={enrollment.restart}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <OfflineBanner />
      <ErrorBanner error={enrollment.error} />
      <EmptyState
        icon={enrollment.needsCard ? 'contactless-payment' : 'shield-check-outline'}
        title={t(`enroll.${step}.title`)}
        message={t(`enroll.${step}.message`)}
      />
      <CardTapSheet cardTap={enrollment.cardTap} title={t('enroll.write.action')} />
    </Screen>
  );
}

export function EnrollmentSteps({ title, modality, choice, onEnrolled }) {
  const { t } = useTranslation('biometric');
  const navigation = useNavigation();
  const enrollment = useBiometricEnrollment({ modality, choice, onEnrolled });
  const { captureCount, requiredCount, error } = enrollment;
  if (captureCount === requiredCount) return <SaveStep title={title} enrollment={enrollment} />;

  const restartAction = { label: t('enroll.restart'), onPress: enrollment.restart };
  return (
    <CaptureView
      title={title}
      modality={modality}
      error={error}
      errorAction={error?.code === 'capturesDiffer' ? restartAction : null}
      isBusy={enrollment.isBusy}
      onCapture={enrollment.addImage}
      onClose={navigation.goBack}
    >
      <CaptureProgress captureCount={captureCount} requiredCount={requiredCount} />
    </CaptureView>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  progressText: { marginLeft: spacing.xs },
});
