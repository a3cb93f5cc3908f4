import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useWallets } from '../../hooks/useWallets.js';
import { openAboveTabs } from '../../navigation/openAboveTabs.js';
import { usePaymentCard } from '../card/usePaymentCard.js';

function findDefaultWallet(wallets) {
  const canPay = ({ status, cardStatus, balance }) =>
    status === 'active' && cardStatus !== 'blocked' && balance > 0;
  return wallets.find(canPay) ?? wallets[0];
}

/** The source wallet and the request of the ConfirmPayment route. */
export function usePayment() {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  // A second try gets no `card`, since the first has used its tap.
  const { card: initialCard, ...routeParams } = useRoute().params;
  const walletsQuery = useWallets();
  const { submit, isSubmitting } = useAuthorizedRequest('pay');
  const [walletId, selectWallet] = useState(routeParams.walletId);
  const wallets = walletsQuery.data ?? [];
  const wallet = wallets.find(({ id }) => id === walletId) ?? findDefaultWallet(wallets);
  // The default is chosen once, so that a change of balance never switches the source.
  if (wallet && !walletId) selectWallet(wallet.id);
  const { section, createProof } = usePaymentCard({ initialCard, walletId, selectWallet });

  return {
    cardSection: section,
    walletsQuery,
    wallet,
    selectWallet,
    isSubmitting,

    /** Sends `{ target, amount, total, note }` from the chosen wallet, and resolves to the answer. */
    sendPayment: (params, payee) =>
      submit(
        { ...params, walletId: wallet.id },
        { createProof, summary: t('confirm.summary', { total: params.total, name: payee.name }) },
      ),

    /** Leaves only the tabs below the result, so that Back never returns to a Confirm button. */
    showResult(answer, { target: { foreignAmount }, amount, note }, payee) {
      const retryParams = { ...routeParams, walletId: wallet.id, amount, foreignAmount, note };
      openAboveTabs(navigation, 'PaymentResult', { answer, payeeName: payee.name, retryParams });
    },
  };
}
