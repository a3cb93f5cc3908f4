import { AppError } from '@tich/domain/errors';
import { findRefundAmountError, getRefundableAmount, isPointReceipt } from '@tich/domain/refunds';
import { increment } from '../../store/documents.js';
import { postJournalEntry } from '../ledgerService.js';
import { acceptRequest } from '../requestService.js';
import { getTransactionId, recordTransaction } from '../transactionRecords.js';
import { findWalletOfKind, getSpendableWallet } from '../walletService.js';

/** Returns both records of a payment: the merchant's `receipt` and the payer's `payment`. */
async function getRefundablePayment({ user }, transaction, { transactionId, amount }) {
  const receipt = await transaction.get(`transactions/${transactionId}`);
  if (receipt?.ownerId !== user.id) {
    throw new AppError(
      'permissionDenied',
      `transactionId must name a transaction of user ${user.id}`,
    );
  }
  if (!isPointReceipt(receipt) || receipt.bankCreditId) {
    throw new AppError(
      'notRefundable',
      'transactionId must name a payment from a wallet to a point',
    );
  }
  const errorCode = findRefundAmountError(receipt, amount);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `amount must be a valid part of the refundable ${getRefundableAmount(receipt)}, received ${amount}`,
    );
  }
  const payment = await transaction.get(
    `transactions/${getTransactionId(receipt.reference, 'out')}`,
  );
  return { receipt, payment };
}

/** Returns the wallet that paid or, if its card has been unlinked since, the payer's phone wallet. */
async function getDestination(transaction, { ownerId, walletId, walletKind }) {
  const account = await transaction.get(`virtualAccounts/${walletId}`);
  if (account.status === 'open') return { walletId, walletKind };
  const phoneWallet = await findWalletOfKind(transaction, ownerId, 'phone');
  if (!phoneWallet) throw new AppError('refundWalletClosed', 'the payer must have an open wallet');
  return { walletId: phoneWallet.id, walletKind: phoneWallet.kind };
}

/** Returns the fields that a refund's record takes from `original`, the same party's payment. */
function createLinkedFields(original) {
  const { ownerId, walletId, walletKind, counterparty, counterpartyDetail } = original;
  const { category, pointId, orderId, id: refundOfId } = original;
  return {
    ownerId,
    walletId,
    walletKind,
    counterparty,
    counterpartyDetail,
    category,
    pointId,
    orderId,
    refundOfId,
  };
}

/** Returns all or part of a payment to its payer. A refund carries no fee and returns none. */
export async function executeRefund(context, transaction, { params, authMethod, clientRequestId }) {
  const { amount, note } = params;
  const { receipt, payment } = await getRefundablePayment(context, transaction, params);
  const [wallet, destination] = await Promise.all([
    getSpendableWallet(transaction, receipt.walletId, context.user.id),
    getDestination(transaction, payment),
  ]);
  const reference = await postJournalEntry(context, transaction, {
    kind: 'refund',
    lines: [
      { walletId: wallet.id, amount: -amount },
      { walletId: destination.walletId, amount },
    ],
  });

  for (const { path } of [receipt, payment]) {
    transaction.update(path, { refundedAmount: increment(amount) });
  }
  const refundFields = { reference, type: 'refund', amount, note: note || null };
  recordTransaction(context, transaction, {
    ...createLinkedFields(payment),
    ...destination,
    ...refundFields,
    direction: 'in',
  });
  const record = recordTransaction(context, transaction, {
    ...createLinkedFields(receipt),
    ...refundFields,
    direction: 'out',
    authMethod,
    clientRequestId,
  });
  return acceptRequest({ transaction: record, balance: wallet.balance - amount });
}
