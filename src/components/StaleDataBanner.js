import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { ErrorBanner } from './ErrorBanner.js';
import { OfflineBanner } from './OfflineBanner.js';

/** Says why the data of `query` may be out of date: no connection, or a failed refresh. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  return (
    <ErrorBanner
      error={query.error}
      action={{ label: t('actions.retry'), onPress: query.refetch }}
    />
  );
}
