import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { auditLedger } from '../../backend/services/ledgerAuditService.js';
import { createVirtualAccountCode } from '../../backend/services/virtualAccounts.js';
import { closeWallet, freezeWallet } from '../../backend/services/walletService.js';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);

function createCodeTarget(accountNumber, options) {
  return {
    type: 'code',
    payload: createVirtualAccountCode(backend.context, accountNumber, options),
  };
}

async function createPaymentParties(balance = 100_000) {
  const [payer, merchant] = await Promise.all([
    backend.createUser({ balance }),
    backend.createMerchant(),
  ]);
  const params = {
    walletId: payer.walletId,
    target: merchant.target,
    amount: 50_000,
    total: 50_005,
  };
  return { payer, merchant, params };
}

test("pays a point's static code with both fees", async () => {
  const { payer, merchant, params } = await createPaymentParties();
  const { state, result } = await payer.sendRequest('pay', { ...params, note: '  Hai  ly ' });

  assert.equal(state, 'succeeded');
  assert.equal(result.balance, 49_995);
  assert.equal(await backend.getBalance(payer.walletId), 49_995);
  assert.equal(await backend.getBalance(merchant.walletId), 49_990);
  const [sent] = await backend.listTransactions(payer.uid);
  const [received] = await backend.listTransactions(merchant.uid);
  assert.deepEqual(
    [sent.type, sent.fee, sent.counterparty, sent.note],
    ['payment', 5, 'Cà phê Góc Phố', 'Hai ly'],
  );
  assert.deepEqual(
    [received.type, received.fee, received.counterparty, received.reference],
    ['receive', 10, payer.fullName, sent.reference],
  );
});

test("resolves the payee's name and fee without its owner", async () => {
  const { payer, merchant } = await createPaymentParties();
  const payee = await payer.call('resolvePayee', {
    target: createCodeTarget(merchant.point.id, { amount: 20_000 }),
  });
  assert.deepEqual(
    [payee.name, payee.feeKind, payee.fixedAmount],
    ['Cà phê Góc Phố', 'payment', 20_000],
  );
  assert.ok(!JSON.stringify(payee).includes(merchant.uid));
});

test("charges only the sender for a person's wallet code", async () => {
  const [payer, payee] = await Promise.all([
    backend.createUser({ balance: 100_000 }),
    backend.createUser(),
  ]);
  const { result } = await payer.pay({
    walletId: payer.walletId,
    target: createCodeTarget(payee.walletId, { amount: 50_000 }),
  });
  assert.deepEqual([result.transaction.type, result.balance], ['transfer', 49_985]);
  assert.equal(await backend.getBalance(payee.walletId), 50_000);
});

test("charges nothing between one's own wallets", async () => {
  const user = await backend.createUser({ balance: 100_000 });
  const { id: walletId } = await user.call('createWallet', { kind: 'business' });
  await user.pay({
    walletId: user.walletId,
    target: { type: 'wallet', walletId },
    amount: 100_000,
  });
  assert.equal(await backend.getBalance(walletId), 100_000);
});

test('records a failed transaction when the balance does not cover the fee', async () => {
  const { payer, merchant, params } = await createPaymentParties(50_000);
  await assertRefused(payer.sendRequest('pay', params), 'insufficientBalance');
  const [{ status, failureReason, moneyOut }] = await backend.listTransactions(payer.uid);
  assert.deepEqual([status, failureReason, moneyOut], ['failed', 'insufficientBalance', 0]);
  assert.deepEqual(await backend.listTransactions(merchant.uid), []);
});

test('refuses each kind of bad input with its own code and moves no money', async () => {
  const { payer, merchant, params } = await createPaymentParties();
  const closed = await backend.createUser();
  await backend.store.runTransaction(async (transaction) =>
    closeWallet(transaction, await transaction.get(`wallets/${closed.walletId}`)),
  );

  for (const [changes, expectedCode] of [
    [{ amount: 50_000.5 }, 'amountNotInteger'],
    [{ amount: -50_000 }, 'amountNegative'],
    [{ amount: '50000' }, 'amountNotNumeric'],
    [{ amount: 999 }, 'amountTooSmall'],
    [{ amount: 500_000_001 }, 'amountTooLarge'],
    [{ total: 50_000 }, 'totalMismatch'],
    [{ walletId: merchant.walletId }, 'walletNotOwned'],
    [{ walletId: '../users/x' }, 'invalidInput'],
    [{ target: createCodeTarget(payer.walletId) }, 'sameWallet'],
    [{ target: createCodeTarget(merchant.point.id, { amount: 60_000 }) }, 'amountMismatch'],
    [{ target: createCodeTarget(closed.walletId) }, 'payeeClosed'],
    [{ target: createCodeTarget('TICH200000000000000') }, 'payeeNotFound'],
    [
      { target: { type: 'code', payload: merchant.point.staticQr.slice(0, -1) } },
      'unsupportedCode',
    ],
    [{ target: { type: 'code', payload: '0'.repeat(2_049) } }, 'unsupportedCode'],
    [{ note: 'x'.repeat(4_000_000) }, 'inputTooLarge'],
  ]) {
    await assertRefused(payer.sendRequest('pay', { ...params, ...changes }), expectedCode);
  }
  assert.equal(await backend.getBalance(payer.walletId), 100_000);
  assert.equal(await backend.getBalance(merchant.walletId), 0);
});

test('a frozen wallet cannot pay but can receive', async () => {
  const { payer, merchant, params } = await createPaymentParties(200_000);
  await freezeWallet(backend.store, merchant.walletId, 'operator');
  assert.equal((await payer.sendRequest('pay', params)).state, 'succeeded');
  await freezeWallet(backend.store, payer.walletId, 'operator');
  await assertRefused(payer.sendRequest('pay', params), 'walletFrozen');
});

test('concurrent payments never overdraw', async () => {
  const { payer, merchant, params } = await createPaymentParties(160_000);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => payer.sendRequest('pay', params)),
  );
  assert.equal(answers.filter(({ state }) => state === 'succeeded').length, 3);
  assert.equal(await backend.getBalance(payer.walletId), 160_000 - 3 * 50_005);
  assert.equal(await backend.getBalance(merchant.walletId), 3 * 49_990);
});

test('the audit passes, and reports a balance that was changed outside the journal', async () => {
  const { walletId } = await backend.createUser({ balance: 5_000 });
  await assertLedgerBalanced(backend);
  await backend.store.update(`wallets/${walletId}`, { balance: 5_001 });
  assert.deepEqual((await auditLedger(backend)).differences, [
    { walletId, balance: 5_001, journalBalance: 5_000, difference: 1 },
  ]);
});
