import { useTranslation } from 'react-i18next';
import { SCHEME_NAMES } from '@tich/domain/schemeNames';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { usePayee } from '../../hooks/usePayee.js';
import { PaymentForm } from './PaymentForm.js';
import { getAdviceKeys, isTransient } from './refusals.js';

/** Params: `target`, and optionally the initial `walletId`, `amount` and `note`. */
export function ConfirmPaymentScreen({ navigation, route }) {
  const { t } = useTranslation('payment');
  const getErrorText = useErrorText();
  const { target } = route.params;
  const payeeQuery = usePayee(target);
  const { data: payee, error } = payeeQuery;

  if (payee || !error || isTransient(error)) {
    return (
      <PaymentForm
        key={JSON.stringify(target)}
        routeParams={route.params}
        payeeQuery={payeeQuery}
      />
    );
  }

  const schemeName = SCHEME_NAMES[error.details.scheme];
  const scanAgain = () => navigation.popTo('Tabs', { screen: 'Scan' });
  return (
    <Screen title={t('confirm.title')}>
      <EmptyState
        icon="qrcode-remove"
        tone="error"
        title={schemeName ? t('confirm.schemeNotPayable', { schemeName }) : getErrorText(error)}
        message={t(getAdviceKeys(error, 'unpayable'))}
        action={{ label: t('result.scanAgain'), icon: 'qrcode-scan', onPress: scanAgain }}
      />
    </Screen>
  );
}
