import { CURRENCIES } from '@tich/domain/qr/currencies';

// Foreign amounts and rates stay decimal text, such as `1234.5`, so that none is ever rounded.

const SEPARATORS_BY_LANGUAGE = {
  vi: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

export function formatDecimalText(decimalText, language) {
  const { group, decimal } = SEPARATORS_BY_LANGUAGE[language];
  const [integerDigits, ...fraction] = decimalText.split('.');
  return [integerDigits.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(decimal);
}

export function convertToDecimalText(minorAmount, decimals) {
  const digits = String(minorAmount).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Returns, for example, `1,250.00 THB`. */
export function formatForeignMoney({ minorAmount, currency }, language) {
  const decimalText = convertToDecimalText(minorAmount, CURRENCIES[currency].decimals);
  return `${formatDecimalText(decimalText, language)}\u00A0${currency}`;
}

/** Returns, for example, `1 THB = 812.45 ₫`. */
export function formatRate({ currency, rate }, language) {
  return `1\u00A0${currency} = ${formatDecimalText(rate, language)}\u00A0₫`;
}

function isDeletion(text, previousText) {
  return [...previousText].some(
    (_character, index) => previousText.slice(0, index) + previousText.slice(index + 1) === text,
  );
}

/**
 * The keypad's separator follows the phone's region, which may differ from the app's language. So
 * a group separator also starts the fraction if fewer than three digits follow it, unless a
 * deletion has just shortened its group.
 */
function findFractionIndex(text, previousText, language) {
  const { decimal } = SEPARATORS_BY_LANGUAGE[language];
  const isEditingFraction = previousText.includes(decimal) && text.includes(decimal);
  const trailingIndex = text.search(/[.,]\d{0,2}$/);
  return trailingIndex < 0 || isEditingFraction || isDeletion(text, previousText)
    ? text.indexOf(decimal)
    : trailingIndex;
}

/** Returns the decimal text of an input whose content changed from `previousText` to `text`. */
export function parseTypedDecimal(typedText, previousText, { language, decimals }) {
  const text = typedText.replace(/[^\d.,]/g, '');
  const fractionIndex = findFractionIndex(text, previousText, language);
  const integerDigits = (fractionIndex < 0 ? text : text.slice(0, fractionIndex))
    .replace(/\D/g, '')
    .replace(/^0+(?=\d)/, '');
  if (fractionIndex < 0 || decimals === 0) return integerDigits;
  const fractionDigits = text.slice(fractionIndex).replace(/\D/g, '');
  return `${integerDigits || '0'}.${fractionDigits.slice(0, decimals)}`;
}
