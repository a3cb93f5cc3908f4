import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { approveCardPayment } from '../../dev/actions/merchantActions.js';
import { createShop } from '../support/merchantFixtures.js';
import { startTestBackend } from '../support/startTestBackend.js';
import { createCardHolder } from '../support/tillFixtures.js';

const backend = await startTestBackend();
after(backend.stop);

test('the dev panel approves a card payment as whichever test login holds the card', async () => {
  const { merchant, payer, createOrder } = await createShop(backend);
  const friend = await createCardHolder(backend);
  const seededBackend = { ...backend, neighbourhood: { accounts: { payer, friend } } };
  await assert.rejects(approveCardPayment(seededBackend), /No test login has a request/);

  const { id: orderId } = await createOrder();
  await merchant.call('startCardPayment', { orderId, payload: friend.printedQr });
  await approveCardPayment(seededBackend);
  assert.equal((await backend.store.get(`orders/${orderId}`)).status, 'paid');
});
