import { cardApprovalsQuery } from '@tich/domain/queries/merchant';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

/** Pages through the merchants that may charge the user's card on a match, newest first. */
export function useMerchantApprovals({ cardId, walletId }) {
  const { user } = useSession();
  return usePagedQuery(cardApprovalsQuery, { holderId: user.id, cardId, walletId });
}
