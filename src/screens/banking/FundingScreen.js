import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useBankAccounts } from '../../hooks/useBankAccounts.js';
import { useWallets } from '../../hooks/useWallets.js';
import { CreateWalletOffer } from '../payment/CreateWalletOffer.js';
import { FundingForm } from './FundingForm.js';
import { NoBankAccounts } from './NoBankAccounts.js';

const ACTION_BY_ROUTE_NAME = { Deposit: 'deposit', Withdraw: 'withdraw' };

/** Deposit and Withdraw. Params, both optional: `walletId` and `amount`. */
export function FundingScreen({ route }) {
  const { t } = useTranslation('banking');
  const action = ACTION_BY_ROUTE_NAME[route.name];
  const walletsQuery = useWallets();
  const accountsQuery = useBankAccounts();
  const { data: wallets = [] } = walletsQuery;
  const { data: accounts = [] } = accountsQuery;

  if (wallets.length > 0 && accounts.length > 0) {
    return <FundingForm {...{ action, wallets, accounts }} initialValues={route.params ?? {}} />;
  }
  return (
    <Screen title={t(`${action}.title`)}>
      {wallets.length === 0 ? (
        <QueryState query={walletsQuery} empty={<CreateWalletOffer />} />
      ) : (
        <QueryState query={accountsQuery} empty={<NoBankAccounts />} />
      )}
    </Screen>
  );
}
