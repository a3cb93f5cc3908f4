import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { StatusPill } from '../../components/StatusPill.js';
import { useFormat } from '../../hooks/useFormat.js';

export function QuoteStatus({ remainingSeconds, isRenewed, isRenewing, onRenew }) {
  const { t } = useTranslation('banking');
  const { formatDuration } = useFormat();
  if (isRenewing) return <StatusPill icon="autorenew" label={t('foreign.renewing')} />;
  if (remainingSeconds === 0) {
    return (
      <Banner
        tone="warning"
        message={t('foreign.expired')}
        action={{ label: t('foreign.renew'), onPress: onRenew }}
      />
    );
  }
  return (
    <>
      <StatusPill
        tone="warning"
        icon="timer-outline"
        label={t('foreign.heldFor', { duration: formatDuration(remainingSeconds) })}
      />
      {isRenewed && <Banner icon="autorenew" message={t('foreign.renewed')} />}
    </>
  );
}
