import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { freezeWallet } from '../../backend/services/walletService.js';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { createShop } from '../support/merchantFixtures.js';
import { startCardBackend } from '../support/startCardBackend.js';

const backend = await startCardBackend();
after(() => assertLedgerBalanced(backend).finally(backend.stop));

test('a partial refund moves its amount without a fee, and both sides link it', async () => {
  const { merchant, payer, makeSale, refundSale } = await createShop(backend);
  const sale = await makeSale();
  await refundSale(sale, 10_000);
  assert.equal(await backend.getBalance(merchant.walletId), 29_994 - 10_000);
  assert.equal(await backend.getBalance(payer.walletId), 1_000_000 - 30_003 + 10_000);

  for (const [account, expectedId] of [
    [merchant, sale.receiptId],
    [payer, sale.paymentId],
  ]) {
    const [refund] = await backend.listTransactions(account.uid, { type: 'refund' });
    assert.deepEqual([refund.refundOfId, refund.amount, refund.fee], [expectedId, 10_000, 0]);
    assert.equal((await backend.store.get(`transactions/${expectedId}`)).refundedAmount, 10_000);
  }
});

test('a repeated request refunds once', async () => {
  const { merchant, makeSale, refundSale } = await createShop(backend);
  const sale = await makeSale();
  const options = { clientRequestId: randomUUID() };
  assert.deepEqual(
    await refundSale(sale, 10_000, options),
    await refundSale(sale, 10_000, options),
  );
  assert.equal(await backend.getBalance(merchant.walletId), 19_994);
});

test('concurrent refunds never sum to more than the payment', async () => {
  const { makeSale, refundSale } = await createShop(backend, { balance: 500_000 });
  const sale = await makeSale();
  const answers = await Promise.all([1, 2, 3].map(() => refundSale(sale, 12_000)));
  assert.deepEqual(answers.map(({ state, refusal }) => refusal?.code ?? state).sort(), [
    'refundTooLarge',
    'succeeded',
    'succeeded',
  ]);
});

test('an amount below the minimum is refunded only as the whole remainder', async () => {
  const { makeSale, refundSale } = await createShop(backend, { balance: 10_000 });
  const sale = await makeSale();
  await assertRefused(refundSale(sale, 500), 'amountTooSmall');
  await assertRefused(refundSale(sale, -5_000), 'amountNegative');
  await assertRefused(refundSale(sale, 5_000.5), 'amountNotInteger');
  await refundSale(sale, 29_500);
  assert.equal((await refundSale(sale, 500)).state, 'succeeded');
  await assertRefused(refundSale(sale, 1), 'refundTooLarge');
});

test('a refund needs a valid proof, the balance and an unfrozen wallet', async () => {
  const { merchant, makeSale, refundSale } = await createShop(backend);
  const sale = await makeSale();
  await assertRefused(
    refundSale(sale, 5_000, { authProof: { method: 'pin', pin: '918273' } }),
    'wrongPin',
  );
  await assertRefused(refundSale(sale, 30_000), 'insufficientBalance');
  await freezeWallet(backend.store, merchant.walletId, 'owner');
  await assertRefused(refundSale(sale, 5_000), 'walletFrozen');
  assert.equal(await backend.getBalance(merchant.walletId), 29_994);
});

test('neither a refund nor a transfer from a bank can be refunded', async () => {
  const { merchant, pointId, makeSale, refundSale } = await createShop(backend);
  await backend.bank.sendIncomingTransfer({ accountNumber: pointId, amount: 50_000 });
  const [bankReceipt] = await backend.listTransactions(merchant.uid);
  const { result } = await refundSale(await makeSale(), 5_000);
  for (const { id } of [bankReceipt, result.transaction]) {
    await assertRefused(refundSale({ receiptId: id }, 1_000), 'notRefundable');
  }
});

test("a refund to an unlinked card's wallet reaches the phone wallet, once there is one", async () => {
  const { createOrder, payOrder, refundSale } = await createShop(backend);
  const holder = await backend.registerAccount();
  const { card, walletId } = await backend.linkCard(holder);
  await backend.fundWallet(walletId, 30_003);
  const { result } = await payOrder(await createOrder(), { ...holder, walletId });
  const sale = { receiptId: `${result.transaction.reference}-in` };
  assert.equal((await holder.sendRequest('unlinkCard', { cardId: card.uid })).state, 'succeeded');

  await assertRefused(refundSale(sale, 5_000), 'refundWalletClosed');
  const phoneWallet = await holder.call('createWallet', { kind: 'phone' });
  await refundSale(sale, 5_000);
  assert.equal(await backend.getBalance(phoneWallet.id), 5_000);
});
