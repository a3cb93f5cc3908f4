import { CURRENCIES, parseDecimal } from './qr/currencies.js';
import { calculateSurcharge } from './qr/surcharge.js';

const RATE_DECIMALS = 6;

/** A rate is positive decimal text: đồng per major unit of the foreign currency. */
export const RATE_PATTERN = /^(?=.*[1-9])\d{1,9}(\.\d{1,6})?$/;

/** The largest amount, in minor units, that fits the 13 characters of a code's amount field. */
export const MAX_FOREIGN_AMOUNT = 999_999_999_999;

/** Returns ceil(`minorAmount` × `rate`) in đồng, in integer arithmetic. */
export function convertToDong(minorAmount, { currency, rate }) {
  const scaledAmount = BigInt(minorAmount) * BigInt(parseDecimal(rate, RATE_DECIMALS));
  const scale = BigInt(10 ** (RATE_DECIMALS + CURRENCIES[currency].decimals));
  return Number((scaledAmount + scale - 1n) / scale);
}

/**
 * Prices `foreignAmount`, in minor units, under `quote`. The payee gets `payeeAmount`, which adds
 * the code's surcharge to a typed amount, and `amount` is its value in đồng.
 */
export function priceQuote(quote, foreignAmount) {
  const payeeAmount = foreignAmount + calculateSurcharge(quote.surcharge, foreignAmount);
  return { payeeAmount, amount: convertToDong(payeeAmount, quote) };
}
