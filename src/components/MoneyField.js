import { useAmountInput } from '../hooks/useAmountInput.js';
import { CURRENCY_SYMBOL } from '../utils/format.js';
import { AppText } from './AppText.js';
import { TextField } from './TextField.js';

/** A TextField whose value is an integer of đồng, or null when it is empty. */
export function MoneyField({ value, onChange, ...fieldProps }) {
  const { text, handleChangeText, inputProps } = useAmountInput(value, onChange);
  return (
    <TextField
      value={text}
      onChange={handleChangeText}
      trailing={
        <AppText aria-hidden variant="bodyStrong" color="textMuted">
          {CURRENCY_SYMBOL}
        </AppText>
      }
      {...inputProps}
      {...fieldProps}
    />
  );
}
