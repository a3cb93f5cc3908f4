import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutRow } from '../../components/ShortcutRow.js';
import { ReceivableBanner } from '../banking/ReceivableBanner.js';
import { WalletCarousel } from './WalletCarousel.js';

const ACTIONS = [
  { routeName: 'Scan', icon: 'qrcode-scan' },
  { routeName: 'TouchCard', icon: 'contactless-payment' },
  { routeName: 'Receive', icon: 'qrcode', needsWallet: true },
  { routeName: 'Deposit', icon: 'bank-transfer-in', needsWallet: true },
  { routeName: 'Withdraw', icon: 'bank-transfer-out', needsWallet: true },
];

/** The wallets, and the actions on the one in view. */
export function WalletOverview({ wallets, isBalanceHidden }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const wallet = wallets[pageIndex] ?? wallets.at(-1);
  const shortcuts = ACTIONS.filter(({ needsWallet }) => wallet || !needsWallet).map(
    ({ routeName, icon, needsWallet }) => ({
      icon,
      label: t(`home.actions.${routeName}`),
      onPress: () => navigation.navigate(routeName, needsWallet && { walletId: wallet.id }),
    }),
  );

  return (
    <>
      {wallet && (
        <WalletCarousel
          wallets={wallets}
          isBalanceHidden={isBalanceHidden}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
        />
      )}
      {wallet && (
        <ReceivableBanner
          wallet={wallet}
          onRepay={(amount) => navigation.navigate('Deposit', { walletId: wallet.id, amount })}
        />
      )}
      <ShortcutRow shortcuts={shortcuts} />
    </>
  );
}
