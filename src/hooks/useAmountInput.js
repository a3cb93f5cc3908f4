import { parseAmountText } from '../utils/format.js';
import { useFormat } from './useFormat.js';

/** Returns the text and handlers of an input that groups an integer amount as it is typed. */
export function useAmountInput(amount, onChangeAmount) {
  const { formatNumber } = useFormat();
  return {
    text: Number.isFinite(amount) ? formatNumber(amount) : '',
    handleChangeText: (text) => onChangeAmount(parseAmountText(text)),
    // 15 characters hold 12 grouped digits, so an amount past the limit is refused, not cut.
    inputProps: { inputMode: 'numeric', enterKeyHint: 'done', placeholder: '0', maxLength: 15 },
  };
}
