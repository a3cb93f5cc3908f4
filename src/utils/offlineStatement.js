import { OFFLINE_TRANSACTION_COUNT } from '@tich/domain/queries/statement';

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
