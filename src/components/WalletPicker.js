import { useTranslation } from 'react-i18next';
import { maskAccountNumber } from '@tich/domain/text';
import { WALLET_ICONS } from '../constants/icons.js';
import { OptionPicker } from './OptionPicker.js';

/** Chooses one of `wallets`. `value` and `onChange` carry its id. */
export function WalletPicker({ wallets, label, isBalanceHidden = false, ...pickerProps }) {
  const { t } = useTranslation('payment');
  const options = wallets.map(({ id, kind, balance, status }) => {
    const kindName = t(`walletKinds.${kind}`);
    const isOnlyOfKind = wallets.filter((other) => other.kind === kind).length === 1;
    return {
      value: id,
      label: isOnlyOfKind ? kindName : `${kindName} ${maskAccountNumber(id)}`,
      description: isBalanceHidden
        ? maskAccountNumber(id)
        : t(`walletPicker.${status}`, { balance }),
      icon: WALLET_ICONS[kind],
    };
  });
  return (
    <OptionPicker
      variant="row"
      label={label ?? t('walletPicker.label')}
      options={options}
      {...pickerProps}
    />
  );
}
