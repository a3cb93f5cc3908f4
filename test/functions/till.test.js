import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createTillScope } from '@tich/domain/card/tapScopes';
import { cardApprovalsQuery } from '@tich/domain/queries/merchant';
import { MINUTE_MS, SECOND_MS } from '@tich/domain/time';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { createShop } from '../support/merchantFixtures.js';
import { startCardBackend } from '../support/startCardBackend.js';
import { approveMerchant, createCardHolder } from '../support/tillFixtures.js';

const TOTAL = 30_003;
const MODALITY = 'fingerprint';

const backend = await startCardBackend();
const biometrics = createBiometricClient(backend, { firstCaptureSeed: 1 });
after(() => assertLedgerBalanced(backend).finally(backend.stop));

const getOrder = ({ id }) => backend.store.get(`orders/${id}`);

async function startTill(holderOptions) {
  const shop = await createShop(backend);
  const holder = await createCardHolder(backend, holderOptions);
  const { merchant } = shop;

  async function createChargeEnvelope({ id: orderId }, { person, account = merchant } = {}) {
    const scope = createTillScope(orderId);
    const authProof = await biometrics.createCardProof(account, holder.card, scope, {
      modality: MODALITY,
      person,
    });
    return account.createEnvelope('chargeCard', { orderId, total: TOTAL }, { authProof });
  }

  return {
    ...shop,
    holder,
    createChargeEnvelope,
    chargeCard: async (order, options) =>
      merchant.call('chargeCard', await createChargeEnvelope(order, options)),
    async touchCard({ id: orderId }) {
      const { tap } = await backend.readTap(merchant, holder.card, createTillScope(orderId));
      return merchant.call('startCardPayment', { orderId, tap });
    },
    async scanCard({ id: orderId }) {
      await merchant.call('startCardPayment', { orderId, payload: holder.printedQr });
      return (await getOrder({ id: orderId })).paymentRequest.id;
    },
    approveRequest: (paymentRequestId, account = holder) =>
      account.sendRequest('approvePaymentRequest', { paymentRequestId, total: TOTAL }),
  };
}

describe('a tap and a match', () => {
  test('need a new approval once the holder, and nobody else, has revoked the last one', async () => {
    const till = await startTill({ modality: MODALITY });
    const { holder, merchant } = till;
    await approveMerchant(till, holder);
    const values = { holderId: holder.uid, cardId: holder.card.uid, walletId: holder.cardWalletId };
    const [{ id: approvalId, point }] = await backend.store.query(cardApprovalsQuery, values, {
      limit: 1,
    });
    assert.equal(point.name, merchant.point.name);

    const order = await till.createOrder();
    await merchant.call('revokeMerchantApproval', { approvalId });
    assert.deepEqual(await till.touchCard(order), { nextStep: 'match' });
    await holder.call('revokeMerchantApproval', { approvalId });
    await assertRefused(till.chargeCard(order), 'approvalRequired');
    assert.deepEqual(await till.touchCard(order), { nextStep: 'approval' });
  });

  test("need the holder's approval once per merchant, and show the merchant no balance", async () => {
    const till = await startTill({ modality: MODALITY });
    const firstOrder = await till.createOrder();
    await assertRefused(till.chargeCard(firstOrder), 'approvalRequired');
    assert.deepEqual(await till.touchCard(firstOrder), { nextStep: 'approval' });
    const { paymentRequest } = await getOrder(firstOrder);
    assert.equal(paymentRequest.reason, 'firstPayment');
    await till.approveRequest(paymentRequest.id);

    const secondOrder = await till.createOrder();
    assert.deepEqual(await till.touchCard(secondOrder), { nextStep: 'match' });
    assert.deepEqual(await till.chargeCard(secondOrder), { state: 'succeeded', result: {} });
    assert.equal(await backend.getBalance(till.holder.cardWalletId), 500_000 - 2 * TOTAL);
    assert.equal(await backend.getBalance(till.merchant.walletId), 2 * 29_994);

    const { merchant: account, createOrder } = await createShop(backend);
    const chargeAsRival = async (order) =>
      account.call('chargeCard', await till.createChargeEnvelope(order, { account }));
    await assertRefused(chargeAsRival(await createOrder()), 'approvalRequired');
    await assertRefused(chargeAsRival(await till.createOrder()), 'permissionDenied');
  });

  test("refuse another person, another order's tap and a tap past 30 seconds", async () => {
    const till = await startTill({ modality: MODALITY });
    await approveMerchant(till, till.holder);
    const order = await till.createOrder();
    await assertRefused(till.chargeCard(order, { person: 'other' }), 'biometricMismatch');

    const envelope = await till.createChargeEnvelope(await till.createOrder());
    const params = { orderId: order.id, total: TOTAL };
    await assertRefused(till.merchant.call('chargeCard', { ...envelope, params }), 'tapExpired');
    backend.clock.advance(31 * SECOND_MS);
    await assertRefused(till.merchant.call('chargeCard', envelope), 'tapExpired');
    assert.equal(await backend.getBalance(till.holder.cardWalletId), 500_000 - 10_001);
  });

  test("cannot exceed the card's daily limit concurrently", async () => {
    const till = await startTill({ modality: MODALITY });
    await approveMerchant(till, till.holder);
    const limits = { perPayment: 40_000, perDay: 75_000 };
    await till.holder.sendRequest('setCardLimits', { cardId: till.holder.card.uid, limits });
    const envelopes = [];
    while (envelopes.length < 3)
      envelopes.push(await till.createChargeEnvelope(await till.createOrder()));

    const answers = await Promise.all(
      envelopes.map((envelope) => till.merchant.call('chargeCard', envelope)),
    );
    assert.deepEqual(
      answers.flatMap(({ refusal }) => refusal ?? []),
      [{ code: 'cardDailyLimitExceeded' }],
    );
    assert.equal(await backend.getBalance(till.holder.cardWalletId), 500_000 - 10_001 - 2 * TOTAL);
  });
});

describe('a payment request', () => {
  test('is raised by every tap of a card without a template', async () => {
    const till = await startTill();
    await approveMerchant(till, till.holder);
    const order = await till.createOrder();
    assert.deepEqual(await till.touchCard(order), { nextStep: 'approval' });
    assert.equal((await getOrder(order)).paymentRequest.reason, 'noTemplate');
  });

  test('moves money only when its holder approves, and only once', async () => {
    const till = await startTill();
    const order = await till.createOrder();
    const paymentRequestId = await till.scanCard(order);
    await assertRefused(
      till.approveRequest(paymentRequestId, till.merchant),
      'paymentRequestClosed',
    );
    await till.payer.call('declinePaymentRequest', { paymentRequestId });
    assert.equal(await backend.getBalance(till.holder.cardWalletId), 500_000);

    assert.equal((await till.approveRequest(paymentRequestId)).result.balance, 500_000 - TOTAL);
    assert.equal((await getOrder(order)).status, 'paid');
    await assertRefused(till.approveRequest(paymentRequestId), 'paymentRequestClosed');
  });

  const closeRequestByEvent = {
    'a decline': (till, _order, paymentRequestId) =>
      till.holder.call('declinePaymentRequest', { paymentRequestId }),
    'a newer request': (till, order) => till.scanCard(order),
    "the order's cancellation": (till, order) =>
      till.merchant.call('cancelOrder', { orderId: order.id }),
    'another payment of the order': (till, order) => till.payOrder(order),
    'three minutes': () => backend.clock.advance(3 * MINUTE_MS),
  };
  for (const [event, closeRequest] of Object.entries(closeRequestByEvent)) {
    test(`is closed after ${event}`, async () => {
      const till = await startTill();
      const order = await till.createOrder();
      const paymentRequestId = await till.scanCard(order);
      await closeRequest(till, order, paymentRequestId);
      await assertRefused(till.approveRequest(paymentRequestId), 'paymentRequestClosed');
    });
  }

  test('tells the merchant only "declined" when the approved payment is refused', async () => {
    const till = await startTill({ balance: 20_000 });
    const order = await till.createOrder();
    await assertRefused(till.approveRequest(await till.scanCard(order)), 'insufficientBalance');
    const paymentRequestId = await till.scanCard(order);
    await till.holder.call('blockCard', { cardId: till.holder.card.uid });
    await assertRefused(till.approveRequest(paymentRequestId), 'cardBlocked');

    const { status, paymentRequest } = await getOrder(order);
    assert.deepEqual([status, paymentRequest.status], ['open', 'declined']);
    await assertRefused(till.scanCard(order), 'cardBlocked');
  });

  test('cannot be raised for an identity-only card', async () => {
    const { merchant, createOrder } = await createShop(backend);
    const { card } = await backend.createPupil(await backend.createPoint());
    const { printedQr: payload } = await backend.getCardDocument(card);
    const { id: orderId } = await createOrder();
    await assertRefused(merchant.call('startCardPayment', { orderId, payload }), 'cardHasNoWallet');
  });
});
