import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { StatusPill } from '../../components/StatusPill.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useFormat } from '../../hooks/useFormat.js';
import {
  useOwnedPoints,
  useTodayTakings,
  useTodayTotalTakings,
} from '../../hooks/usePaymentPoints.js';
import { useToast } from '../../hooks/useToast.js';
import { useWallets } from '../../hooks/useWallets.js';
import { TakingsCard } from './TakingsCard.js';

function BusinessWalletOffer() {
  const { t } = useTranslation('merchant');
  const { showError } = useToast();
  const creation = useCallableMutation('createWallet', { onError: showError });
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('offer.title')}
      message={t('offer.message', { rate: useFormat().formatFeeRate('receive') })}
      action={{
        label: t('offer.action'),
        isLoading: creation.isPending || creation.isSuccess,
        onPress: () => creation.mutate({ kind: 'business' }),
      }}
    />
  );
}

function PointRow({ point, takings, onPress }) {
  const { t } = useTranslation('merchant');
  const { formatMoney } = useFormat();
  const isArchived = point.status === 'archived';
  return (
    <ListRow
      icon={CATEGORY_ICONS[point.category]}
      tone={isArchived ? 'neutral' : 'accent'}
      title={point.name}
      subtitle={takings?.count > 0 ? t('takings.count', { count: takings.count }) : point.address}
      value={!isArchived && takings && formatMoney(takings.gross)}
      pill={isArchived && <StatusPill tone="neutral" label={t('point.archived')} />}
      onPress={onPress}
    />
  );
}

function PointListScreen({ navigation }) {
  const { t } = useTranslation('merchant');
  const points = useOwnedPoints();
  const pointIds = points.data?.map(({ id }) => id) ?? [];
  const takings = useTodayTakings(pointIds);
  const total = useTodayTotalTakings({ enabled: pointIds.length > 0 });
  const addAction = {
    icon: 'plus',
    label: t('points.add'),
    onPress: () => navigation.navigate('PaymentPointForm'),
  };

  return (
    <Screen
      title={t('points.title')}
      isScrollable={false}
      footer={pointIds.length > 0 && <Button {...addAction} />}
    >
      <PagedList
        query={points}
        header={pointIds.length > 0 && <TakingsCard takings={total.data} query={total} />}
        renderItem={(point) => (
          <PointRow
            point={point}
            takings={takings.data?.find(({ pointId }) => pointId === point.id)}
            onPress={() => navigation.navigate('Till', { pointId: point.id })}
          />
        )}
        empty={
          <EmptyState
            icon="store-plus-outline"
            title={t('points.emptyTitle')}
            message={t('points.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

export function MyPointsScreen({ navigation }) {
  const { t } = useTranslation('merchant');
  const wallets = useWallets();
  if (wallets.data?.some(({ kind }) => kind === 'business'))
    return <PointListScreen navigation={navigation} />;
  return (
    <Screen title={t('points.title')}>
      <QueryState query={wallets}>{() => <BusinessWalletOffer />}</QueryState>
    </Screen>
  );
}
