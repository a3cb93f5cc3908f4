import { transactionsQuery } from '@tich/domain/queries/payment';
import { RECENT_TRANSACTION_COUNT } from '@tich/domain/queries/statement';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

export function useRecentTransactions(options) {
  const { user } = useSession();
  return useLiveQuery(
    transactionsQuery,
    { ownerId: user.id },
    { limit: RECENT_TRANSACTION_COUNT, persist: 'pinned', ...options },
  );
}
