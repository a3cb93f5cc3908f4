import { transactionsQuery } from '@tich/domain/queries/payment';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

const RECENT_TRANSACTION_COUNT = 5;

export function useRecentTransactions(options) {
  const { user } = useSession();
  return useLiveQuery(
    transactionsQuery,
    { ownerId: user.id },
    { limit: RECENT_TRANSACTION_COUNT, persist: 'pinned', ...options },
  );
}
