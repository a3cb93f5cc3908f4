import { bankTransfersByStatusQuery, receivablesQuery } from '@tich/domain/queries/banking';
import { MAX_WALLET_COUNT } from '@tich/domain/queries/payment';
import { listBankAccounts, unlinkBankAccount } from './bankAccountService.js';

const MAX_LISTED_TRANSFER_COUNT = 20;

export async function listBankingDeletionBlockers(_context, reader, ownerId) {
  const [transfers, receivables] = await Promise.all([
    reader.query(
      bankTransfersByStatusQuery,
      { status: 'pending', ownerId },
      { limit: MAX_LISTED_TRANSFER_COUNT },
    ),
    reader.query(receivablesQuery, { ownerId }, { limit: MAX_WALLET_COUNT }),
  ]);
  return [
    ...transfers.map(({ transactionId, amount }) => ({
      kind: 'pendingTransfer',
      transactionId,
      amount,
    })),
    ...receivables.map(({ walletId, amount }) => ({ kind: 'receivable', walletId, amount })),
  ];
}

/** Deletes the user's bank accounts. The `revokeBankLinks` job then withdraws their consents. */
export function removeBankingData(context, ownerId) {
  return context.store.runTransaction(async (transaction) => {
    const accounts = await listBankAccounts(transaction, ownerId);
    await Promise.all(accounts.map((account) => unlinkBankAccount(context, transaction, account)));
  });
}
