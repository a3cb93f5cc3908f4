import { InjectedFault } from './faultInjector.js';

const FAULT_PROBABILITY = 0.2;
const PIN_PROBABILITY = 0.03;
const UNDECIDED_STATES = ['unknown', 'open'];

/** Resolves to the call's value, to `{ refusal }`, or to null if the caller learns nothing. */
async function attemptCall(call) {
  try {
    return (await call()) ?? {};
  } catch (error) {
    if (error.details?.code) return { refusal: error.details };
    if (error instanceof InjectedFault || error.code === 'unavailable') return null;
    throw error;
  }
}

export async function callUntilAnswered(call) {
  return (await attemptCall(call)) ?? callUntilAnswered(call);
}

// Each returns the responses that reach the app. `sendLate` sends a copy after the app has moved on.
const DELIVERY_BY_FAULT = {
  requestDropped: () => [],
  requestDelayed({ sendLate }) {
    sendLate();
    return [];
  },
  requestRepeated: async ({ send }) => [await send(), await send()],
  requestRepeatedConcurrently: ({ send }) => Promise.all([send(), send()]),
  responseDropped: ({ send }) => send().then(() => []),
  // The app gives up while the request is still being handled.
  responseDelayed: ({ send, cancel }) => Promise.all([send(), cancel()]),
};

/**
 * Sends one request as the app does, over a network that drops, delays and repeats. Without an
 * answer, it resends, or it restarts and cancels. Returns the request with all its `answers`.
 */
export async function sendRequest({ chooser, faults }, { account, action, params, authProof }) {
  const pinProof = chooser.chooseBoolean(PIN_PROBABILITY) && { method: 'pin', pin: account.pin };
  const envelope = account.createEnvelope(action, params, { authProof: authProof ?? pinProof });
  const { clientRequestId } = envelope;
  const answers = [];
  let lateCopyCount = 0;
  const network = {
    send: () => attemptCall(() => account.call(action, envelope)),
    cancel: () => attemptCall(() => account.call('cancelRequest', { clientRequestId })),
    sendLate() {
      lateCopyCount += 1;
    },
  };
  const keepAnswers = (responses) =>
    answers.push(
      ...responses.filter((answer) => answer?.state && !UNDECIDED_STATES.includes(answer.state)),
    );

  async function deliverRequest() {
    if (!chooser.chooseBoolean(FAULT_PROBABILITY)) return [await network.send()];
    const fault = chooser.chooseItem(Object.keys(DELIVERY_BY_FAULT));
    faults.countFault(fault);
    return DELIVERY_BY_FAULT[fault](network);
  }

  while (answers.length === 0) {
    keepAnswers(await deliverRequest());
    if (answers.length === 0 && chooser.chooseBoolean(0.3)) keepAnswers([await network.cancel()]);
  }
  for (let index = 0; index < lateCopyCount; index += 1) keepAnswers([await network.send()]);
  return { account, action, clientRequestId, answers };
}
