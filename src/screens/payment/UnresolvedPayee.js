import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { ListRow } from '../../components/ListRow.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

/** Stands where the payee will. The name inside a code is never shown, since anyone can write it. */
export function UnresolvedPayee({ error, onRetry }) {
  const { t } = useTranslation('payment');
  const isOnline = useIsOnline();
  if (isOnline && !error) return <SkeletonList rowCount={1} />;
  return (
    <>
      {isOnline && (
        <ErrorBanner error={error} action={{ label: t('actions.retry'), onPress: onRetry }} />
      )}
      <Card isList>
        <ListRow
          icon="help"
          tone="neutral"
          title={t('confirm.unverifiedTitle')}
          subtitle={t('confirm.unverifiedMessage')}
        />
      </Card>
    </>
  );
}
