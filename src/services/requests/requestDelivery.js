import { waitForDuration } from '../../utils/waitForDuration.js';
import { isRefusal, isSessionEndingError } from '../serviceError.js';

export const CHECKING_DELAY_MS = 10_000;
const POLL_INTERVAL_MS = 1_000;
const STATUS_TIMEOUT_MS = 5_000;

const DECIDED_STATES = ['succeeded', 'pending', 'refused', 'cancelled'];

export function isDecided(answer) {
  return DECIDED_STATES.includes(answer?.state);
}

export function createRefusedAnswer({ code, details }) {
  return { state: 'refused', refusal: { ...details, code } };
}

/**
 * Calls `getRequestStatus` or `cancelRequest`, and resolves to null if the state is still unknown.
 * It rejects only when the session ends, since the user could otherwise confirm a second time.
 */
async function askServer(callFunction, name, clientRequestId) {
  try {
    return await callFunction(name, { clientRequestId }, { timeoutMs: STATUS_TIMEOUT_MS });
  } catch (error) {
    if (isSessionEndingError(error)) throw error;
    return null;
  }
}

/** Resolves to the final answer of an id, after which no late copy of it can take effect. */
export async function closeRequest(callFunction, clientRequestId) {
  for (;;) {
    const answer = await askServer(callFunction, 'cancelRequest', clientRequestId);
    if (answer) return answer;
    await waitForDuration(POLL_INTERVAL_MS);
  }
}

/** Sends copies of one envelope. `firstAnswer` resolves when the server answers any of them. */
function createSender(callFunction, action, envelope) {
  let resolveFirstAnswer;
  const sender = {
    firstAnswer: new Promise((resolve) => (resolveFirstAnswer = resolve)),
    isWaiting: false,

    /** Resolves to the answer, or to nothing if the copy fails or takes CHECKING_DELAY_MS. */
    async sendCopy() {
      sender.isWaiting = true;
      const copy = callFunction(action, envelope).catch((error) =>
        isRefusal(error) ? createRefusedAnswer(error) : null,
      );
      copy.then((answer) => answer && resolveFirstAnswer(answer));
      const answer = await Promise.race([copy, waitForDuration(CHECKING_DELAY_MS)]);
      sender.isWaiting = false;
      return answer;
    },
  };
  return sender;
}

/**
 * Sends `envelope` and resolves to the server's answer, however long that takes. If the first copy
 * gets none, it calls `onChecking(cancel)`, polls the status and resends the same envelope.
 * `earlierAnswers` holds, as JSON, the `open` answers to this id's earlier proofs.
 */
export async function deliverRequest({
  callFunction,
  action,
  envelope,
  earlierAnswers,
  onChecking,
}) {
  const sender = createSender(callFunction, action, envelope);
  let answer = await sender.sendCopy();
  if (answer) return answer;

  let statusFunctionName = 'getRequestStatus';
  onChecking(() => {
    statusFunctionName = 'cancelRequest';
  });

  async function pollOnce() {
    const status = await askServer(callFunction, statusFunctionName, envelope.clientRequestId);
    // Resending a proof that has failed would count a second attempt.
    const isNewFailure = status?.state === 'open' && !earlierAnswers.has(JSON.stringify(status));
    if (isDecided(status) || isNewFailure) return status;
    const needsCopy = status && !answer && statusFunctionName !== 'cancelRequest';
    if (needsCopy && !sender.isWaiting) sender.sendCopy();
    return waitForDuration(POLL_INTERVAL_MS);
  }

  while (!answer) answer = await Promise.race([sender.firstAnswer, pollOnce()]);
  return answer;
}
