import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveDocument } from './useLiveDocument.js';

const POLL_INTERVAL_MS = 2_000;

const getPollMs = (transaction) => transaction?.status === 'pending' && POLL_INTERVAL_MS;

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
    pollMs: ({ state }) => getPollMs(state.data),
  });
}

/** Returns `transaction`, and follows it to its final status if it is pending. */
export function useSettlingTransaction(transaction) {
  const path = transaction.status === 'pending' ? `transactions/${transaction.id}` : null;
  const { data } = useLiveDocument(path, {
    pollMs: ({ state }) => getPollMs(state.data ?? transaction),
  });
  return data ?? transaction;
}
