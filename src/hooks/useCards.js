import { MAX_CARDS_PER_USER } from '@tich/domain/card/limits';
import { cardIssuesQuery, ownedCardsQuery } from '@tich/domain/queries/card';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

/** Watches the cards that the user has linked. */
export function useCards() {
  const { user } = useSession();
  return useLiveQuery(
    ownedCardsQuery,
    { ownerId: user.id },
    { limit: MAX_CARDS_PER_USER, persist: true },
  );
}

/** Pages through the cards that the user has issued or begun to, newest first. */
export function useCardIssues() {
  const { user } = useSession();
  return usePagedQuery(cardIssuesQuery, { issuerId: user.id });
}
