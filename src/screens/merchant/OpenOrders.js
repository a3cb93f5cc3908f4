import { useTranslation } from 'react-i18next';
import { getOrderStatus } from '@tich/domain/orders';
import { Card } from '../../components/Card.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useOpenOrders } from '../../hooks/useOrders.js';
import { OrderRow } from './OrderRow.js';

export function OpenOrders({ pointId }) {
  const { t } = useTranslation('merchant');
  const { data = [] } = useOpenOrders(pointId);
  const orders = data.filter((order) => getOrderStatus(order, Date.now()) === 'open');
  if (orders.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('till.openOrders')} />
      <Card isList>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </Card>
    </>
  );
}
