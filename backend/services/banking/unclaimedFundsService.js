import { AppError } from '@tich/domain/errors';
import { unclaimedFundsQuery } from '@tich/domain/queries/banking';
import { postJournalEntry } from '../ledgerService.js';
import { recordTransaction } from '../transactionRecords.js';
import { findWalletOfKind } from '../walletService.js';

async function getOriginalTransaction(reader, reference) {
  const { transactionId } = await reader.get(`bankTransfers/${reference}`);
  return reader.get(`transactions/${transactionId}`);
}

/** Lists the held amounts, each with the facts of its transfer that a claimant should know. */
export async function listUnclaimedFunds({ store }) {
  const items = [];
  for await (const { id, amount } of store.iterate(unclaimedFundsQuery)) {
    const { createdAt, counterparty } = await getOriginalTransaction(store, id);
    items.push({ reference: id, amount, transferredAt: createdAt, counterparty });
  }
  return items;
}

/** Moves the money held under `reference` to the user's phone wallet, once. Returns its transaction. */
export function payUnclaimedFunds(context, { reference, userId }) {
  return context.store.runTransaction(async (transaction) => {
    const funds = await transaction.get(`unclaimedFunds/${reference}`);
    if (!funds)
      throw new AppError('notFound', `reference must name unclaimed funds, received ${reference}`);
    const wallet = await findWalletOfKind(transaction, userId, 'phone');
    if (!wallet) throw new AppError('notFound', `user ${userId} must have a phone wallet`);

    const { amount } = funds;
    const original = await getOriginalTransaction(transaction, reference);
    const entryId = await postJournalEntry(context, transaction, {
      kind: 'release',
      lines: [
        { account: 'heldFunds', amount: -amount },
        { walletId: wallet.id, amount },
      ],
    });
    transaction.delete(funds.path);
    transaction.update(`bankTransfers/${reference}`, { claimEntryId: entryId });
    return recordTransaction(context, transaction, {
      reference: entryId,
      direction: 'in',
      ownerId: userId,
      walletId: wallet.id,
      walletKind: wallet.kind,
      type: original.direction === 'in' ? original.type : 'reversal',
      amount,
      counterparty: original.counterparty,
    });
  });
}
