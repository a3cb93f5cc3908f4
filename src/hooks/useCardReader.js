import { CARD_REFUSAL_CODES } from '@tich/domain/card/refusals';
import { createReaderScope } from '@tich/domain/card/tapScopes';
import { SECOND_MS } from '@tich/domain/time';
import { useEffect, useState } from 'react';
import { relayTap } from '../services/card/cardRelay.js';
import { createTapProof } from '../services/card/tapProof.js';
import { createRefusedAnswer } from '../services/requests/requestDelivery.js';
import { useAdapters } from './useAdapters.js';
import { useAuthorizedRequest } from './useAuthorizedRequest.js';
import { useCallableMutation } from './useCallableMutation.js';
import { useCardSequence } from './useCardSequence.js';
import { useOutcomeSignal } from './useOutcomeSignal.js';

// An outcome expires, so that the next person is not admitted on it.
const OUTCOME_DURATION_MS = 8 * SECOND_MS;

function useOutcome(isMuted) {
  const signalOutcome = useOutcomeSignal({ isMuted });
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setOutcome(null), OUTCOME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  function showOutcome(nextOutcome) {
    setOutcome(nextOutcome);
    signalOutcome(nextOutcome.answer?.state === 'succeeded' ? 'success' : 'error');
  }

  return {
    outcome,
    clearOutcome: () => setOutcome(null),
    showAnswer: (answer) => showOutcome({ answer }),
    showError: (error) =>
      showOutcome(
        CARD_REFUSAL_CODES.includes(error.code)
          ? { answer: createRefusedAnswer(error) }
          : { error },
      ),
  };
}

/**
 * Checks in card after card at `point`, with the `checkIn` params in `choices`. `outcome` holds
 * the latest card's `answer`, or the `error` of a touch that decided nothing.
 */
export function useCardReader(point, { biometricProof, choices, isEnabled, isMuted }) {
  const { nfc } = useAdapters();
  const { submit, isSubmitting } = useAuthorizedRequest('checkIn');
  const { createCardProof, createServerProof } = biometricProof;
  const modalityLookup = useCallableMutation('listPrintedCodeModalities', {
    meta: { isReadOnly: true },
  });
  const { outcome, clearOutcome, showAnswer, showError } = useOutcome(isMuted);
  const { id: pointId, requiresMatch } = point;

  async function checkIn(createProof) {
    // The point's own queries follow its check-ins. All of them at each card would delay the next.
    const answer = await submit(
      { pointId, ...choices },
      { createProof, keepsQueries: true, isNewRequest: true },
    );
    if (answer.state !== 'cancelled') showAnswer(answer);
  }

  async function checkInByTap(relay) {
    if (isSubmitting) return;
    clearOutcome();
    const scope = createReaderScope(pointId);
    const reading = await relayTap(relay, scope, { readsTemplates: requiresMatch });
    // Without a template the tap goes alone, so that the server refuses it and logs why.
    const canMatch = reading.templates.length > 0;
    // While it scans, iOS would cover the camera with its own sheet.
    if (canMatch) nfc.cancel();
    await checkIn(canMatch ? createCardProof({ scope, reading }) : createTapProof(reading));
  }

  async function checkInByCode(payload) {
    clearOutcome();
    const modalities = await modalityLookup.mutateAsync({ pointId, payload });
    await checkIn(createServerProof({ modalities, cardCode: payload }));
  }

  return {
    ...useCardSequence({ isEnabled, exchange: checkInByTap, onError: showError }),
    outcome,
    clearOutcome,
    checkInByCode: (payload) => checkInByCode(payload).catch(showError),
  };
}
