import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { IconBadge } from '../../components/IconBadge.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StatusPill } from '../../components/StatusPill.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../hooks/useSession.js';
import { ServerMatchButton } from '../biometric/ServerMatchButton.js';
import { useCheckInCard } from '../card/useCheckInCard.js';
import { ConfirmButton } from '../payment/ConfirmButton.js';
import { PURPOSE_ICONS } from './checkInAppearance.js';

function PointHeader({ point, remainingSeconds }) {
  const { t } = useTranslation('identification');
  const { formatDuration } = useFormat();
  return (
    <Card style={styles.header}>
      <IconBadge icon={PURPOSE_ICONS[point.purpose]} tone="accent" size={64} />
      <View style={styles.headerTexts}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {point.name}
        </AppText>
        <AppText variant="caption" align="center">
          {point.address}
        </AppText>
      </View>
      {remainingSeconds > 0 && (
        <StatusPill
          tone="warning"
          icon="timer-outline"
          label={t('confirm.timeLeft', { time: formatDuration(remainingSeconds) })}
        />
      )}
    </Card>
  );
}

function CheckInDetails({ preview, direction, serviceLevel, onServiceLevelChange }) {
  const { t } = useTranslation('identification');
  const { formatRecentTime } = useFormat();
  const { user } = useSession();
  const serviceLevels = direction === 'out' ? [] : preview.serviceLevels;
  return (
    <>
      {serviceLevels.length > 1 && (
        <Card>
          <ChoiceField
            label={t('fields.serviceLevel')}
            options={serviceLevels.map((level) => ({ value: level, label: level }))}
            value={serviceLevel}
            onChange={onServiceLevelChange}
          />
        </Card>
      )}
      <Card isList>
        <DetailRow label={t('fields.purpose')} value={t(`purposes.${preview.point.purpose}`)} />
        {serviceLevels.length === 1 && (
          <DetailRow label={t('fields.serviceLevel')} value={serviceLevel} />
        )}
        {preview.enteredAt && (
          <DetailRow label={t('confirm.enteredAt')} value={formatRecentTime(preview.enteredAt)} />
        )}
        <DetailRow label={t('confirm.person')} value={user.fullName} />
      </Card>
    </>
  );
}

export function CheckInForm({ preview, card, scanAction }) {
  const { t } = useTranslation('identification');
  const navigation = useNavigation();
  const { feedback } = useAdapters();
  const { submit, isSubmitting } = useAuthorizedRequest('checkIn');
  const remainingSeconds = useCountdown(preview.confirmBy);
  const [direction, setDirection] = useState(preview.direction);
  const [serviceLevel, setServiceLevel] = useState(preview.serviceLevels[0]);
  const { point, ticket } = preview;
  const cardIdentity = useCheckInCard({ initialCard: card, point });

  async function handleConfirm(createProof = cardIdentity.createProof) {
    const answer = await submit(
      { pointId: point.id, ticket, serviceLevel, direction },
      { createProof, summary: t('confirm.summary', { name: point.name }) },
    );
    if (answer.state === 'cancelled') return;
    feedback.vibrate(answer.state === 'succeeded' ? 'success' : 'error');
    navigation.replace('CheckInResult', { answer, pointName: point.name });
  }

  const footer =
    remainingSeconds > 0 || isSubmitting ? (
      <>
        <ConfirmButton isLoading={isSubmitting} onPress={handleConfirm} />
        <ServerMatchButton isDisabled={isSubmitting} onConfirm={handleConfirm} />
      </>
    ) : (
      <>
        <ErrorBanner error="confirmationExpired" />
        <Button {...scanAction} />
      </>
    );

  return (
    <Screen title={t('confirm.title')} footer={footer}>
      <OfflineBanner />
      <PointHeader point={point} remainingSeconds={remainingSeconds} />
      {/* Someone who left without checking out is recorded as inside, and may be arriving. */}
      {preview.direction === 'out' && (
        <SegmentedControl
          options={['in', 'out'].map((value) => ({ value, label: t(`confirm.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      <CheckInDetails
        {...{ preview, direction, serviceLevel }}
        onServiceLevelChange={setServiceLevel}
      />
      {cardIdentity.section}
      <AppText variant="caption" align="center">
        {t('confirm.privacy')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  headerTexts: { alignSelf: 'stretch' },
});
