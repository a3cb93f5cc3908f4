import { convertToDong } from '@tich/domain/foreignExchange';
import { MINUTE_MS, addDuration } from '@tich/domain/time';
import { createId } from '../../../backend/utils/ids.js';
import { findHolderName } from './lookups.js';

const GRACE_PERIOD_MS = MINUTE_MS;

// Invented rates of a plausible size, in đồng.
const RATE_BY_CURRENCY = {
  THB: '812.45',
  SGD: '20415.3',
  KHR: '6.5625',
  USD: '26340',
  LAK: '1.2148',
  IDR: '1.5793',
  MYR: '6372.8',
  PHP: '447.16',
  BRL: '4896.5',
  INR: '296.72',
  EUR: '30587.25',
};

export function createQuote(bank, { body: { beneficiary, currency } }) {
  const holderName = findHolderName(bank, beneficiary);
  const { rate, quoteLifetimeMs } = bank.behaviors.getBehavior(beneficiary.accountNumber);
  const quote = {
    quoteId: `Q${createId()}`,
    holderName,
    currency,
    rate: rate ?? RATE_BY_CURRENCY[currency],
    expiresAt: addDuration(bank.clock.now(), quoteLifetimeMs).toISOString(),
  };
  bank.quotes.set(quote.quoteId, quote);
  return quote;
}

/** Returns the reason why a payout does not agree with its quote, or null. */
export function findExchangeFailure({ quotes, clock }, { amount, exchange }) {
  const quote = quotes.get(exchange.quoteId);
  if (!quote || Date.parse(quote.expiresAt) + GRACE_PERIOD_MS < clock.now()) return 'quoteExpired';
  return amount === convertToDong(exchange.minorAmount, quote) ? null : 'declined';
}
