import { useState } from 'react';
import { useBankAccounts } from '../../hooks/useBankAccounts.js';
import { useSession } from '../../hooks/useSession.js';
import { useWallets } from '../../hooks/useWallets.js';

/**
 * Holds where money is to be received: the `kind`, `wallet` or `bankAccount`, the `query` of its
 * choices, and the chosen one as an `account` at a bank.
 */
export function useReceiveDestination(initialWalletId) {
  const { user } = useSession();
  const queryByKind = { wallet: useWallets(), bankAccount: useBankAccounts() };
  const [kind, setKind] = useState('wallet');
  const [idByKind, setIdByKind] = useState({ wallet: initialWalletId });

  const query = queryByKind[kind];
  const choice = query.data?.find(({ id }) => id === idByKind[kind]) ?? query.data?.[0];
  // A wallet's id is its account number at the partner bank.
  const walletFields = kind === 'wallet' && {
    accountNumber: choice?.id,
    holderName: user.fullName,
  };
  return {
    kind,
    setKind,
    query,
    account: choice && { ...choice, ...walletFields },
    selectAccount: (id) => setIdByKind({ ...idByKind, [kind]: id }),
  };
}
