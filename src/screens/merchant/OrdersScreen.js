import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePointOrders } from '../../hooks/useOrders.js';
import { usePaymentPoint } from '../../hooks/usePaymentPoints.js';
import { OrderRow } from './OrderRow.js';

export function OrdersScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const { formatDay } = useFormat();
  const { pointId } = route.params;
  const orders = usePointOrders(pointId);
  const footer = usePaymentPoint(pointId).data?.status === 'active' && (
    <Button
      icon="plus"
      label={t('newOrder.title')}
      onPress={() => navigation.navigate('NewOrder', { pointId })}
    />
  );
  return (
    <Screen title={t('orders.title')} isScrollable={false} footer={footer}>
      <PagedList
        query={orders}
        getSectionTitle={(order) => formatDay(order.createdAt)}
        renderItem={(order) => <OrderRow order={order} />}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('orders.emptyTitle')}
            message={t('orders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
