import { FEE_BASIS_POINTS } from '@tich/domain/fees';
import { formatVietnamTime } from '@tich/domain/time';

export const CURRENCY_SYMBOL = '₫';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

const CONVENTIONS_BY_LANGUAGE = {
  vi: { numberFormat: new Intl.NumberFormat('vi-VN'), date: 'DD/MM/YYYY', shortDate: 'DD/MM' },
  en: { numberFormat: new Intl.NumberFormat('en-US'), date: 'D MMM YYYY', shortDate: 'D MMM' },
};

/** Returns the formatters of `language`. Times are Dates or epoch milliseconds. */
export function createFormatters(language) {
  const { numberFormat, date, shortDate } = CONVENTIONS_BY_LANGUAGE[language];
  const formatNumber = (value, { isSigned = false } = {}) => {
    const positiveSign = isSigned && value > 0 ? '+' : '';
    return (value < 0 ? MINUS_SIGN : positiveSign) + numberFormat.format(Math.abs(value));
  };
  return {
    formatNumber,
    formatMoney: (amount, options) =>
      formatNumber(amount, options) + NO_BREAK_SPACE + CURRENCY_SYMBOL,
    formatFeeRate: (feeKind) => `${formatNumber(FEE_BASIS_POINTS[feeKind] / 100)}%`,
    formatTime: (time) => formatVietnamTime(time, 'HH:mm'),
    formatDate: (time) => formatVietnamTime(time, date),
    formatShortDate: (time) => formatVietnamTime(time, shortDate),
    formatDateTime: (time) => formatVietnamTime(time, `${date}, HH:mm:ss`),
    formatDuration: (seconds) =>
      `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
  };
}

// "50,000.00" or "50.000,00": a pasted amount whose last separator differs from the one before.
const FRACTION_AFTER_GROUP = /(,\d{3})\.\d{1,2}(?!\d)|(\.\d{3}),\d{1,2}(?!\d)/;

/** Returns the integer in a typed or pasted amount, in either language's grouping, or null. */
export function parseAmountText(text) {
  const digits = text.replace(FRACTION_AFTER_GROUP, '$1$2').replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}
