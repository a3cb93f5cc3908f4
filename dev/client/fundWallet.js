import { postJournalEntry } from '../../backend/services/ledgerService.js';

/**
 * Gives a wallet an opening balance in the journal alone: no statement shows it, and the bank's
 * books do not hold it. The bank's `sendIncomingTransfer` brings money in the real way.
 */
export function fundWallet(context, walletId, amount) {
  return context.store.runTransaction((transaction) =>
    postJournalEntry(context, transaction, {
      kind: 'receive',
      lines: [
        { account: 'bankClearing', amount: -amount },
        { walletId, amount },
      ],
    }),
  );
}
