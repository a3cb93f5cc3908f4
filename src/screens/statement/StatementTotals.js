import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { Skeleton } from '../../components/Skeleton.js';
import { StatRow } from '../../components/StatRow.js';
import { StatTile } from '../../components/StatTile.js';
import { radii } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';

const TILE_HEIGHT = 70;

export function StatementTotals({ query: { data, error, isFetching, refetch } }) {
  const { t } = useTranslation('statement');
  const { formatMoney } = useFormat();
  if (error) {
    return <ErrorBanner error={error} action={{ label: t('actions.retry'), onPress: refetch }} />;
  }
  if (!data) return isFetching ? <Skeleton height={TILE_HEIGHT} radius={radii.card} /> : null;

  const formatTotal = (total, sign) =>
    total === 0 ? formatMoney(0) : formatMoney(sign * total, { isSigned: true });
  return (
    <StatRow>
      <StatTile label={t('moneyIn')} value={formatTotal(data.moneyIn, 1)} color="success" />
      <StatTile label={t('moneyOut')} value={formatTotal(data.moneyOut, -1)} />
    </StatRow>
  );
}
