import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { MINUTE_MS } from '@tich/domain/time';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { COFFEE_LINES, createShop } from '../support/merchantFixtures.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(() => assertLedgerBalanced(backend).finally(backend.stop));

const getStoredStatus = async (order) => (await backend.store.get(`orders/${order.id}`)).status;

/** Returns a function that confirms, later, the payment whose confirm screen opens now. */
async function openConfirmation(payer, order) {
  const target = { type: 'code', payload: order.qrPayload };
  const params = await payer.createPayParams({ walletId: payer.walletId, target });
  return (changes) => payer.sendRequest('pay', { ...params, ...changes });
}

describe('createOrder', () => {
  test('computes the total and puts it in a dynamic VietQR code', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder({ lines: COFFEE_LINES, total: 1_000 });
    const { scheme, minorAmount } = parseQrPayload(order.qrPayload);
    assert.deepEqual([order.total, scheme, minorAmount], [30_000, 'vietqr', 30_000]);
  });

  test('numbers orders, and remembers each product at its latest price', async () => {
    const shop = await createShop(backend);
    await shop.createOrder({
      lines: [{ product: 'Trà đá', qty: 1, unitPrice: 5_000 }, ...COFFEE_LINES],
    });
    await shop.createOrder({ lines: [{ ...COFFEE_LINES[0], unitPrice: 18_000 }] });
    assert.equal((await shop.createOrder({ amount: 9_000 })).number, 3);
    const till = await backend.store.get(`paymentPoints/${shop.pointId}/private/till`);
    assert.deepEqual(till.recentProducts, [
      { product: 'Cà phê đen', unitPrice: 18_000 },
      { product: 'Trà đá', unitPrice: 5_000 },
    ]);
  });

  test('gives ten concurrent orders at one point the numbers 1 to 10', async () => {
    const shop = await createShop(backend);
    const expectedNumbers = Array.from({ length: 10 }, (_, index) => index + 1);
    const orders = await Promise.all(expectedNumbers.map(() => shop.createOrder()));
    assert.deepEqual(new Set(orders.map(({ number }) => number)), new Set(expectedNumbers));
  });

  test('accepts 100 lines of 80 characters, and refuses what is past a limit', async () => {
    const shop = await createShop(backend);
    const line = { product: 'ế'.repeat(80), qty: 1, unitPrice: 5_000_000 };
    assert.equal((await shop.createOrder({ lines: Array(100).fill(line) })).total, 500_000_000);

    const cases = [
      [{ lines: Array(101).fill({ ...line, unitPrice: 1_000 }) }, 'tooManyOrderLines', 'lines'],
      [{ lines: [] }, 'invalidInput', 'lines'],
      [{ lines: [line, { ...line, product: 'a'.repeat(81) }] }, 'invalidInput', 'lines.1.product'],
      [{ lines: [{ ...line, product: ' ' }] }, 'invalidInput', 'lines.0.product'],
      [{ lines: [{ ...line, qty: 1.5 }] }, 'invalidInput', 'lines.0.qty'],
      [{ lines: [line, { ...line, unitPrice: -1 }] }, 'invalidInput', 'lines.1.unitPrice'],
      [{ lines: [null] }, 'invalidInput', 'lines.0'],
      [{ lines: [{ ...line, unitPrice: 999 }] }, 'amountTooSmall', 'lines'],
      [{ lines: [{ ...line, qty: 101 }] }, 'amountTooLarge', 'lines'],
      [{ amount: 999 }, 'amountTooSmall', 'amount'],
      [{ lines: [line], amount: 1_000 }, 'invalidInput', ''],
      [{}, 'invalidInput', ''],
    ];
    for (const [fields, code, field] of cases) {
      await assert.rejects(shop.createOrder(fields), { details: { code, field } });
    }
  });
});

describe('paying an order', () => {
  test('shows the store and the lines, and credits the total less the fee', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder();
    const payee = await shop.payer.call('resolvePayee', {
      target: { type: 'code', payload: order.qrPayload },
    });
    assert.deepEqual(
      [payee.name, payee.lines, payee.fixedAmount],
      ['Cà phê Góc Phố', COFFEE_LINES, 30_000],
    );

    const { result } = await shop.payOrder(order);
    assert.deepEqual(result.transaction.lines, COFFEE_LINES);
    assert.equal(result.balance, 1_000_000 - 30_003);
    assert.equal(await backend.getBalance(shop.merchant.walletId), 29_994);
    assert.equal(await getStoredStatus(order), 'paid');
  });

  test('makes one payment of racing payers', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder();
    const payers = [shop.payer, await backend.createUser({ balance: 50_000 })];
    const confirmations = await Promise.all(payers.map((payer) => openConfirmation(payer, order)));
    const answers = await Promise.all(confirmations.map((confirmPayment) => confirmPayment()));
    assert.deepEqual(answers.map(({ state, refusal }) => refusal?.code ?? state).sort(), [
      'orderPaid',
      'succeeded',
    ]);
    assert.equal(await backend.getBalance(shop.merchant.walletId), 29_994);
  });

  test('stays open after a changed amount or an insufficient balance', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder();
    const confirmPayment = await openConfirmation(shop.payer, order);
    await assertRefused(confirmPayment({ amount: 1_000, total: 1_001 }), 'amountMismatch');
    await assertRefused(
      shop.payOrder(order, await backend.createUser({ balance: 30_000 })),
      'insufficientBalance',
    );
    assert.equal(await getStoredStatus(order), 'open');
  });

  test('is refused after 15 minutes, before the job has run', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder();
    backend.clock.advance(15 * MINUTE_MS - 1);
    const confirmPayment = await openConfirmation(shop.payer, order);
    backend.clock.advance(1);
    await assertRefused(confirmPayment(), 'orderExpired');
    assert.equal(await getStoredStatus(order), 'open');
  });

  test('is refused after a cancellation', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder();
    const confirmPayment = await openConfirmation(shop.payer, order);
    await shop.merchant.call('cancelOrder', { orderId: order.id });
    await assertRefused(confirmPayment(), 'orderCancelled');
    assert.equal(await backend.getBalance(shop.payer.walletId), 1_000_000);
  });

  test('prevents a later cancellation', async () => {
    const shop = await createShop(backend);
    const order = await shop.createOrder();
    await shop.payOrder(order);
    await assertRefused(shop.merchant.call('cancelOrder', { orderId: order.id }), 'orderPaid');
  });
});

test('expireOrders expires only the open orders that are overdue', async () => {
  const shop = await createShop(backend);
  const overdueOrder = await shop.createOrder();
  const paidOrder = await shop.createOrder();
  await shop.payOrder(paidOrder);
  backend.clock.advance(16 * MINUTE_MS);
  const newOrder = await shop.createOrder();
  await backend.runJob('expireOrders');
  assert.deepEqual(await Promise.all([overdueOrder, paidOrder, newOrder].map(getStoredStatus)), [
    'expired',
    'paid',
    'open',
  ]);
});

describe('payment points', () => {
  test('an archived point refuses its code and its orders until it is restored', async () => {
    const { merchant, payer, pointId, createOrder, payOrder } = await createShop(backend);
    const order = await createOrder();
    const payStaticCode = () =>
      payer.pay({ walletId: payer.walletId, target: merchant.target, amount: 5_000 });

    await merchant.call('setPaymentPointStatus', { pointId, status: 'archived' });
    await assertRefused(payStaticCode(), 'pointArchived');
    await assertRefused(payOrder(order), 'pointArchived');
    await assertRefused(createOrder(), 'pointArchived');
    assert.equal((await backend.store.get(`paymentPoints/${pointId}`)).isListed, false);

    await merchant.call('setPaymentPointStatus', { pointId, status: 'active' });
    assert.equal((await payStaticCode()).state, 'succeeded');
  });

  test("a merchant can neither read nor change another's point, orders or payments", async () => {
    const { pointId, createOrder, makeSale } = await createShop(backend);
    const { receiptId } = await makeSale();
    const { id: orderId } = await createOrder();
    const rival = await backend.createMerchant({ balance: 100_000 });
    const day = '2027-01-11';

    const calls = [
      () => rival.call('createOrder', { pointId, amount: 5_000 }),
      () => rival.call('cancelOrder', { orderId }),
      () => rival.call('setPaymentPointStatus', { pointId, status: 'archived' }),
      () => rival.call('getPaymentPointSummary', { pointId, fromDay: day, toDay: day }),
      () => rival.sendRequest('refundPayment', { transactionId: receiptId, amount: 5_000 }),
    ];
    for (const sendCall of calls) await assertRefused(sendCall(), 'permissionDenied');
    assert.deepEqual(await rival.call('getTakings', { pointIds: [pointId], day }), [
      { pointId, gross: 0, count: 0 },
    ]);
  });

  test("a new point pays into the caller's business wallet, whatever the input names", async () => {
    const { merchant, payer } = await createShop(backend);
    const fields = { ...merchant.point, merchantWalletId: payer.walletId, ownerId: payer.uid };
    const point = await merchant.call('createPaymentPoint', fields);
    assert.deepEqual([point.merchantWalletId, point.ownerId], [merchant.walletId, merchant.uid]);
    await assertRefused(payer.call('createPaymentPoint', fields), 'permissionDenied');
  });
});

test("deleting a merchant's account removes their points and orders", async () => {
  const { merchant, payer, pointId, createOrder, payOrder } = await createShop(backend);
  const order = await createOrder();
  await merchant.sendRequest('requestDeletion', {});
  await assertRefused(payOrder(order), 'payeeNotFound');
  await assertRefused(payer.call('resolvePayee', { target: merchant.target }), 'payeeNotFound');
  assert.equal(await backend.store.get(`paymentPoints/${pointId}/private/till`), null);
});
