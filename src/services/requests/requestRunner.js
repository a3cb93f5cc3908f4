import { isRefusal } from '../serviceError.js';
import { closeRequest, createRefusedAnswer, deliverRequest, isDecided } from './requestDelivery.js';

/** The state of one id, which lasts through failed proofs and dismissed prompts until `isClosed`. */
export function createRequest(clientRequestId) {
  return { clientRequestId, failedAttemptCount: 0, earlierAnswers: new Set(), isClosed: false };
}

/** Asks for proofs and sends them. Resolves to the decided answer, or to null if the user leaves. */
async function exchangeProofs(request, options) {
  const { action, params, createProof, journal, onSending } = options;
  const { clientRequestId, earlierAnswers } = request;
  let refusal;
  for (;;) {
    const authProof = await createProof({ action, clientRequestId, params, refusal });
    if (!authProof) return null;
    onSending();
    await journal.addEntry({ clientRequestId, action });
    const envelope = { clientRequestId, params, authProof };
    const answer = await deliverRequest({ ...options, envelope, earlierAnswers });
    if (isDecided(answer)) return answer;
    earlierAnswers.add(JSON.stringify(answer));
    refusal = answer.refusal;
  }
}

/**
 * Takes `request` to an answer whose state is `succeeded`, `pending`, `refused` or `cancelled`.
 * After the last two, no copy of the request can take effect. If it rejects while one still could,
 * the id stays in `journal` for `recoverRequests`.
 */
export async function runRequest(request, options) {
  const { callFunction, journal, onChecking } = options;
  let hasUnansweredCopies = false;
  const reportChecking = (cancel) => {
    hasUnansweredCopies = true;
    onChecking(cancel);
  };

  let answer = null;
  let proofError = null;
  try {
    answer = await exchangeProofs(request, { ...options, onChecking: reportChecking });
  } catch (error) {
    if (isRefusal(error)) answer = createRefusedAnswer(error);
    else proofError = error;
  }

  request.isClosed = answer !== null || hasUnansweredCopies;
  // The server records no guard's refusal, so one says nothing about a copy still on its way.
  if (hasUnansweredCopies && (answer === null || answer.state === 'refused')) {
    onChecking(null);
    const finalAnswer = await closeRequest(callFunction, request.clientRequestId);
    if (finalAnswer.state !== 'cancelled') answer = finalAnswer;
  }
  await journal.removeEntry(request.clientRequestId);
  if (proofError && !answer) throw proofError;
  return answer ?? { state: 'cancelled' };
}

/** Settles the requests that an earlier run of the app left, and returns `[{ action, answer }]`. */
export async function recoverRequests({ callFunction, journal }) {
  const entries = await journal.listEntries();
  const outcomes = await Promise.all(
    entries.map(async ({ clientRequestId, action }) => {
      const status = await callFunction('getRequestStatus', { clientRequestId });
      const answer = isDecided(status)
        ? status
        : await callFunction('cancelRequest', { clientRequestId });
      return { action, answer };
    }),
  );
  await Promise.all(entries.map(({ clientRequestId }) => journal.removeEntry(clientRequestId)));
  return outcomes;
}
