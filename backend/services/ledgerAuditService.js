import { allJournalEntriesQuery, allWalletsQuery } from '@tich/domain/queries/payment';
import { SYSTEM_ACCOUNTS } from './ledgerService.js';

/**
 * Recomputes every balance from the journal. Both are read at one instant, so payments that are
 * made meanwhile cause no difference.
 */
export async function auditLedger({ store }) {
  const snapshot = await store.openSnapshot();
  const accountBalances = Object.fromEntries(SYSTEM_ACCOUNTS.map((account) => [account, 0]));
  const journalBalances = new Map();
  const differences = [];
  let entryCount = 0;
  let walletCount = 0;

  for await (const entry of snapshot.iterate(allJournalEntriesQuery)) {
    entryCount += 1;
    let sum = 0;
    for (const { walletId, account, amount } of entry.lines) {
      sum += amount;
      if (walletId) journalBalances.set(walletId, (journalBalances.get(walletId) ?? 0) + amount);
      else accountBalances[account] += amount;
    }
    if (sum !== 0) differences.push({ entryId: entry.id, difference: sum });
  }

  const compareBalance = (walletId, balance) => {
    const journalBalance = journalBalances.get(walletId) ?? 0;
    journalBalances.delete(walletId);
    if (balance !== journalBalance || balance < 0) {
      differences.push({ walletId, balance, journalBalance, difference: balance - journalBalance });
    }
  };
  for await (const wallet of snapshot.iterate(allWalletsQuery)) {
    walletCount += 1;
    compareBalance(wallet.id, wallet.balance);
  }
  // The remaining wallets are closed, and must have been empty.
  for (const walletId of [...journalBalances.keys()]) compareBalance(walletId, 0);

  return { entryCount, walletCount, accountBalances, differences };
}
