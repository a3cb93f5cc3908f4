import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { NewPinStep } from '../account/NewPinStep.js';

const ICON_BY_STATUS = {
  none: 'lock-reset',
  waiting: 'timer-sand',
  awaitingApproval: 'account-search-outline',
};

/** Where a PIN reset stands, and its next step. */
export function PinResetStatus({ reset, isBusy, onRequest, onNewPin }) {
  const { t } = useTranslation('profile');
  const { status, readyAt, needsApproval } = reset;
  if (status === 'ready') return <NewPinStep isBusy={isBusy} onComplete={onNewPin} />;

  return (
    <>
      <EmptyState
        icon={ICON_BY_STATUS[status]}
        tone={status === 'none' ? 'accent' : 'warning'}
        title={t(`pinReset.${status}.title`)}
        message={t(`pinReset.${status}.message`, { readyAt })}
        action={
          status === 'none' && {
            label: t('pinReset.request'),
            isLoading: isBusy,
            onPress: onRequest,
          }
        }
      />
      {needsApproval && status !== 'awaitingApproval' && (
        <Banner message={t('pinReset.needsApproval')} />
      )}
    </>
  );
}
