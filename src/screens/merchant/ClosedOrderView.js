import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FittedText } from '../../components/FittedText.js';
import { IconBadge } from '../../components/IconBadge.js';
import { OrderLines } from '../../components/OrderLines.js';
import { Screen } from '../../components/Screen.js';
import { StaleDataBanner } from '../../components/StaleDataBanner.js';
import { spacing } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useCreateOrder } from '../../hooks/useOrders.js';
import { useToast } from '../../hooks/useToast.js';
import { BADGE_BY_ORDER_STATUS } from './orderBadges.js';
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
  const { formatMoney, formatRecentTime } = useFormat();
  const navigation = useNavigation();
  const order = query.data;
  const { pointId, transactionId, lines } = order;
  const { icon, tone, color } = BADGE_BY_ORDER_STATUS[status];
  const isPaid = status === 'paid';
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
      <View style={styles.outcome}>
        <IconBadge icon={icon} tone={tone} size={96} />
        <AppText role="heading" aria-level={2} variant="header" color={color} style={styles.status}>
          {t(`order.statuses.${status}`)}
        </AppText>
        <FittedText color={isPaid ? 'primary' : 'textMuted'}>{formatMoney(order.total)}</FittedText>
        <AppText color="textMuted" align="center">
          {isPaid ? `${order.pointName} · ${formatRecentTime(order.paidAt)}` : t('order.notPaid')}
        </AppText>
      </View>
      {isPaid ? <OrderProceeds order={order} /> : <OrderLines lines={lines} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', paddingVertical: spacing.md },
  status: { marginTop: spacing.md },
});
