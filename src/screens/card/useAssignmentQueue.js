import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useCardAssignment } from '../../hooks/useCardAssignment.js';
import { useCardSequence } from '../../hooks/useCardSequence.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOutcomeSignal } from '../../hooks/useOutcomeSignal.js';

/** Goes down a point's members, and gives each card that is touched to the next one without. */
export function useAssignmentQueue(pointId) {
  const membersQuery = useMembers(pointId);
  const assignCard = useCardAssignment(pointId);
  const signalOutcome = useOutcomeSignal();
  const [startIndex, setStartIndex] = useState(0);
  const [outcome, setOutcome] = useState(null);
  // The next card may come before the list has been read again.
  const [newCardByMemberId, setNewCardByMemberId] = useState({});
  // A member's own screen may have taken their card back.
  useFocusEffect(
    useCallback(() => {
      setNewCardByMemberId({});
      setOutcome(null);
    }, []),
  );

  const members = (membersQuery.data ?? []).map((member) => ({
    ...member,
    card: member.card ?? newCardByMemberId[member.id],
  }));
  const currentMember = members.find(({ card }, index) => index >= startIndex && !card);

  const { hasNextPage, isFetching, error, fetchNextPage } = membersQuery;
  const needsNextPage = !currentMember && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const sequence = useCardSequence({
    isEnabled: Boolean(currentMember),
    async exchange(relay) {
      setOutcome(null);
      const card = await assignCard(relay, currentMember.id);
      setNewCardByMemberId((cards) => ({ ...cards, [currentMember.id]: card }));
      setOutcome({ last4: card.last4, name: currentMember.fullName });
      signalOutcome('success');
    },
    onError(cardError) {
      setOutcome({ error: cardError });
      signalOutcome('error');
    },
  });

  return {
    ...sequence,
    membersQuery,
    members,
    currentMember,
    outcome,
    selectMember: (member) => setStartIndex(members.indexOf(member)),
    skipMember: () => setStartIndex(members.indexOf(currentMember) + 1),
  };
}
