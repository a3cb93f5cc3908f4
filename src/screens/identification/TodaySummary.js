import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { Skeleton } from '../../components/Skeleton.js';
import { StatRow } from '../../components/StatRow.js';
import { StatTile } from '../../components/StatTile.js';
import { radii } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTodayArrivals } from '../../hooks/useToday.js';

function listTiles(point, summary, formatNumber) {
  const createTile = (name, color) => ({
    name,
    color,
    value: formatNumber(summary[`${name}Count`]),
  });
  const refusedTile = createTile('refused', 'error');
  if (point.purpose === 'attendance') {
    return [createTile('present', 'success'), createTile('absent'), refusedTile];
  }
  if (point.purpose === 'service') {
    return [{ ...createTile('arrival', 'success'), name: 'issued' }, refusedTile];
  }
  const insideTile = createTile('inside', 'success');
  if (point.capacity) insideTile.value += `/${formatNumber(point.capacity)}`;
  return [insideTile, createTile('arrival'), refusedTile];
}

function ArrivalsCard({ pointId }) {
  const { t } = useTranslation('identification');
  const { formatTime } = useFormat();
  const { data: buckets } = useTodayArrivals(pointId);
  if (!buckets?.length) return null;
  return (
    <Card title={t('today.arrivals')}>
      <BarChart
        label={t('today.arrivals')}
        bars={buckets.map(({ from, count }) => ({
          key: from,
          label: formatTime(from),
          value: count,
        }))}
        formatValue={(count) => t('today.arrivalCount', { count })}
      />
    </Card>
  );
}

export function TodaySummary({ point, query }) {
  const { t } = useTranslation('identification');
  const { formatNumber } = useFormat();
  const { data: summary, error, refetch, isPaused } = query;

  if (!summary && error) {
    return <ErrorBanner error={error} action={{ label: t('actions.retry'), onPress: refetch }} />;
  }
  if (!summary) return isPaused ? null : <Skeleton height={72} radius={radii.card} />;
  return (
    <>
      <StatRow>
        {listTiles(point, summary, formatNumber).map(({ name, ...tile }) => (
          <StatTile key={name} label={t(`today.tiles.${name}`)} {...tile} />
        ))}
      </StatRow>
      {summary.arrivalCount > 0 && <ArrivalsCard pointId={point.id} />}
    </>
  );
}
