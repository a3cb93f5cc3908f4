import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { transactionsQuery } from '@tich/domain/queries/payment';
import {
  OFFLINE_TRANSACTION_COUNT,
  RECENT_TRANSACTION_COUNT,
} from '@tich/domain/queries/statement';
import { getPage } from '../services/firestoreService.js';
import { mergeRecentTransactions } from '../utils/offlineStatement.js';
import { createQueryOptions } from './queryOptions.js';
import { useRecentTransactions } from './useRecentTransactions.js';
import { useSession } from './useSession.js';

const createQueryKey = (ownerId) => ['latestTransactions', transactionsQuery, ownerId];

/** The transactions that are kept offline. `useLatestTransactionsSync` keeps them current. */
export function useLatestTransactions() {
  const ownerId = useSession().user.id;
  const page = { limit: OFFLINE_TRANSACTION_COUNT };
  return useQuery({
    queryKey: createQueryKey(ownerId),
    queryFn: async () => (await getPage(transactionsQuery, { ownerId }, page)).items,
    ...createQueryOptions({ persist: 'pinned', staleTime: 'static' }),
  });
}

/**
 * Merges the few transactions that Home watches into the offline copy. A listener on the whole copy
 * would read all of it at every start, so there is one only while an older transaction is pending.
 */
export function useLatestTransactionsSync() {
  const ownerId = useSession().user.id;
  const queryClient = useQueryClient();
  const { data: storedTransactions, dataUpdatedAt: storedAt, refetch } = useLatestTransactions();
  const hasOlderPending = storedTransactions
    ?.slice(RECENT_TRANSACTION_COUNT)
    .some(({ status }) => status === 'pending');
  const { data: recentTransactions, dataUpdatedAt: watchedAt } = useRecentTransactions(
    hasOlderPending ? { limit: OFFLINE_TRANSACTION_COUNT, persist: false } : {},
  );
  const updatedAt = Math.max(storedAt, watchedAt);

  useEffect(() => {
    if (!storedTransactions || !recentTransactions) return;
    const transactions = mergeRecentTransactions(storedTransactions, recentTransactions);
    if (transactions)
      queryClient.setQueryData(createQueryKey(ownerId), transactions, { updatedAt });
    else refetch();
  }, [storedTransactions, recentTransactions, updatedAt, refetch, queryClient, ownerId]);
}
