import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { radii } from '../../constants/theme.js';
import { usePreference } from '../../hooks/usePreference.js';
import { useWallets } from '../../hooks/useWallets.js';
import { CreateWalletOffer } from './CreateWalletOffer.js';
import { HomeNotices } from './HomeNotices.js';
import { HomeShortcuts } from './HomeShortcuts.js';
import { RecentTransactions } from './RecentTransactions.js';
import { WalletOverview } from './WalletOverview.js';

export function HomeScreen() {
  const { t } = useTranslation('payment');
  // Under a payment's screens, Home would redraw just when the result should.
  const isFocused = useIsFocused();
  const walletsQuery = useWallets({ subscribed: isFocused });
  const [isBalanceHidden = true, setIsBalanceHidden] = usePreference('isBalanceHidden', false);
  const hasWallets = walletsQuery.data?.length > 0;

  const hideAction = {
    icon: isBalanceHidden ? 'eye-off-outline' : 'eye-outline',
    label: isBalanceHidden ? t('home.showBalance') : t('home.hideBalance'),
    onPress: () => setIsBalanceHidden(!isBalanceHidden),
  };
  const skeleton = (
    <>
      <Skeleton height={168} radius={radii.dialog} />
      <Skeleton height={98} radius={radii.card} />
    </>
  );

  return (
    <Screen title={t('appName')} actions={hasWallets ? [hideAction] : []}>
      <HomeNotices />
      <QueryState query={walletsQuery} skeleton={skeleton}>
        {(wallets) => (
          <>
            {!hasWallets && <CreateWalletOffer />}
            <WalletOverview wallets={wallets} isBalanceHidden={isBalanceHidden} />
            <HomeShortcuts wallets={wallets} />
            {hasWallets && (
              <RecentTransactions isLive={isFocused} areAmountsHidden={isBalanceHidden} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
