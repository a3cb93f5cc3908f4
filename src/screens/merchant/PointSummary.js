import { useTranslation } from 'react-i18next';
import { getDayStart } from '@tich/domain/time';
import { BarChart } from '../../components/BarChart.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { useFormat } from '../../hooks/useFormat.js';

export function PointSummary({ summary }) {
  const { t } = useTranslation('merchant');
  const { formatMoney, formatNumber, formatShortDate } = useFormat();
  const { gross, fees, refunds, reversals, net, count, days } = summary;
  const bars = days.map(({ day, gross: value }) => ({
    key: day,
    label: formatShortDate(getDayStart(day)),
    value,
  }));
  return (
    <>
      <Card isList role="group" aria-label={t('summary.totals')}>
        <DetailRow label={t('summary.count')} value={formatNumber(count)} />
        <DetailRow label={t('summary.gross')} value={formatMoney(gross)} />
        <DetailRow label={t('summary.fees')} value={formatMoney(-fees)} />
        <DetailRow label={t('summary.refunds')} value={formatMoney(-refunds)} />
        {reversals > 0 && (
          <DetailRow label={t('summary.reversals')} value={formatMoney(-reversals)} />
        )}
        <DetailRow
          isTotal
          label={t('summary.net')}
          value={formatMoney(net)}
          valueColor={net > 0 ? 'success' : 'primary'}
        />
      </Card>
      {count > 0 && days.length > 1 && (
        <Card title={t('summary.chart')}>
          <BarChart label={t('summary.chart')} bars={bars} formatValue={formatMoney} />
        </Card>
      )}
    </>
  );
}
