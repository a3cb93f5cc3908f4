import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);
const merchant = await backend.createMerchant();

const INITIAL_BALANCE = 100_000;
const BALANCE_AFTER_ONE_PAYMENT = 79_998;

async function createPayRequest(balance = INITIAL_BALANCE) {
  const payer = await backend.createUser({ balance });
  const envelope = payer.createEnvelope('pay', {
    walletId: payer.walletId,
    target: merchant.target,
    amount: 20_000,
    total: 20_002,
  });
  return {
    payer,
    envelope,
    id: { clientRequestId: envelope.clientRequestId },
    sendWithPin: (pin) => payer.call('pay', { ...envelope, authProof: { method: 'pin', pin } }),
  };
}

async function assertPaidOnce(payer) {
  assert.equal((await backend.listTransactions(payer.uid)).length, 1);
  assert.equal(await backend.getBalance(payer.walletId), BALANCE_AFTER_ONE_PAYMENT);
}

test('20 concurrent copies of a request make one transaction and get one answer', async () => {
  const { payer, envelope } = await createPayRequest();
  const answers = await Promise.all(Array.from({ length: 20 }, () => payer.call('pay', envelope)));
  assert.equal(answers[0].state, 'succeeded');
  for (const answer of answers) assert.deepEqual(answer, answers[0]);
  await assertPaidOnce(payer);
});

test('concurrent copies of a request with the right PIN do not lock it', async () => {
  const { payer, sendWithPin } = await createPayRequest();
  const answers = await Promise.all(Array.from({ length: 6 }, () => sendWithPin(payer.pin)));
  assert.deepEqual(new Set(answers.map(({ state }) => state)), new Set(['succeeded']));
  await assertPaidOnce(payer);
});

test('after a lost response, the status and a late cancellation both give the result', async () => {
  const { payer, envelope, id } = await createPayRequest();
  const expectedAnswer = await payer.call('pay', envelope);
  assert.deepEqual(await payer.call('getRequestStatus', id), expectedAnswer);
  assert.deepEqual(await payer.call('cancelRequest', id), expectedAnswer);
  assert.deepEqual(await merchant.call('getRequestStatus', id), { state: 'unknown' });
  await assertPaidOnce(payer);
});

test('a copy that arrives after the cancellation does not pay', async () => {
  const { payer, envelope, id } = await createPayRequest();
  assert.deepEqual(await payer.call('getRequestStatus', id), { state: 'unknown' });
  assert.deepEqual(await payer.call('cancelRequest', id), { state: 'cancelled' });
  assert.deepEqual(await payer.call('pay', envelope), { state: 'cancelled' });
  assert.equal(await backend.getBalance(payer.walletId), INITIAL_BALANCE);
});

test('a refusal is repeated even after its cause is gone', async () => {
  const { payer, envelope } = await createPayRequest(1_000);
  await assertRefused(payer.call('pay', envelope), 'insufficientBalance');
  await backend.fundWallet(payer.walletId, INITIAL_BALANCE);
  await assertRefused(payer.call('pay', envelope), 'insufficientBalance');
});

test('rejects a duplicate clientRequestId with a different amount', async () => {
  const { payer, envelope, id } = await createPayRequest();
  await payer.call('pay', envelope);
  await assertRefused(
    payer.sendRequest('pay', { ...envelope.params, amount: 10_000, total: 10_001 }, id),
    'requestIdReused',
  );
  await assertPaidOnce(payer);
});

test('rejects a signature made for other params, another id or action, or by another device', async () => {
  const { payer } = await createPayRequest();
  const { params } = payer.createEnvelope('pay', {
    walletId: payer.walletId,
    target: merchant.target,
    amount: 20_000,
    total: 20_002,
  });
  for (const signOther of [
    (id) => payer.createEnvelope('pay', { ...params, amount: 10_000, total: 10_001 }, id),
    () => payer.createEnvelope('pay', params),
    (id) => payer.createEnvelope('withdraw', params, id),
    (id) => merchant.createEnvelope('pay', params, id),
  ]) {
    const { clientRequestId } = payer.createEnvelope('pay', params);
    const { authProof } = signOther({ clientRequestId });
    await assertRefused(payer.call('pay', { clientRequestId, params, authProof }), 'invalidProof');
  }
  assert.equal(await backend.getBalance(payer.walletId), INITIAL_BALANCE);
});

test('a failed proof leaves the request open for the next attempt', async () => {
  const { payer, sendWithPin } = await createPayRequest();
  assert.deepEqual(await sendWithPin('000001'), {
    state: 'open',
    refusal: { code: 'wrongPin', remainingAttemptCount: 2 },
  });
  assert.equal((await sendWithPin(payer.pin)).result.transaction.authMethod, 'pin');
});

test('three failed proofs cancel the action', async () => {
  const { payer, envelope, sendWithPin } = await createPayRequest();
  await sendWithPin('000001');
  await sendWithPin('000002');
  await assertRefused(sendWithPin('000003'), 'tooManyAttempts');
  await assertRefused(payer.call('pay', envelope), 'tooManyAttempts');
  assert.equal(await backend.getBalance(payer.walletId), INITIAL_BALANCE);
});

test('a repeat of a decided request counts no attempt', async () => {
  const { payer, envelope, sendWithPin } = await createPayRequest();
  await payer.call('pay', envelope);
  for (const pin of ['000001', '000002', '000003'])
    assert.equal((await sendWithPin(pin)).state, 'succeeded');
  const authProof = { method: 'pin', pin: payer.pin };
  assert.equal((await payer.sendRequest('pay', envelope.params, { authProof })).state, 'succeeded');
});
