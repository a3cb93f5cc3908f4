import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { Banner } from './Banner.js';

/** While offline, says so and marks the data that was fetched at `updatedAt` as stale. */
export function OfflineBanner({ updatedAt }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  const message = updatedAt
    ? t('states.stale', { time: formatRecentTime(updatedAt) })
    : t('states.offlineTitle');
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
