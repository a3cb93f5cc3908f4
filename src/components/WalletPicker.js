import { useTranslation } from 'react-i18next';
import { maskAccountNumber } from '@tich/domain/text';
import { useWalletOptions } from '../hooks/useWalletOptions.js';
import { OptionPicker } from './OptionPicker.js';

/** Chooses one of `wallets`. `value` and `onChange` carry its id. */
export function WalletPicker({ wallets, label, isBalanceHidden = false, ...pickerProps }) {
  const { t } = useTranslation('payment');
  const options = useWalletOptions(wallets).map((option) =>
    isBalanceHidden ? { ...option, description: maskAccountNumber(option.value) } : option,
  );
  return (
    <OptionPicker
      variant="row"
      label={label ?? t('walletPicker.label')}
      options={options}
      {...pickerProps}
    />
  );
}
