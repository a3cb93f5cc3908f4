import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useWallets } from '../../hooks/useWallets.js';
import { CreateWalletOffer } from '../payment/CreateWalletOffer.js';
import { PaymentReceipt } from '../payment/PaymentReceipt.js';
import { MoveMoneyForm } from './MoveMoneyForm.js';

export function MoveMoneyScreen({ navigation, route }) {
  const { t } = useTranslation('card');
  const walletsQuery = useWallets();
  const [result, setResult] = useState(null);

  if (result) return <PaymentReceipt result={result} onDone={navigation.goBack} />;
  if (walletsQuery.data?.length > 1) {
    return (
      <MoveMoneyForm
        wallets={walletsQuery.data}
        walletId={route.params.walletId}
        onMoved={setResult}
      />
    );
  }
  return (
    <Screen title={t('move.title')}>
      <QueryState query={walletsQuery}>{() => <CreateWalletOffer />}</QueryState>
    </Screen>
  );
}
