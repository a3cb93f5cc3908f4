import { receivablesQuery } from '@tich/domain/queries/banking';
import { MAX_WALLET_COUNT } from '@tich/domain/queries/payment';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

/** Watches what the user's wallets owe after the bank reversed money that had been spent. */
export function useReceivables(options) {
  const { user } = useSession();
  return useLiveQuery(
    receivablesQuery,
    { ownerId: user.id },
    { limit: MAX_WALLET_COUNT, ...options },
  );
}
