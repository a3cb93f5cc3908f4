import assert from 'node:assert/strict';
import { createVietQrPayload } from '@tich/domain/qr/createVietQrPayload';
import { unclaimedFundsQuery } from '@tich/domain/queries/banking';
import { MINUTE_MS } from '@tich/domain/time';
import { auditLedger } from '../../backend/services/ledgerAuditService.js';
import { closeWallet } from '../../backend/services/walletService.js';
import { createDigits } from '../../backend/utils/ids.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';

/** Returns a new account at Techcombank, and the `target` of its VietQR code. */
export function createBankPayee(codeFields) {
  const accountNumber = `19${createDigits(12)}`;
  const payload = createVietQrPayload({ bankBin: '970407', accountNumber, ...codeFields });
  return { accountNumber, payload, target: { type: 'code', payload } };
}

/** Returns a user whose `balance` came through the bank, so that both sets of books hold it. */
export async function createBankFundedUser(backend, { balance, ...options }) {
  const user = await backend.createUser(options);
  await backend.bank.sendIncomingTransfer({ accountNumber: user.walletId, amount: balance });
  return user;
}

/** Returns a user with a bank account, who spent 80,024 of 100,000 that the bank then reversed. */
export async function createIndebtedUser({ bank, createUser }) {
  const user = await createUser();
  const { walletId } = user;
  const { creditId } = await bank.sendIncomingTransfer({
    accountNumber: walletId,
    amount: 100_000,
  });
  await user.pay({ walletId, target: createBankPayee().target, amount: 80_000 });
  await bank.reverseTransfer({ reference: creditId });
  return { ...user, ...(await linkBankAccount(bank, user)) };
}

export function closeEmptyWallet({ store }, walletId) {
  return store.runTransaction(async (transaction) =>
    closeWallet(transaction, await transaction.get(`wallets/${walletId}`)),
  );
}

/** Ends the bank's misbehaviour, and lets the bank and the settlement job finish their work. */
export async function settleWithBank({ bank, clock, runJob }) {
  await bank.runPendingTasks();
  bank.resetBehaviors();
  clock.advance(MINUTE_MS);
  await runJob('settleBankTransfers');
  await bank.runPendingTasks();
}

/** Asserts that the audit passes, the ledger agrees with the bank, and no hold is left over. */
export async function assertBooksAgree({ store, bank }) {
  const { differences, accountBalances } = await auditLedger({ store });
  assert.deepEqual(differences, []);
  assert.equal(accountBalances.bankClearing + bank.getBooks().settlementBalance, 0);
  const unclaimedFunds = await store.aggregate({ ...unclaimedFundsQuery, sum: ['amount'] });
  assert.equal(accountBalances.heldFunds, unclaimedFunds.amount);
}
