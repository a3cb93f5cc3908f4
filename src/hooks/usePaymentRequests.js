import { heldPaymentRequestsQuery } from '@tich/domain/queries/merchant';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

const WATCHED_REQUEST_COUNT = 10;
const POLL_MS = 15_000;

/** Watches the merchants' requests to charge the user's cards, newest first. */
export function usePaymentRequests() {
  const { user } = useSession();
  return useLiveQuery(
    heldPaymentRequestsQuery,
    { holderId: user.id },
    { limit: WATCHED_REQUEST_COUNT, pollMs: POLL_MS },
  );
}
