import { useState } from 'react';
import { relayPersonalisation } from '../services/card/cardRelay.js';
import { useCardSequence } from './useCardSequence.js';
import { useCardIssues } from './useCards.js';
import { useOutcomeSignal } from './useOutcomeSignal.js';

/** Personalises card after card while `isEnabled`. `outcome` is the latest card's, or its `error`. */
export function useCardIssuing(isEnabled) {
  const issuesQuery = useCardIssues();
  const signalOutcome = useOutcomeSignal();
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState(null);

  function finishCard(nextOutcome) {
    setOutcome(nextOutcome);
    signalOutcome(nextOutcome.error ? 'error' : 'success');
    issuesQuery.refetch();
  }

  const sequence = useCardSequence({
    isEnabled,
    async exchange(relay) {
      setOutcome(null);
      setProgress(0);
      finishCard(await relayPersonalisation(relay, setProgress));
    },
    onError: (error) => finishCard({ error }),
  });

  return { ...sequence, issuesQuery, progress, outcome };
}
