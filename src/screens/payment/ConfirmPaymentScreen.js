import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { usePayee } from '../../hooks/usePayee.js';
import { PaymentForm } from './PaymentForm.js';
import { getAdviceKeys, isTransient } from './refusals.js';

export function ConfirmPaymentScreen({ navigation, route }) {
  const { t } = useTranslation('payment');
  const getErrorText = useErrorText();
  const { target } = route.params;
  const { data: payee, error, refetch } = usePayee(target);

  if (error && !isTransient(error)) {
    return (
      <Screen title={t('confirm.title')}>
        <EmptyState
          icon="qrcode-remove"
          tone="error"
          title={getErrorText(error)}
          message={t(getAdviceKeys(error, 'unpayable'))}
          action={{
            label: t('result.scanAgain'),
            icon: 'qrcode-scan',
            onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <PaymentForm
      key={JSON.stringify(target)}
      {...route.params}
      payee={payee}
      payeeError={error}
      onRetry={refetch}
    />
  );
}
