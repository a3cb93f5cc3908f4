import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { QueryState } from '../../components/QueryState.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { WalletPicker } from '../../components/WalletPicker.js';
import { CreateWalletOffer } from './CreateWalletOffer.js';

/** The wallet picker of `payment`, from `usePayment`. It only warns: the server decides. */
export function PaymentSource({ payment, total }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { walletsQuery, wallet, selectWallet, isSubmitting } = payment;
  if (!walletsQuery.data)
    return <QueryState query={walletsQuery} skeleton={<SkeletonList rowCount={1} />} />;
  if (!wallet) return <CreateWalletOffer />;

  // The live balance can drop before the answer to this very payment arrives.
  const shortfall = isSubmitting ? 0 : total - wallet.balance;
  return (
    <>
      <WalletPicker wallets={walletsQuery.data} value={wallet.id} onChange={selectWallet} />
      {shortfall > 0 && (
        <Banner
          tone="warning"
          message={t('confirm.shortfall', { shortfall })}
          action={{
            label: t('home.actions.Deposit'),
            onPress: () => navigation.navigate('Deposit', { walletId: wallet.id }),
          }}
        />
      )}
    </>
  );
}
