import { useLiveDocument } from './useLiveDocument.js';

const POLL_INTERVAL_MS = 2_000;

/** Returns `transaction`, and follows it to its final status if it is pending. */
export function useSettlingTransaction(transaction) {
  const path = transaction.status === 'pending' ? `transactions/${transaction.id}` : null;
  const { data } = useLiveDocument(path, {
    pollMs: ({ state }) => (state.data ?? transaction).status === 'pending' && POLL_INTERVAL_MS,
  });
  return data ?? transaction;
}
