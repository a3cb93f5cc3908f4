import { transactionsQuery } from './payment.js';

export const RECENT_TRANSACTION_COUNT = 5;

export const STATEMENT_PAGE_SIZE = 25;

/** How many of a user's latest transactions the phone keeps, whether or not they were viewed. */
export const OFFLINE_TRANSACTION_COUNT = 100;

export const MAX_STATEMENT_EXPORT_COUNT = 100_000;

export const statementTotalsQuery = { ...transactionsQuery, sum: ['moneyIn', 'moneyOut'] };
