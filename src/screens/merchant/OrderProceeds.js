import { useTranslation } from 'react-i18next';
import { calculateFee } from '@tich/domain/fees';
import { DetailRow } from '../../components/DetailRow.js';
import { OrderLines } from '../../components/OrderLines.js';
import { useFormat } from '../../hooks/useFormat.js';

/** The order's lines, and what reaches the merchant's wallet. */
export function OrderProceeds({ order }) {
  const { t } = useTranslation('merchant');
  const { formatMoney } = useFormat();
  const fee = calculateFee(order.total, 'receive');
  const label =
    order.status === 'paid' ? t('order.received', { fee }) : t('order.toReceive', { fee });
  return (
    <OrderLines lines={order.lines}>
      <DetailRow isTotal label={label} value={formatMoney(order.total - fee)} />
    </OrderLines>
  );
}
