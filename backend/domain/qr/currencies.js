// `decimals` follows ISO 4217, except for the riel and the kip, whose subunits are not in use.
export const CURRENCIES = {
  VND: { numericCode: '704', decimals: 0 },
  THB: { numericCode: '764', decimals: 2 },
  SGD: { numericCode: '702', decimals: 2 },
  KHR: { numericCode: '116', decimals: 0 },
  USD: { numericCode: '840', decimals: 2 },
  LAK: { numericCode: '418', decimals: 0 },
  IDR: { numericCode: '360', decimals: 2 },
  MYR: { numericCode: '458', decimals: 2 },
  PHP: { numericCode: '608', decimals: 2 },
  BRL: { numericCode: '986', decimals: 2 },
  INR: { numericCode: '356', decimals: 2 },
  EUR: { numericCode: '978', decimals: 2 },
};

/**
 * Converts decimal text to an integer count of 10^-`decimals` units, without floating point.
 * Returns null for other text, and for a value that the unit cannot represent exactly.
 */
export function parseDecimal(text, decimals) {
  const match = /^(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(text);
  if (!match) return null;
  const [, integerDigits, fractionDigits = ''] = match;
  if (/[1-9]/.test(fractionDigits.slice(decimals))) return null;
  const value = Number(integerDigits + fractionDigits.slice(0, decimals).padEnd(decimals, '0'));
  return Number.isSafeInteger(value) ? value : null;
}
