import { receivablesQuery } from '@tich/domain/queries/banking';
import { postJournalEntry } from '../ledgerService.js';
import { unfreezeWallet } from '../walletService.js';
import { RECEIVABLE_FREEZE, findOpenWallet, recordReversal } from './bankPostings.js';

/** Pays the wallet's receivable, if any, from its balance. The last đồng lifts the freeze. */
export function collectReceivable(context, walletId) {
  return context.store.runTransaction(async (transaction) => {
    const receivable = await transaction.get(`receivables/${walletId}`);
    const wallet = receivable && (await findOpenWallet(transaction, receivable));
    if (!wallet || wallet.balance === 0) return;

    const amount = Math.min(wallet.balance, receivable.amount);
    const original = await transaction.get(`transactions/${receivable.transactionId}`);
    const reference = await postJournalEntry(context, transaction, {
      kind: 'collection',
      lines: [
        { walletId: wallet.id, amount: -amount },
        { account: 'receivables', amount },
      ],
    });
    recordReversal(context, transaction, { original, wallet, reference, amount });
    if (amount < receivable.amount) {
      transaction.update(receivable.path, { amount: receivable.amount - amount });
      return;
    }
    transaction.delete(receivable.path);
    if (wallet.id === walletId) unfreezeWallet(transaction, wallet, RECEIVABLE_FREEZE);
  });
}

export async function collectReceivables(context) {
  for await (const { walletId } of context.store.iterate(receivablesQuery)) {
    await collectReceivable(context, walletId);
  }
}
