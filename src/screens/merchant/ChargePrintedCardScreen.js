import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useOwnedPoints } from '../../hooks/usePaymentPoints.js';

/** A merchant scanned a customer's card before making an order, and picks the order's point here. */
export function ChargePrintedCardScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const points = useOwnedPoints();
  const activePoints = points.data?.filter(({ status }) => status === 'active');
  return (
    <Screen title={t('card.chargeTitle')} isScrollable={false}>
      <PagedList
        query={points}
        items={activePoints}
        header={activePoints?.length > 0 && <AppText>{t('card.choosePoint')}</AppText>}
        renderItem={({ id, name, address, category }) => (
          <ListRow
            icon={CATEGORY_ICONS[category]}
            tone="accent"
            title={name}
            subtitle={address}
            onPress={() =>
              navigation.replace('NewOrder', { pointId: id, cardPayload: route.params.payload })
            }
          />
        )}
        empty={
          <EmptyState
            icon="store-plus-outline"
            title={t('points.emptyTitle')}
            message={t('points.emptyMessage')}
            action={{
              label: t('points.add'),
              onPress: () => navigation.replace('PaymentPointForm'),
            }}
          />
        }
      />
    </Screen>
  );
}
