import {
  OFFLINE_TRANSACTION_COUNT,
  RECENT_TRANSACTION_COUNT,
} from '@tich/domain/queries/statement';

function matchesFilter(transaction, { from, before, ...fieldValues }) {
  return (
    transaction.createdAt >= (from ?? -Infinity) &&
    transaction.createdAt < (before ?? Infinity) &&
    Object.entries(fieldValues).every(([field, value]) => !value || transaction[field] === value)
  );
}

/**
 * Applies `filter`, the values of `transactionsQuery`, to the stored `latestTransactions`. `totals`
 * is undefined if the filter's period reaches back past them, since a partial sum would mislead.
 */
export function createOfflineStatement(latestTransactions, filter) {
  const transactions = latestTransactions.filter((transaction) =>
    matchesFilter(transaction, filter),
  );
  const isComplete =
    latestTransactions.length < OFFLINE_TRANSACTION_COUNT ||
    latestTransactions.at(-1).createdAt < (filter.from ?? -Infinity);
  const sumField = (field) =>
    transactions.reduce((sum, transaction) => sum + transaction[field], 0);
  return {
    transactions,
    totals: isComplete
      ? { moneyIn: sumField('moneyIn'), moneyOut: sumField('moneyOut') }
      : undefined,
  };
}

/**
 * Returns `storedTransactions` with the newest ones, `recentTransactions`, merged in. Returns null
 * if the copy must be read again: some may lie between the two, or a reversal has changed an old one.
 */
export function mergeRecentTransactions(storedTransactions, recentTransactions) {
  const transactionById = new Map(
    storedTransactions.map((transaction) => [transaction.id, transaction]),
  );
  const isNew = ({ id }) => !transactionById.has(id);
  const hasGap =
    recentTransactions.length >= RECENT_TRANSACTION_COUNT && isNew(recentTransactions.at(-1));
  if (hasGap || recentTransactions.filter(isNew).some(({ type }) => type === 'reversal'))
    return null;

  for (const transaction of recentTransactions) {
    // Either list may be the older read, and a status never returns to pending.
    if (isNew(transaction) || transaction.status !== 'pending')
      transactionById.set(transaction.id, transaction);
  }
  return [...transactionById.values()]
    .sort((first, second) => second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1))
    .slice(0, OFFLINE_TRANSACTION_COUNT);
}
