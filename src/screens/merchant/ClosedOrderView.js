import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { OrderLines } from '../../components/OrderLines.js';
import { OutcomeHeader } from '../../components/OutcomeHeader.js';
import { Screen } from '../../components/Screen.js';
import { StaleDataBanner } from '../../components/StaleDataBanner.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useCreateOrder } from '../../hooks/useOrders.js';
import { useToast } from '../../hooks/useToast.js';
import { OrderProceeds } from './OrderProceeds.js';

function RepeatOrderButton({ order: { pointId, lines, total } }) {
  const { t } = useTranslation('merchant');
  const navigation = useNavigation();
  const { showError } = useToast();
  const creation = useCreateOrder();
  const handlePress = () =>
    creation.mutate(lines.length > 0 ? { pointId, lines } : { pointId, amount: total }, {
      onSuccess: ({ id }) => navigation.replace('Order', { orderId: id }),
      onError: showError,
    });
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('order.repeat')}
      isLoading={creation.isPending}
      onPress={handlePress}
    />
  );
}

export function ClosedOrderView({ title, query, status }) {
  const { t } = useTranslation('merchant');
  const { formatRecentTime } = useFormat();
  const navigation = useNavigation();
  const order = query.data;
  const { pointId, transactionId, lines } = order;
  const isPaid = status === 'paid';
  const unpaidDetail = status === 'reversed' ? t('order.takenBack') : t('order.notPaid');
  const mode = lines.length > 0 ? 'lines' : 'amount';

  const footer = (
    <>
      {isPaid ? (
        <Button
          variant="secondary"
          label={t('order.showPayment')}
          onPress={() => navigation.navigate('TransactionDetail', { transactionId })}
        />
      ) : (
        <RepeatOrderButton order={order} />
      )}
      <Button
        icon="plus"
        label={t('newOrder.title')}
        onPress={() => navigation.replace('NewOrder', { pointId, mode })}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <StaleDataBanner query={query} />
      <OutcomeHeader
        status={isPaid ? 'succeeded' : 'failed'}
        title={t(`order.statuses.${status}`)}
        amount={order.total}
        name={order.pointName}
        detail={isPaid ? formatRecentTime(order.paidAt) : unpaidDetail}
      />
      {isPaid ? <OrderProceeds order={order} /> : <OrderLines lines={lines} />}
    </Screen>
  );
}
