import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useErrorText } from '../../hooks/useErrorText.js';

const LOOK_BY_CODE = {
  nfcUnsupported: { icon: 'cellphone-nfc-off', tone: 'neutral' },
  nfcDisabled: { icon: 'cellphone-nfc-off', tone: 'warning' },
  cardWaitTimedOut: { icon: 'timer-outline', tone: 'warning' },
  cardWaitCancelled: { icon: 'pause', tone: 'neutral' },
  cardRemoved: { icon: 'contactless-payment', tone: 'warning' },
  cardNotLinked: { icon: 'credit-card-plus-outline', tone: 'accent' },
  noConnection: { icon: 'cloud-off-outline', tone: 'warning' },
};
const DEFAULT_LOOK = { icon: 'credit-card-off-outline', tone: 'error' };

/** Says why a touch failed, and offers the next step. `children` are further buttons. */
export function CardFailure({ error, retry, children }) {
  const { t } = useTranslation('card');
  const { nfc } = useAdapters();
  const getErrorText = useErrorText();
  const action =
    error.code === 'nfcDisabled'
      ? { label: t('actions.openSettings'), onPress: nfc.openSettings }
      : { label: t('actions.retry'), onPress: retry, variant: children ? 'secondary' : 'primary' };
  return (
    <EmptyState
      {...(LOOK_BY_CODE[error.code] ?? DEFAULT_LOOK)}
      title={t([`failureTitles.${error.code}`, 'failureTitles.other'])}
      message={getErrorText(error)}
      action={error.code === 'nfcUnsupported' ? null : action}
    >
      {children}
    </EmptyState>
  );
}
