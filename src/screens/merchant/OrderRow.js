import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatOrderNumber } from '@tich/domain/orders';
import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOrderCountdown } from '../../hooks/useOrders.js';

const BADGE_BY_ORDER_STATUS = {
  open: { icon: 'timer-outline', tone: 'warning', color: 'warning' },
  paid: { icon: 'check-bold', tone: 'success', color: 'success' },
  expired: { icon: 'timer-off-outline', tone: 'neutral', color: 'textMuted' },
  cancelled: { icon: 'close', tone: 'error', color: 'error' },
  reversed: { icon: 'undo-variant', tone: 'error', color: 'error' },
};

export function OrderRow({ order }) {
  const { t } = useTranslation('merchant');
  const { formatMoney, formatTime } = useFormat();
  const navigation = useNavigation();
  const { status } = useOrderCountdown(order);
  const { icon, tone, color } = BADGE_BY_ORDER_STATUS[status];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('order.title', { number: formatOrderNumber(order.number) })}
      subtitle={
        <>
          <AppText variant="label" color={color}>
            {t(`order.statuses.${status}`)}
          </AppText>
          {` · ${formatTime(order.createdAt)}`}
        </>
      }
      value={formatMoney(order.total)}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}
