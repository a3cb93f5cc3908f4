import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useErrorText } from '../../hooks/useErrorText.js';

const APPEARANCE_BY_CODE = {
  nfcUnsupported: { icon: 'cellphone-nfc-off', tone: 'neutral' },
  nfcDisabled: { icon: 'cellphone-nfc-off', tone: 'warning' },
  cardWaitTimedOut: { icon: 'timer-outline', tone: 'warning' },
  cardWaitCancelled: { icon: 'pause', tone: 'neutral' },
  cardRemoved: { icon: 'contactless-payment', tone: 'warning' },
  cardNotLinked: { icon: 'credit-card-plus-outline', tone: 'accent' },
  noConnection: { icon: 'cloud-off-outline', tone: 'warning' },
};
const DEFAULT_APPEARANCE = { icon: 'credit-card-off-outline', tone: 'error' };

/** Says why a touch failed, and offers a retry. `nextAction`, if given, comes before it. */
export function CardFailure({ error, retry, nextAction }) {
  const { t } = useTranslation('card');
  const { nfc } = useAdapters();
  const getErrorText = useErrorText();
  const message = getErrorText(error);
  useAnnouncement(message);
  const retryAction = { label: t('actions.retry'), onPress: retry };
  const actionByCode = {
    nfcUnsupported: false,
    nfcDisabled: { label: t('actions.openSettings'), onPress: nfc.openSettings },
  };
  return (
    <EmptyState
      {...(APPEARANCE_BY_CODE[error.code] ?? DEFAULT_APPEARANCE)}
      title={t([`failureTitles.${error.code}`, 'failureTitles.other'])}
      message={message}
      action={nextAction ?? actionByCode[error.code] ?? retryAction}
    >
      {nextAction && <Button variant="text" {...retryAction} />}
    </EmptyState>
  );
}
