import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { EmptyState } from './EmptyState.js';
import { SkeletonList } from './SkeletonList.js';
import { StaleDataBanner } from './StaleDataBanner.js';

/**
 * Draws the state of `query`, a TanStack Query result: `skeleton`, an error with a retry, the
 * offline notice, `empty`, or `children(data)`. A screen with several queries sets `hasStaleBanner`
 * on only one.
 */
export function QueryState({
  query,
  skeleton = <SkeletonList />,
  empty,
  hasStaleBanner = true,
  children,
}) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if (data !== undefined) {
    if (data === null && !empty) {
      return <EmptyState icon="magnify-close" tone="neutral" title={getErrorText('notFound')} />;
    }
    const hasNoData = data === null || data.length === 0;
    return (
      <>
        {hasStaleBanner && <StaleDataBanner query={query} />}
        {hasNoData && empty ? empty : children(data)}
      </>
    );
  }
  if (isOnline && !error) return skeleton;
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone={isOnline ? 'error' : 'warning'}
      title={isOnline ? t('states.errorTitle') : t('states.offlineTitle')}
      message={isOnline ? getErrorText(error) : t('states.offlineMessage')}
      action={{ label: t('actions.retry'), variant: 'secondary', onPress: refetch }}
    />
  );
}
