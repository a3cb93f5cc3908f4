import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { Touchable } from '../../components/Touchable.js';
import { sizes, spacing } from '../../constants/theme.js';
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
      <Card style={styles.actions}>
        {ACTIONS.filter(({ needsWallet }) => wallet || !needsWallet).map(
          ({ routeName, icon, needsWallet }) => (
            <Touchable
              key={routeName}
              style={styles.action}
              onPress={() => navigation.navigate(routeName, needsWallet && { walletId: wallet.id })}
            >
              <IconBadge icon={icon} tone="accent" size={46} />
              <AppText variant="tiny" align="center">
                {t(`home.actions.${routeName}`)}
              </AppText>
            </Touchable>
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  action: { flex: 1, minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xs },
});
