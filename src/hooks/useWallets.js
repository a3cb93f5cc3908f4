import { MAX_WALLET_COUNT, ownedWalletsQuery } from '@tich/domain/queries/payment';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

const KIND_ORDER = ['phone', 'card', 'business'];

function sortWallets(wallets) {
  return [...wallets].sort(
    (first, second) =>
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      first.createdAt - second.createdAt,
  );
}

/** Watches the user's wallets: the phone wallet, then card wallets, then the business wallet. */
export function useWallets(options) {
  const { user } = useSession();
  return useLiveQuery(
    ownedWalletsQuery,
    { ownerId: user.id },
    { limit: MAX_WALLET_COUNT, persist: 'pinned', select: sortWallets, ...options },
  );
}
