import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { ShortcutRow } from '../../components/ShortcutRow.js';
import { StaleDataBanner } from '../../components/StaleDataBanner.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { usePaymentPoint, useTodayTakings } from '../../hooks/usePaymentPoints.js';
import { useSpeechPreference } from '../../hooks/useSpeechPreference.js';
import { useToast } from '../../hooks/useToast.js';
import { LatestPayments } from './LatestPayments.js';
import { OpenOrders } from './OpenOrders.js';
import { TakingsCard } from './TakingsCard.js';

function SpeechSwitch() {
  const { t } = useTranslation('merchant');
  const [isSpeechOn, setIsSpeechOn] = useSpeechPreference();
  return (
    <Card isList>
      <SwitchRow
        icon={isSpeechOn ? 'volume-high' : 'volume-off'}
        title={t('till.speech')}
        subtitle={t('till.speechHint')}
        value={isSpeechOn}
        onChange={setIsSpeechOn}
      />
    </Card>
  );
}

function RestoreButton({ pointId }) {
  const { t } = useTranslation('merchant');
  const { showError } = useToast();
  const restoring = useCallableMutation('setPaymentPointStatus', { onError: showError });
  return (
    <Button
      icon="archive-arrow-up-outline"
      label={t('point.restore')}
      isLoading={restoring.isPending}
      onPress={() => restoring.mutate({ pointId, status: 'active' })}
    />
  );
}

/** A point's working screen. It keeps the phone awake, since only the open app speaks payments. */
export function TillScreen({ route, navigation }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('merchant');
  const { pointId } = route.params;
  const query = usePaymentPoint(pointId);
  const takings = useTodayTakings([pointId]);
  const isActive = query.data?.status === 'active';

  const createLink = (icon, label, routeName) => ({
    icon,
    label,
    onPress: () => navigation.navigate(routeName, { pointId }),
  });
  const shortcuts = [
    { ...createLink('qrcode', t('poster.title'), 'PaymentPointPoster'), isDisabled: !isActive },
    createLink('receipt-text-outline', t('orders.title'), 'Orders'),
    createLink('chart-bar', t('summary.title'), 'PaymentPointStatement'),
  ];
  const footer = isActive ? (
    <Button {...createLink('plus', t('newOrder.title'), 'NewOrder')} />
  ) : (
    <RestoreButton pointId={pointId} />
  );

  return (
    <QueryScreen title={t('points.title')} query={query}>
      {(point) => (
        <Screen
          title={point.name}
          actions={[createLink('pencil-outline', t('point.editTitle'), 'PaymentPointForm')]}
          footer={footer}
        >
          <StaleDataBanner query={query} />
          {!isActive && (
            <Banner tone="warning" icon="archive-outline" message={t('point.archivedNotice')} />
          )}
          <TakingsCard takings={takings.data?.[0]} query={takings} />
          <ShortcutRow shortcuts={shortcuts} />
          {isActive && <SpeechSwitch />}
          {isActive && <OpenOrders pointId={pointId} />}
          <LatestPayments point={point} />
        </Screen>
      )}
    </QueryScreen>
  );
}
