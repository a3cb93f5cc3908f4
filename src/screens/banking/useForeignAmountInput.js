import { useRoute } from '@react-navigation/native';
import { CURRENCIES, parseDecimal } from '@tich/domain/qr/currencies';
import { useState } from 'react';
import { useLanguage } from '../../hooks/useLanguage.js';
import {
  convertToDecimalText,
  formatDecimalText,
  parseTypedDecimal,
} from '../../utils/decimalText.js';

const MAX_TEXT_LENGTH = 14;

/** Returns the `foreignAmount` in minor units, the code's or the typed one, and its `input`. */
export function useForeignAmountInput({ currency, fixedForeignAmount }) {
  const { language } = useLanguage();
  const { decimals } = CURRENCIES[currency];
  const { foreignAmount: retriedAmount } = useRoute().params;
  const [typedText, setTypedText] = useState(
    retriedAmount ? convertToDecimalText(retriedAmount, decimals) : '',
  );
  const decimalText = fixedForeignAmount
    ? convertToDecimalText(fixedForeignAmount, decimals)
    : typedText;
  const text = formatDecimalText(decimalText, language);
  return {
    foreignAmount: parseDecimal(decimalText, decimals),
    input: {
      text,
      handleChangeText: (nextText) =>
        setTypedText(parseTypedDecimal(nextText, text, { language, decimals })),
      inputProps: {
        inputMode: decimals > 0 ? 'decimal' : 'numeric',
        enterKeyHint: 'done',
        placeholder: formatDecimalText(convertToDecimalText(0, decimals), language),
        maxLength: MAX_TEXT_LENGTH,
      },
    },
  };
}
