import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, getDayKey, getDayStart } from '@tich/domain/time';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { createShop } from '../support/merchantFixtures.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);

test('a summary splits days at midnight in Vietnam, and its net equals the ledger', async () => {
  const { merchant, payer, pointId, makeSale, refundSale } = await createShop(backend);
  const range = { fromDay: '2027-01-10', toDay: '2027-01-12' };
  const firstSale = await makeSale();
  backend.clock.advance(getDayStart('2027-01-12') - backend.clock.now() - 1);
  await makeSale({ amount: 12_345 });
  backend.clock.advance(1);
  await refundSale(firstSale, 7_000);
  await backend.bank.sendIncomingTransfer({ accountNumber: pointId, amount: 100_000 });

  // The merchant's own purchase and its refund count once, on the business wallet's side.
  const { id: walletId } = await merchant.call('createWallet', { kind: 'phone' });
  await backend.fundWallet(walletId, 50_000);
  const { result } = await merchant.pay({ walletId, target: merchant.target, amount: 20_000 });
  await refundSale({ receiptId: `${result.transaction.reference}-in` }, 2_000);

  assert.deepEqual(await merchant.call('getPaymentPointSummary', { pointId, ...range }), {
    gross: 162_345,
    fees: 33,
    refunds: 9_000,
    reversals: 0,
    net: await backend.getBalance(merchant.walletId),
    count: 4,
    days: [
      { day: '2027-01-10', gross: 0, fees: 0, count: 0 },
      { day: '2027-01-11', gross: 42_345, fees: 9, count: 2 },
      { day: '2027-01-12', gross: 120_000, fees: 24, count: 2 },
    ],
  });
  await assertLedgerBalanced(backend);

  const kiosk = await merchant.call('createPaymentPoint', { ...merchant.point, name: 'Quầy 2' });
  await payer.pay({
    walletId: payer.walletId,
    target: { type: 'point', pointId: kiosk.id },
    amount: 8_000,
  });
  assert.deepEqual(
    await merchant.call('getTakings', { pointIds: [pointId, kiosk.id], day: range.toDay }),
    [
      { pointId, gross: 120_000, count: 2 },
      { pointId: kiosk.id, gross: 8_000, count: 1 },
    ],
  );
});

test("the day's total covers every point of the merchant, and no other income", async () => {
  const { merchant, payer, makeSale } = await createShop(backend);
  const payTarget = (target, amount) => payer.pay({ walletId: payer.walletId, target, amount });
  await makeSale();
  backend.clock.advance(DAY_MS);
  await makeSale({ amount: 12_000 });
  const { id: pointId } = await merchant.call('createPaymentPoint', merchant.point);
  await payTarget({ type: 'point', pointId }, 8_000);
  await merchant.call('setPaymentPointStatus', { pointId, status: 'archived' });
  await backend.bank.sendIncomingTransfer({ accountNumber: merchant.walletId, amount: 100_000 });
  await (await createShop(backend)).makeSale();

  const day = getDayKey(backend.clock.now());
  assert.deepEqual(await merchant.call('getTotalTakings', { day }), { gross: 20_000, count: 2 });
});

test('a summary covers 1 to 92 days', async () => {
  const { merchant, pointId } = await createShop(backend);
  const getSummary = (toDay) =>
    merchant.call('getPaymentPointSummary', { pointId, fromDay: '2026-10-01', toDay });
  assert.equal((await getSummary('2026-12-31')).days.length, 92);
  for (const toDay of ['2027-01-01', '2026-09-30', '2026-11-31']) {
    await assertRefused(getSummary(toDay), 'invalidInput');
  }
});

test("the bank's reversal of a payment lowers the net", async () => {
  const { merchant, pointId, makeSale } = await createShop(backend);
  await makeSale();
  const { creditId } = await backend.bank.sendIncomingTransfer({
    accountNumber: pointId,
    amount: 100_000,
  });
  await backend.bank.reverseTransfer({ reference: creditId });
  const today = getDayKey(backend.clock.now());
  const { reversals, net } = await merchant.call('getPaymentPointSummary', {
    pointId,
    fromDay: today,
    toDay: today,
  });
  assert.deepEqual([reversals, net], [99_980, await backend.getBalance(merchant.walletId)]);
});
