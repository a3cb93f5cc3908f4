import { describeBankAccount, getBankName } from '@tich/domain/bankAccounts';
import { AppError } from '@tich/domain/errors';
import { calculateFee } from '@tich/domain/fees';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { markOrderReversed } from '../merchant/orderRecords.js';
import { ROUTE_BY_KIND } from '../payees/payeeRoutes.js';
import { recordTransaction } from '../transactionRecords.js';
import { identifyVirtualAccount } from '../virtualAccounts.js';
import { postBankEntry, reclaimCredit } from './bankPostings.js';
import { dispatchTransfer } from './transferDispatch.js';
import { FIRST_CHECK_DELAY_MS, openReturn } from './transferRecords.js';

/** Accepts a credit exactly where `pay` would accept the same amount, or throws an AppError. */
async function resolveCreditPayee(context, transaction, { accountNumber, amount }) {
  const bankBin = context.settings.partnerBankBin;
  const address = identifyVirtualAccount(context, { bankBin, accountNumber });
  if (!address) throw new AppError('payeeNotFound', 'accountNumber must be a virtual account');
  const route = ROUTE_BY_KIND[address.kind];
  const payee = await route.resolve(context, transaction, address);
  if (amount !== (payee.fixedAmount ?? amount)) {
    throw new AppError('amountMismatch', `amount must be ${payee.fixedAmount}, received ${amount}`);
  }
  return { route, payee };
}

async function creditPayee(context, transaction, report, { route, payee }) {
  const { creditId, amount, sender } = report;
  const { feeKind, ...recipientFields } = payee.recipient;
  const fee = calculateFee(amount, feeKind);
  const reference = await postBankEntry(context, transaction, {
    kind: 'receive',
    booking: { bankReference: creditId, time: report.bookedAt },
    lines: [
      { account: 'bankClearing', amount: -amount },
      { walletId: recipientFields.walletId, amount: amount - fee },
      { account: 'feeIncome', amount: fee },
    ],
  });
  const record = recordTransaction(context, transaction, {
    ...recipientFields,
    reference,
    direction: 'in',
    type: 'receive',
    amount,
    fee,
    counterparty: sender.name || getBankName(sender.bankBin),
    counterpartyDetail: describeBankAccount(sender),
    note: report.note || null,
    pointId: payee.pointId,
    orderId: payee.orderId,
    lines: payee.lines,
    bankCreditId: creditId,
  });
  await route.markPaid?.(context, transaction, { payee, reference });
  return { transactionId: record.id };
}

function postHeldCredit(context, transaction, { kind, booking, amount }) {
  return postBankEntry(context, transaction, {
    kind,
    booking,
    lines: [
      { account: 'bankClearing', amount: -amount },
      { account: 'heldFunds', amount },
    ],
  });
}

async function holdForReturn(context, transaction, { creditId, amount, bookedAt }, returnReason) {
  const booking = { bankReference: creditId, time: bookedAt };
  await postHeldCredit(context, transaction, { kind: 'hold', booking, amount });
  const transfer = { creditId, amount, delayMs: FIRST_CHECK_DELAY_MS };
  return { returnReason, returnReference: openReturn(context, transaction, transfer) };
}

async function acceptCredit(context, transaction, report) {
  const { value, error } = await captureRefusal(() =>
    resolveCreditPayee(context, transaction, report),
  );
  return error
    ? holdForReturn(context, transaction, report, error.code)
    : creditPayee(context, transaction, report, value);
}

async function reverseCredit(context, transaction, credit, { reversedAt }) {
  const booking = { bankReference: credit.id, time: reversedAt };
  transaction.update(credit.path, { status: 'reversed' });
  if (credit.transactionId) {
    const original = await transaction.get(`transactions/${credit.transactionId}`);
    await reclaimCredit(context, transaction, { original, booking });
    if (original.orderId) await markOrderReversed(context, transaction, original.orderId);
  } else {
    const entry = { kind: 'reversal', booking, amount: -credit.amount };
    await postHeldCredit(context, transaction, entry);
  }
}

/**
 * Applies the bank's `report` of a transfer to a virtual account: it is credited or sent back,
 * once per `creditId`. A credit that is first reported as reversed is only recorded.
 */
export async function applyCreditReport(context, report) {
  const { creditId, status, amount } = report;
  const path = `bankCredits/${creditId}`;
  const { returnReference } = await context.store.runTransaction(async (transaction) => {
    const credit = await transaction.get(path);
    if (credit?.status === 'succeeded' && status === 'reversed') {
      await reverseCredit(context, transaction, credit, report);
    }
    if (credit) return {};

    const isPosted = status === 'succeeded';
    const outcome = isPosted ? await acceptCredit(context, transaction, report) : {};
    transaction.set(path, { ...outcome, status, amount, isPosted, createdAt: context.clock.now() });
    return outcome;
  });
  if (returnReference) await dispatchTransfer(context, returnReference);
}
