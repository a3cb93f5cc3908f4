import { useTranslation } from 'react-i18next';
import { maskAccountNumber } from '@tich/domain/text';
import { WALLET_ICONS } from '../constants/icons.js';

/** Returns the OptionPicker options for `wallets`, with a wallet's id as the value. */
export function useWalletOptions(wallets) {
  const { t } = useTranslation('payment');
  return wallets.map(({ id, kind, balance, status, cardLast4, cardStatus }) => {
    const kindName = t(`walletKinds.${kind}`);
    const isOnlyOfKind = wallets.filter((other) => other.kind === kind).length === 1;
    return {
      value: id,
      label: isOnlyOfKind ? kindName : `${kindName} ${maskAccountNumber(cardLast4 ?? id)}`,
      description:
        cardStatus === 'blocked'
          ? t('wallet.cardBlocked')
          : t(`walletPicker.${status}`, { balance }),
      icon: WALLET_ICONS[kind],
    };
  });
}
