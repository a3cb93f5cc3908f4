import { AppError } from '@tich/domain/errors';
import { increment } from '../store/documents.js';
import { createReference } from '../utils/ids.js';

/**
 * The accounts beside the wallets. They have no document, so payments share none: their balances
 * are sums over the journal. A positive line is a credit, as for a wallet.
 *
 *   feeIncome     fees earned
 *   bankClearing  minus the money at the partner bank
 *   heldFunds     money that has left a wallet and that the bank has not yet paid out
 *   receivables   minus what users owe after a reversal of money that they had spent
 */
export const SYSTEM_ACCOUNTS = ['feeIncome', 'bankClearing', 'heldFunds', 'receivables'];

function checkLines(lines) {
  for (const { walletId, account, amount } of lines) {
    if (!Number.isSafeInteger(amount) || Boolean(walletId) === SYSTEM_ACCOUNTS.includes(account)) {
      throw new Error(
        `a line must have an integer amount and a walletId or an account, received amount ${amount}, account ${account}`,
      );
    }
  }
  const sum = lines.reduce((total, line) => total + line.amount, 0);
  if (sum !== 0) throw new Error(`lines must sum to 0, received ${sum}`);
}

function sumLinesByWallet(lines) {
  const result = new Map();
  for (const { walletId, amount } of lines) {
    if (walletId) result.set(walletId, (result.get(walletId) ?? 0) + amount);
  }
  return result;
}

async function checkBalances(transaction, lines) {
  for (const [walletId, change] of sumLinesByWallet(lines)) {
    if (change >= 0) continue;
    const { balance } = await transaction.get(`wallets/${walletId}`);
    if (balance + change < 0) {
      throw new AppError('insufficientBalance', `wallet.balance must be at least ${-change}`);
    }
  }
}

/**
 * The only code that changes a balance. Each of `lines` is `{ walletId, amount }` or
 * `{ account, amount }`. A debited wallet is read and must cover the debit; otherwise this throws
 * `insufficientBalance` and writes nothing. A credited wallet is not read, so payers at one till
 * do not contend. Returns the entry's id.
 */
export async function postJournalEntry(
  context,
  transaction,
  { id = createReference(), kind, lines },
) {
  checkLines(lines);
  await checkBalances(transaction, [...transaction.postedLines, ...lines]);
  transaction.postedLines.push(...lines);

  transaction.create(`journalEntries/${id}`, {
    kind,
    lines: lines.filter((line) => line.amount !== 0),
    createdAt: context.clock.now(),
  });
  for (const [walletId, change] of sumLinesByWallet(lines)) {
    if (change !== 0) transaction.update(`wallets/${walletId}`, { balance: increment(change) });
  }
  return id;
}
