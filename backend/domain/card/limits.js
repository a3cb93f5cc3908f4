import { getDayKey } from '../time.js';

/** What a card alone may spend, in đồng with fees, until its holder changes it. */
export const DEFAULT_CARD_LIMITS = { perPayment: 1_000_000, perDay: 5_000_000 };

export const MAX_CARDS_PER_USER = 5;

export const MAX_POINTS_PER_CARD = 20;

/** Returns what the card of `wallet` has spent on the day in Vietnam that contains `now`. */
export function getSpentToday({ cardSpending }, now) {
  return cardSpending?.dayKey === getDayKey(now) ? cardSpending.amount : 0;
}
