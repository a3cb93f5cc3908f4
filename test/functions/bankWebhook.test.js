import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@tich/domain/time';
import {
  WEBHOOK_SCOPE,
  createSignatureHeaders,
} from '../../backend/gateways/bank/bankSignature.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const backend = await startBankingBackend();
const { bank, context } = backend;

async function postEvent(
  event,
  { secret = context.secrets.bankWebhookSecret, ageMs = 0, signedEvent = event, headers } = {},
) {
  const message = { scope: WEBHOOK_SCOPE, body: JSON.stringify(signedEvent) };
  const response = await fetch(backend.webhookUrl, {
    method: 'POST',
    body: JSON.stringify(event),
    headers: {
      'content-type': 'application/json',
      ...(headers ?? createSignatureHeaders(secret, message, Date.now() - ageMs)),
    },
  });
  await response.text();
  return response.status;
}

/** Returns the event of a credit that the bank has booked and has not announced. */
async function createUnsentCredit() {
  const { walletId } = await backend.createUser();
  bank.setBehavior({ accountNumber: walletId, webhook: 'lost' });
  const data = await bank.sendIncomingTransfer({ accountNumber: walletId, amount: 50_000 });
  return { walletId, event: { type: 'credit.updated', data } };
}

const changeData = (event, changes) => ({ ...event, data: { ...event.data, ...changes } });

test('applies an event only with a current signature over its body', async () => {
  const { walletId, event } = await createUnsentCredit();
  const statuses = await Promise.all([
    postEvent(event, { headers: {} }),
    postEvent(event, { headers: { 'x-timestamp': String(Date.now()), 'x-signature': 'abc' } }),
    postEvent(event, { secret: context.secrets.bankApiSecret }),
    postEvent(event, { ageMs: 6 * MINUTE_MS }),
    postEvent(event, { ageMs: -6 * MINUTE_MS }),
    postEvent(changeData(event, { amount: 5_000_000 }), { signedEvent: event }),
  ]);
  assert.deepEqual(statuses, Array(6).fill(401));
  assert.equal(await backend.getBalance(walletId), 0);

  assert.equal(await postEvent(event, { ageMs: 4 * MINUTE_MS }), 204);
  assert.equal(await backend.getBalance(walletId), 50_000);
});

test('credits concurrent copies of an event once', async () => {
  const { walletId, event } = await createUnsentCredit();
  const statuses = await Promise.all(
    ['V1', 'V1', 'V2'].map((eventId) => postEvent({ ...event, eventId })),
  );
  assert.deepEqual(statuses, [204, 204, 204]);
  assert.equal(await backend.getBalance(walletId), 50_000);
});

test('credits a transfer whose sender has no name and whose note is too long', async () => {
  const { walletId, event } = await createUnsentCredit();
  const changes = { sender: { ...event.data.sender, name: null }, note: 'x'.repeat(500) };
  assert.equal(await postEvent(changeData(event, changes)), 204);
  const { transactionId } = await backend.store.get(`bankCredits/${event.data.creditId}`);
  const { counterparty, note } = await backend.store.get(`transactions/${transactionId}`);
  assert.deepEqual([counterparty, note.length], ['Vietcombank', 210]);
  assert.equal(await backend.getBalance(walletId), 50_000);
});

test('refuses a signed event that breaks the contract', async () => {
  const { walletId, event } = await createUnsentCredit();
  for (const changes of [
    { amount: -1 },
    { amount: 0.5 },
    { amount: '50000' },
    { creditId: 'a/b' },
    { status: 'reversed' },
  ]) {
    assert.equal(await postEvent(changeData(event, changes)), 422, JSON.stringify(changes));
  }
  assert.equal(await postEvent(changeData(event, { note: 'x'.repeat(20_000) })), 413);
  assert.equal((await fetch(backend.webhookUrl, { method: 'HEAD' })).status, 405);
  assert.equal(await backend.getBalance(walletId), 0);
});

test("ignores a transfer's event with an unknown reference, another amount or a second outcome", async () => {
  const user = await backend.createUser();
  const { bankAccountId } = await linkBankAccount(bank, user);
  const { result } = await user.sendRequest('deposit', {
    walletId: user.walletId,
    bankAccountId,
    amount: 50_000,
  });
  const { reference, id } = result.transaction;
  const event = {
    type: 'transfer.updated',
    data: { reference, amount: 50_000, status: 'succeeded', bookedAt: backend.clock.now() },
  };

  assert.equal(await postEvent(changeData(event, { reference: 'UNKNOWN' })), 422);
  assert.equal(await postEvent(changeData(event, { amount: 60_000 })), 422);
  assert.equal(await backend.getBalance(user.walletId), 0);

  await bank.runPendingTasks();
  assert.equal(await postEvent(changeData(event, { status: 'failed' })), 204);
  assert.equal((await backend.store.get(`transactions/${id}`)).status, 'succeeded');
});
