import { createAssignScope } from '@tich/domain/card/tapScopes';
import { relayTap } from '../services/card/cardRelay.js';
import { useCallableMutation } from './useCallableMutation.js';

/** Returns `assignCard(relay, memberId)`, which gives the card on the phone to that member. */
export function useCardAssignment(pointId) {
  const { mutateAsync } = useCallableMutation('assignCard');
  return async (relay, memberId) => {
    const { tap } = await relayTap(relay, createAssignScope(pointId));
    return mutateAsync({ pointId, memberId, tap });
  };
}
