import { useTranslation } from 'react-i18next';
import { calculateFee } from '@tich/domain/fees';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { useFormat } from '../../hooks/useFormat.js';

export function PaymentTotals({ amount, feeKind }) {
  const { t } = useTranslation('payment');
  const { formatMoney, formatFeeRate } = useFormat();
  const fee = calculateFee(amount, feeKind);
  const formatFigure = (figure) => (amount > 0 ? formatMoney(figure) : '—');
  return (
    <Card isList>
      <DetailRow label={t('fields.amount')} value={formatFigure(amount)} />
      <DetailRow
        label={t(`confirm.fees.${feeKind}`, { rate: formatFeeRate(feeKind) })}
        value={formatFigure(fee)}
      />
      <DetailRow isTotal label={t('confirm.total')} value={formatFigure(amount + fee)} />
    </Card>
  );
}
