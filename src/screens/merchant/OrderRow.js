import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatOrderNumber } from '@tich/domain/orders';
import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOrderCountdown } from '../../hooks/useOrders.js';
import { BADGE_BY_ORDER_STATUS } from './orderBadges.js';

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
