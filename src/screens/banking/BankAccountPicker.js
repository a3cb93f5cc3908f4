import { describeBankAccount } from '@tich/domain/bankAccounts';
import { OptionPicker } from '../../components/OptionPicker.js';
import { BankBadge } from './BankBadge.js';

/** Chooses one of the linked `accounts`. `value` and `onChange` carry its id. */
export function BankAccountPicker({ accounts, ...pickerProps }) {
  const options = accounts.map((account) => ({
    value: account.id,
    label: describeBankAccount(account),
    description: account.holderName,
    leading: <BankBadge bankBin={account.bankBin} />,
  }));
  return <OptionPicker variant="row" options={options} {...pickerProps} />;
}
