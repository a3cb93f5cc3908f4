import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getOrderStatus } from '@tich/domain/orders';
import { listBankingDeletionBlockers } from '../../backend/services/banking/bankingDeletion.js';
import { payUnclaimedFunds } from '../../backend/services/banking/unclaimedFundsService.js';
import { auditLedger } from '../../backend/services/ledgerAuditService.js';
import { freezeWallet } from '../../backend/services/walletService.js';
import { assertRefused } from '../support/assertions.js';
import {
  closeEmptyWallet,
  createBankFundedUser,
  createBankPayee,
  createIndebtedUser,
} from '../support/bankFixtures.js';
import { runOperatorCommand } from '../support/runOperatorCommand.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const backend = await startBankingBackend();
const { bank, store, context } = backend;

async function getWalletState(walletId) {
  const [{ balance, frozenBy }, receivable] = await store.getAll([
    `wallets/${walletId}`,
    `receivables/${walletId}`,
  ]);
  return { balance, frozenBy, owedAmount: receivable?.amount ?? 0 };
}

async function payOutWholeBalance() {
  const user = await createBankFundedUser(backend, { balance: 100_030 });
  const { target } = createBankPayee();
  const { result } = await user.pay({ walletId: user.walletId, target, amount: 100_000 });
  return { user, payment: result.transaction };
}

test('the shortfall of a reversal is a receivable, which later money pays off', async () => {
  const user = await createIndebtedUser(backend);
  const { walletId, bankAccountId } = user;
  assert.deepEqual(await getWalletState(walletId), {
    balance: 0,
    frozenBy: ['receivable'],
    owedAmount: 80_024,
  });
  assert.equal((await auditLedger(context)).accountBalances.receivables, -80_024);
  assert.deepEqual(await listBankingDeletionBlockers(context, store, user.uid), [
    { kind: 'receivable', walletId, amount: 80_024 },
  ]);

  await bank.sendIncomingTransfer({ accountNumber: walletId, amount: 30_000 });
  await assertRefused(
    user.sendRequest('withdraw', { walletId, bankAccountId, amount: 30_000 }),
    'walletFrozen',
  );
  await backend.runJob('collectReceivables');
  assert.deepEqual(await getWalletState(walletId), {
    balance: 0,
    frozenBy: ['receivable'],
    owedAmount: 50_024,
  });

  await user.sendRequest('deposit', { walletId, bankAccountId, amount: 60_000 });
  await bank.runPendingTasks();
  assert.deepEqual(await getWalletState(walletId), { balance: 9_976, frozenBy: [], owedAmount: 0 });
  assert.equal((await auditLedger(context)).accountBalances.receivables, 0);
  const rows = await backend.listTransactions(user.uid);
  assert.equal(
    rows.reduce((sum, row) => sum + row.moneyIn - row.moneyOut, 0),
    9_976,
  );
});

test("paying a receivable leaves the operator's freeze in place", async () => {
  const { walletId } = await createIndebtedUser(backend);
  await freezeWallet(store, walletId, 'operator');
  await bank.sendIncomingTransfer({ accountNumber: walletId, amount: 80_024 });
  await backend.runJob('collectReceivables');
  assert.deepEqual(await getWalletState(walletId), {
    balance: 0,
    frozenBy: ['operator'],
    owedAmount: 0,
  });
});

test("a reversal of a point's credit takes back what the merchant got, and cancels the fee", async () => {
  const { walletId, point } = await backend.createMerchant();
  const { creditId } = await bank.sendIncomingTransfer({ accountNumber: point.id, amount: 30_000 });
  await bank.reverseTransfer({ reference: creditId });
  assert.deepEqual(await getWalletState(walletId), { balance: 0, frozenBy: [], owedAmount: 0 });
});

test('an order whose transfer is reversed says so, and its code stays closed', async () => {
  const merchant = await backend.createMerchant();
  const { id } = await merchant.call('createOrder', { pointId: merchant.point.id, amount: 30_000 });
  const { creditId } = await bank.sendIncomingTransfer({ accountNumber: id, amount: 30_000 });
  await bank.reverseTransfer({ reference: creditId });
  assert.equal(getOrderStatus(await store.get(`orders/${id}`), backend.clock.now()), 'reversed');
  await assertRefused(
    merchant.call('resolvePayee', { target: { type: 'order', orderId: id } }),
    'orderReversed',
  );
});

test('a reversed payout comes back with its fee, as a row that names the payment', async () => {
  const { user, payment } = await payOutWholeBalance();
  await bank.reverseTransfer(payment);

  const [reversal] = await backend.listTransactions(user.uid, { type: 'reversal' });
  assert.deepEqual([reversal.moneyIn, reversal.originalTransactionId], [100_030, payment.id]);
  assert.deepEqual((await store.get(`transactions/${payment.id}`)).reversedAt, backend.clock.now());
});

test("a reversed payout from a closed wallet goes to the owner's other wallet", async () => {
  const { user, payment } = await payOutWholeBalance();
  const otherWallet = await user.call('createWallet', { kind: 'business' });
  await closeEmptyWallet(backend, user.walletId);
  await bank.reverseTransfer(payment);
  assert.equal(await backend.getBalance(otherWallet.id), 100_030);
});

test('a reversed payout of a user without a wallet is held for the operator', async () => {
  const { user, payment } = await payOutWholeBalance();
  await closeEmptyWallet(backend, user.walletId);
  await bank.reverseTransfer(payment);
  const { ownerId, amount } = await store.get(`unclaimedFunds/${payment.reference}`);
  assert.deepEqual([ownerId, amount], [user.uid, 100_030]);
});

test('the operator pays held money to its owner, who has registered again, once', async () => {
  const runFundsCommand = (...operands) =>
    runOperatorCommand(backend, 'unclaimedFunds.js', operands);
  const { user, payment } = await payOutWholeBalance();
  const { reference } = payment;
  await user.sendRequest('requestDeletion', {});
  await bank.reverseTransfer(payment);
  assert.match((await runFundsCommand('list')).stdout, new RegExp(`${reference}.*100030`));

  const claimant = await backend.registerAccount();
  const payClaimant = () => payUnclaimedFunds(context, { reference, userId: claimant.uid });
  await assert.rejects(payClaimant, { code: 'notFound' });
  const wallet = await claimant.call('createWallet', { kind: 'phone' });
  assert.equal((await runFundsCommand('pay', reference, claimant.phone)).exitCode, 0);
  await assert.rejects(payClaimant, { code: 'notFound' });

  assert.equal(await backend.getBalance(wallet.id), 100_030);
  const [{ type, moneyIn }] = await backend.listTransactions(claimant.uid);
  assert.deepEqual([type, moneyIn], ['reversal', 100_030]);
});
