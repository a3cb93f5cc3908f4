import { calculateFee } from '@tich/domain/fees';
import { postJournalEntry } from '../ledgerService.js';
import { recordTransaction } from '../transactionRecords.js';

/**
 * Settles a payment to another Tích wallet at once. `payee.recipient` is
 * `{ walletId, walletKind, ownerId, feeKind }`, where `feeKind` is the fee that the payee loses.
 */
export async function settleInternally(context, transaction, { payer, payee, payerFields }) {
  const { reference, walletId, type, amount, fee } = payerFields;
  const { feeKind, ...recipientFields } = payee.recipient;
  const recipientFee = calculateFee(amount, feeKind);

  await postJournalEntry(context, transaction, {
    id: reference,
    kind: type,
    lines: [
      { walletId, amount: -(amount + fee) },
      { walletId: recipientFields.walletId, amount: amount - recipientFee },
      { account: 'feeIncome', amount: fee + recipientFee },
    ],
  });
  recordTransaction(context, transaction, {
    ...payerFields,
    ...recipientFields,
    direction: 'in',
    type: 'receive',
    fee: recipientFee,
    counterparty: payer.fullName,
    counterpartyDetail: null,
    category: null,
    clientRequestId: null,
    repeatTarget: undefined,
  });
  return recordTransaction(context, transaction, payerFields);
}
