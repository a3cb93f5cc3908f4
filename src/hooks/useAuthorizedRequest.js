import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useContext, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { SetRequestPromptContext } from '../context/RequestPromptContext.js';
import { callFunction } from '../services/functionsService.js';
import { createRequestJournal } from '../services/requests/requestJournal.js';
import { createRequest, runRequest } from '../services/requests/requestRunner.js';
import { ServiceError } from '../services/serviceError.js';
import { runAfterPaint } from '../utils/runAfterPaint.js';
import { usePhoneProof } from './usePhoneProof.js';
import { hasRecoveredRequests } from './useRequestRecovery.js';
import { useSession } from './useSession.js';
import { useToast } from './useToast.js';

const CANCELLED_ANSWER = { state: 'cancelled' };

function requireConnection() {
  if (!onlineManager.isOnline()) throw new ServiceError('noConnection');
}

/**
 * Sends the request `action`, a `defineRequest` callable, so that it takes effect at most once.
 *
 * `submit(params, options)` never rejects. It resolves to `{ state, result, refusal }`, where
 * `state` is `succeeded`, `pending`, `refused`, or `cancelled` if nothing happened and the user
 * needs no further message. The options:
 *
 * - `summary`: the text of the biometric prompt and the PIN sheet.
 * - `requiresPin`: skips the biometric prompt.
 * - `keepsQueries`: the answer invalidates no query.
 * - `isNewRequest`: the failed proofs of an earlier, dismissed `submit` do not count against this one.
 * - `createProof({ action, clientRequestId, params, refusal })` replaces the prompt and the sheet.
 *   It resolves to an `authProof`, or to null to cancel, and runs again with the `refusal` of a
 *   failed proof.
 */
export function useAuthorizedRequest(action) {
  const { user } = useSession();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const connectPhoneProof = usePhoneProof();
  const setPrompt = useContext(SetRequestPromptContext);
  const [firstRequest] = useState(() => createRequest(randomUUID()));
  const requestRef = useRef(firstRequest);
  const isSubmittingRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function sendRequest(request, params, options) {
    requireConnection();
    if (!hasRecoveredRequests(queryClient)) throw new ServiceError('earlierRequestUnsettled');
    const createProof = options.createProof ?? connectPhoneProof(request, options);
    return runRequest(request, {
      action,
      params,
      callFunction,
      journal: createRequestJournal(user.id),
      async createProof(proofRequest) {
        if (options.createProof) setPrompt(null);
        const authProof = await createProof(proofRequest);
        if (authProof) requireConnection();
        return authProof;
      },
      onSending: () => setPrompt((prompt) => ({ ...prompt, isSending: true })),
      onChecking: (cancel) => setPrompt({ type: 'checking', isSending: true, cancel }),
    });
  }

  async function submit(params, options = {}) {
    // State would let two taps of one frame through.
    if (isSubmittingRef.current) return CANCELLED_ANSWER;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    Keyboard.dismiss();
    if (options.isNewRequest) requestRef.current = createRequest(randomUUID());
    try {
      const answer = await sendRequest(requestRef.current, params, options);
      if (answer.state !== 'cancelled' && !options.keepsQueries) {
        runAfterPaint(() => queryClient.invalidateQueries());
      }
      return answer;
    } catch (error) {
      showError(error);
      return CANCELLED_ANSWER;
    } finally {
      if (requestRef.current.isClosed) requestRef.current = createRequest(randomUUID());
      isSubmittingRef.current = false;
      setIsSubmitting(false);
      setPrompt(null);
    }
  }

  return { submit, isSubmitting };
}
