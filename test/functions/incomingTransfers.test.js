import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@tich/domain/time';
import { createVirtualAccountNumber } from '../../backend/services/virtualAccounts.js';
import { freezeWallet } from '../../backend/services/walletService.js';
import { getRefusalCode } from '../support/assertions.js';
import { closeEmptyWallet, createBankPayee } from '../support/bankFixtures.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const backend = await startBankingBackend();
const { bank, clock, store } = backend;

/** Sends `amount` from a new outside account that holds exactly that. */
async function sendTransfer(accountNumber, amount = 30_000) {
  const sender = { name: 'DO THI LAN', accountNumber: createBankPayee().accountNumber };
  bank.setAccount({ accountNumber: sender.accountNumber, balance: amount });
  const { creditId } = await bank.sendIncomingTransfer({
    accountNumber,
    amount,
    sender,
    note: 'Tra tien',
  });
  return { creditId, getSenderBalance: () => bank.getAccount(sender).balance };
}

async function createOrder() {
  const merchant = await backend.createMerchant();
  const lines = [{ product: 'Cà phê đen', qty: 2, unitPrice: 15_000 }];
  const { id: orderId } = await merchant.call('createOrder', { pointId: merchant.point.id, lines });
  return { merchant, orderId };
}

test('credits a wallet, even a frozen one, in full and names the sender', async () => {
  const user = await backend.createUser();
  await freezeWallet(store, user.walletId, 'owner');
  await sendTransfer(user.walletId.toLowerCase(), 500);

  const [{ type, moneyIn, counterparty, note }] = await backend.listTransactions(user.uid);
  assert.deepEqual([type, moneyIn, counterparty, note], ['receive', 500, 'DO THI LAN', 'Tra tien']);
  assert.equal(await backend.getBalance(user.walletId), 500);
});

test("credits a point's merchant, less the receiving fee", async () => {
  const merchant = await backend.createMerchant();
  await sendTransfer(merchant.point.id);
  const [{ pointId, fee }] = await backend.listTransactions(merchant.uid);
  assert.deepEqual([pointId, fee], [merchant.point.id, 6]);
  assert.equal(await backend.getBalance(merchant.walletId), 29_994);
});

test('pays an order once, and returns a second transfer for it', async () => {
  const { merchant, orderId } = await createOrder();
  bank.setBehavior({ webhook: 'twice' });
  const first = await sendTransfer(orderId);
  const second = await sendTransfer(orderId);

  const { status, transactionId } = await store.get(`orders/${orderId}`);
  const receipt = await store.get(`transactions/${transactionId}`);
  assert.deepEqual([status, receipt.orderId, receipt.lines.length], ['paid', orderId, 1]);
  assert.equal(await backend.getBalance(merchant.walletId), 29_994);
  assert.deepEqual([first.getSenderBalance(), second.getSenderBalance()], [0, 30_000]);
});

test('of a bank transfer and a payer who race for an order, one pays', async () => {
  const { merchant, orderId } = await createOrder();
  const payer = await backend.createUser();
  await sendTransfer(payer.walletId, 100_000);
  const params = await payer.createPayParams({
    walletId: payer.walletId,
    target: { type: 'order', orderId },
  });

  const [refusalCode, transfer] = await Promise.all([
    getRefusalCode(payer.sendRequest('pay', params)),
    sendTransfer(orderId),
  ]);

  assert.equal(transfer.getSenderBalance(), refusalCode === 'orderPaid' ? 0 : 30_000);
  assert.equal(await backend.getBalance(merchant.walletId), 29_994);
});

const ARRANGEMENT_BY_RETURN_REASON = {
  amountMismatch: ({ orderId }) => [orderId, 29_000],
  orderExpired({ orderId }) {
    clock.advance(16 * MINUTE_MS);
    return [orderId];
  },
  async orderCancelled({ merchant, orderId }) {
    await merchant.call('cancelOrder', { orderId });
    return [orderId];
  },
  async pointArchived({ merchant }) {
    await store.update(`paymentPoints/${merchant.point.id}`, { status: 'archived' });
    return [merchant.point.id];
  },
  async payeeClosed() {
    const { walletId } = await backend.createUser();
    await closeEmptyWallet(backend, walletId);
    return [walletId];
  },
  payeeNotFound: () => [createVirtualAccountNumber(backend.context, 'wallet')],
};

for (const [expectedReason, arrange] of Object.entries(ARRANGEMENT_BY_RETURN_REASON)) {
  test(`returns a transfer to its sender for the reason ${expectedReason}`, async () => {
    const order = await createOrder();
    const [accountNumber, amount = 30_000] = await arrange(order);

    const { creditId, getSenderBalance } = await sendTransfer(accountNumber, amount);

    assert.equal((await store.get(`bankCredits/${creditId}`)).returnReason, expectedReason);
    assert.equal(getSenderBalance(), amount);
    assert.equal(await backend.getBalance(order.merchant.walletId), 0);
  });
}

for (const transferMode of ['refusing', 'reversing']) {
  test(`a return that meets a ${transferMode} bank stays held and is sent again next day`, async () => {
    bank.setBehavior({ transfer: transferMode });
    bank.setBehavior({ accountNumber: 'TICH9', transfer: 'normal' });
    const { getSenderBalance } = await sendTransfer('TICH9');
    await bank.runPendingTasks();
    assert.equal(getSenderBalance(), 0);

    bank.resetBehaviors();
    clock.advance(DAY_MS);
    await backend.runJob('settleBankTransfers');
    assert.equal(getSenderBalance(), 30_000);
  });
}

test('a credit that the bank reverses before its return goes back once', async () => {
  bank.setBehavior({ transfer: 'down' });
  const { creditId, getSenderBalance } = await sendTransfer('TICH9');
  await bank.reverseTransfer({ reference: creditId });
  bank.resetBehaviors();
  for (let dayIndex = 0; dayIndex < 2; dayIndex += 1) {
    clock.advance(DAY_MS);
    await backend.runJob('settleBankTransfers');
  }

  const returns = bank
    .getBooks()
    .transfers.filter(({ instruction }) => instruction.creditId === creditId);
  assert.deepEqual(
    returns.map(({ reason }) => reason),
    ['creditReversed'],
  );
  assert.equal(getSenderBalance(), 30_000);
});
