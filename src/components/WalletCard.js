import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maskAccountNumber } from '@tich/domain/text';
import { WALLET_ICONS } from '../constants/icons.js';
import { spacing } from '../constants/theme.js';
import { useFormat } from '../hooks/useFormat.js';
import { AppText } from './AppText.js';
import { FittedText } from './FittedText.js';
import { GradientCard } from './GradientCard.js';
import { Icon } from './Icon.js';
import { StatusPill } from './StatusPill.js';

const HIDDEN_BALANCE = '••••••';

export function WalletCard({ wallet, isBalanceHidden = false, style }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <GradientCard kind={wallet.kind} style={style}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" color="onDark">
          {t(`walletKinds.${wallet.kind}`)}
        </AppText>
        <Icon name={WALLET_ICONS[wallet.kind]} size={24} color="onDark" />
      </View>
      <View style={styles.balance}>
        <AppText variant="caption" color="onDark">
          {isBalanceHidden ? t('wallet.balanceHidden') : t('wallet.balance')}
        </AppText>
        <FittedText aria-hidden={isBalanceHidden} variant="balance" color="onDark" align="left">
          {isBalanceHidden ? HIDDEN_BALANCE : formatMoney(wallet.balance)}
        </FittedText>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="onDark">
          {maskAccountNumber(wallet.cardLast4 ?? wallet.id)}
        </AppText>
        {wallet.cardStatus === 'blocked' && (
          <StatusPill tone="error" icon="lock-outline" label={t('wallet.cardBlocked')} />
        )}
        {wallet.status === 'frozen' && <StatusPill icon="snowflake" label={t('wallet.frozen')} />}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  balance: { paddingTop: spacing.sm },
});
