import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { transactionsQuery } from '@tich/domain/queries/payment';
import { STATEMENT_PAGE_SIZE } from '@tich/domain/queries/statement';
import { createOfflineStatement } from '../utils/offlineStatement.js';
import { useCallableQuery } from './useCallableQuery.js';
import { useIsOnline } from './useIsOnline.js';
import { useLatestTransactions } from './useLatestTransactions.js';
import { usePagedQuery } from './usePagedQuery.js';

/** Reads a statement while its screen is focused, and again whenever `changedAt` advances. */
function useServerStatement(filter, changedAt) {
  const isFocused = useIsFocused();
  const options = { persist: true, enabled: isFocused };
  const pages = usePagedQuery(transactionsQuery, filter, {
    ...options,
    pageSize: STATEMENT_PAGE_SIZE,
  });
  const totals = useCallableQuery('getStatementTotals', filter, options);
  const refetch = () => Promise.all([pages.refetch(), totals.refetch()]);

  const refetchIfOutdated = useEffectEvent(() => {
    if (isFocused && pages.data && pages.dataUpdatedAt < changedAt) refetch();
  });
  useEffect(() => refetchIfOutdated(), [changedAt]);

  return { list: { ...pages, refetch }, totals, isPartial: false };
}

/**
 * Returns the `list` and `totals` queries for `filter`, the values of `transactionsQuery`. Offline,
 * a statement that was not viewed since the last change is derived from the latest transactions;
 * `isPartial` says that older ones may be missing.
 */
export function useStatement(filter) {
  const isOnline = useIsOnline();
  const { data: latestTransactions, dataUpdatedAt } = useLatestTransactions();
  const statement = useServerStatement(filter, dataUpdatedAt);
  const viewedAt = Math.min(statement.list.dataUpdatedAt, statement.totals.dataUpdatedAt);
  if (isOnline || viewedAt >= dataUpdatedAt) return statement;

  const { transactions, totals } = createOfflineStatement(latestTransactions, filter);
  return {
    list: { data: transactions, dataUpdatedAt, refetch: statement.list.refetch },
    totals: { data: totals },
    isPartial: !totals,
  };
}
