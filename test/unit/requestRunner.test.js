import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { CHECKING_DELAY_MS } from '../../src/services/requests/requestDelivery.js';
import {
  createRequest,
  recoverRequests,
  runRequest,
} from '../../src/services/requests/requestRunner.js';
import { ServiceError } from '../../src/services/serviceError.js';

const SUCCEEDED = { state: 'succeeded', result: {} };
const UNKNOWN = { state: 'unknown' };
const CANCELLED = { state: 'cancelled' };
const WRONG_PIN = { state: 'open', refusal: { code: 'wrongPin', remainingAttemptCount: 2 } };
const NO_CONNECTION = new ServiceError('noConnection');
const NO_RESPONSE = new Promise(() => {});
const TICK_MS = 500;

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

/** Each function gives its `responses` in order, and then repeats the last. */
function createFakeServer(responsesByName) {
  const calls = [];
  const entries = new Map();
  return {
    listInputs: (name) => calls.filter((call) => call.name === name).map(({ input }) => input),
    entries,
    async callFunction(name, input) {
      calls.push({ name, input, isJournalled: entries.has(input.clientRequestId) });
      const responses = responsesByName[name];
      const response = responses.length > 1 ? responses.shift() : responses[0];
      if (response instanceof Error) throw response;
      return response;
    },
    calls,
    journal: {
      addEntry: async (entry) => entries.set(entry.clientRequestId, entry),
      removeEntry: async (clientRequestId) => entries.delete(clientRequestId),
      listEntries: async () => [...entries.values()],
    },
  };
}

/** Runs a request on the mocked clock. The user gives `proofCount` proofs and then leaves. */
async function runPayment(responsesByName, { proofCount = 1, onChecking } = {}) {
  const server = createFakeServer(responsesByName);
  const request = createRequest('request-1');
  const proofs = Array.from({ length: proofCount }, (_, index) => ({ method: 'pin', index }));
  const outcome = {};
  let elapsedMs = 0;
  runRequest(request, {
    ...server,
    action: 'pay',
    params: { amount: 1_000 },
    createProof: async () => proofs.shift() ?? null,
    onSending() {},
    onChecking(cancel) {
      outcome.checkingAfterMs ??= elapsedMs;
      onChecking?.(cancel);
    },
  }).then(
    (answer) => (outcome.answer = answer),
    (error) => (outcome.error = error),
  );

  await setImmediate();
  while (!outcome.answer && !outcome.error && elapsedMs < 10 * CHECKING_DELAY_MS) {
    elapsedMs += TICK_MS;
    mock.timers.tick(TICK_MS);
    await setImmediate();
  }
  return { ...outcome, request, server };
}

test('journals the id before the only call, and removes it after the answer', async () => {
  const { answer, server, request, checkingAfterMs } = await runPayment({ pay: [SUCCEEDED] });
  assert.deepEqual(answer, SUCCEEDED);
  assert.deepEqual(
    server.calls.map(({ isJournalled }) => isJournalled),
    [true],
  );
  assert.equal(server.entries.size, 0);
  assert.equal(checkingAfterMs, undefined);
  assert.ok(request.isClosed);
});

test('starts checking after 10 seconds, and resends the same envelope', async () => {
  const { answer, server, checkingAfterMs } = await runPayment({
    pay: [NO_RESPONSE, SUCCEEDED],
    getRequestStatus: [UNKNOWN],
  });
  const [firstCopy, ...otherCopies] = server.listInputs('pay');
  assert.equal(checkingAfterMs, CHECKING_DELAY_MS);
  assert.deepEqual(otherCopies, [firstCopy]);
  assert.deepEqual(answer, SUCCEEDED);
});

for (const code of ['noConnection', 'unexpected']) {
  test(`never turns ${code} into a failure`, async () => {
    const errors = [new ServiceError(code)];
    const { answer, error, server } = await runPayment({ pay: errors, getRequestStatus: errors });
    assert.deepEqual([answer, error], [undefined, undefined]);
    assert.equal(server.entries.size, 1);
  });
}

test("a guard's refusal of a second copy does not hide that the first one paid", async () => {
  const { answer } = await runPayment({
    pay: [NO_RESPONSE, new ServiceError('rateLimited')],
    getRequestStatus: [UNKNOWN],
    cancelRequest: [NO_CONNECTION, SUCCEEDED],
  });
  assert.deepEqual(answer, SUCCEEDED);
});

test('does not resend a wrong PIN whose answer was lost, and closes the id when the user leaves', async () => {
  const { answer, server, request } = await runPayment({
    pay: [NO_CONNECTION],
    getRequestStatus: [WRONG_PIN],
    cancelRequest: [CANCELLED],
  });
  assert.equal(server.listInputs('pay').length, 1);
  assert.equal(server.listInputs('cancelRequest').length, 1);
  assert.deepEqual(answer, CANCELLED);
  assert.ok(request.isClosed);
});

test("does not take an earlier proof's failure for that of the current proof", async () => {
  const { answer, server } = await runPayment(
    { pay: [WRONG_PIN, NO_CONNECTION, SUCCEEDED], getRequestStatus: [WRONG_PIN] },
    { proofCount: 2 },
  );
  assert.deepEqual(
    server.listInputs('pay').map(({ authProof }) => authProof.index),
    [0, 1, 1],
  );
  assert.deepEqual(answer, SUCCEEDED);
});

test('a cancellation that comes too late reports the payment', async () => {
  const { answer } = await runPayment(
    { pay: [NO_CONNECTION], cancelRequest: [SUCCEEDED] },
    { onChecking: (cancel) => cancel() },
  );
  assert.deepEqual(answer, SUCCEEDED);
});

test('keeps checking while the token is rejected, and reports the payment', async () => {
  const createResponses = () => [new ServiceError('unauthenticated'), SUCCEEDED];
  const { answer } = await runPayment({
    pay: [NO_CONNECTION],
    getRequestStatus: createResponses(),
    cancelRequest: createResponses(),
  });
  assert.deepEqual(answer, SUCCEEDED);
});

test('keeps the id for the next sign-in if the device is revoked while checking', async () => {
  const errors = [new ServiceError('deviceNotRegistered')];
  const { error, server } = await runPayment({
    pay: [NO_CONNECTION],
    getRequestStatus: errors,
    cancelRequest: errors,
  });
  assert.equal(error.code, 'deviceNotRegistered');
  assert.equal(server.entries.size, 1);
});

test('recovery keeps an entry until the server has closed its id', async () => {
  const server = createFakeServer({
    getRequestStatus: [UNKNOWN],
    cancelRequest: [NO_CONNECTION, CANCELLED],
  });
  await server.journal.addEntry({ clientRequestId: 'request-1', action: 'pay' });
  await assert.rejects(recoverRequests(server), NO_CONNECTION);
  assert.deepEqual(await recoverRequests(server), [{ action: 'pay', answer: CANCELLED }]);
  assert.deepEqual(await recoverRequests(server), []);
});
