import { useTranslation } from 'react-i18next';
import { formatOrderNumber } from '@tich/domain/orders';
import { QueryScreen } from '../../components/QueryScreen.js';
import { useOrder, useOrderCountdown } from '../../hooks/useOrders.js';
import { ClosedOrderView } from './ClosedOrderView.js';
import { OpenOrderView } from './OpenOrderView.js';

function OrderView({ query, cardPayload }) {
  const { t } = useTranslation('merchant');
  const order = query.data;
  const { status, remainingSeconds } = useOrderCountdown(order);
  const title = t('order.title', { number: formatOrderNumber(order.number) });
  return status === 'open' ? (
    <OpenOrderView
      title={title}
      query={query}
      remainingSeconds={remainingSeconds}
      cardPayload={cardPayload}
    />
  ) : (
    <ClosedOrderView title={title} query={query} status={status} />
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation('merchant');
  const { orderId, cardPayload } = route.params;
  const query = useOrder(orderId);
  return (
    <QueryScreen title={t('orders.title')} query={query}>
      {() => <OrderView query={query} cardPayload={cardPayload} />}
    </QueryScreen>
  );
}
