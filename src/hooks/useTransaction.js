import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveDocument } from './useLiveDocument.js';

const POLL_INTERVAL_MS = 2_000;

function findListedTransaction(queryClient, transactionId) {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => queryKey[1]?.collection === 'transactions' })
    .map(({ state: { data, dataUpdatedAt } }) => {
      const transactions = data?.pages?.flatMap(({ items }) => items) ?? data;
      return { transaction: transactions?.find(({ id }) => id === transactionId), dataUpdatedAt };
    })
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .find(({ transaction }) => transaction);
}

/** Watches a transaction. One that a cached list holds shows at once, also offline. */
export function useTransaction(transactionId) {
  const queryClient = useQueryClient();
  const listed = useMemo(
    () => findListedTransaction(queryClient, transactionId),
    [queryClient, transactionId],
  );
  return useLiveDocument(`transactions/${transactionId}`, {
    initialData: listed?.transaction,
    initialDataUpdatedAt: listed?.dataUpdatedAt,
    pollMs: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}
