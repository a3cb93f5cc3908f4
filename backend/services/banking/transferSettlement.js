import { AppError } from '@tich/domain/errors';
import { deleteField, increment } from '../../store/documents.js';
import { acceptRequest, refuseRequest, settleRequest } from '../requestService.js';
import { updateTransactionStatus } from '../transactionRecords.js';
import { collectReceivable } from './receivableService.js';
import { EFFECTS_BY_KIND } from './transferEffects.js';

// The outcome to apply, by the stored status and then by the status that the bank reports. A status
// only moves forward, so a repeated or late report finds no entry. A transfer that is reversed
// before its success is known has moved no money in all, and is applied as a failure.
const OUTCOME_BY_TRANSITION = {
  pending: { succeeded: 'succeeded', failed: 'failed', reversed: 'failed' },
  succeeded: { reversed: 'reversed' },
};

const ERROR_CODE_BY_REASON = new Map([
  ['insufficientFunds', 'bankInsufficientFunds'],
  ['accountClosed', 'bankAccountClosed'],
  ['limitExceeded', 'bankLimitExceeded'],
  ['linkRevoked', 'bankLinkRevoked'],
  ['expired', 'bankTransferExpired'],
  ['quoteExpired', 'quoteExpired'],
]);

function createFailure({ reference, status, reason }) {
  const code =
    status === 'reversed' ? 'bankReversed' : (ERROR_CODE_BY_REASON.get(reason) ?? 'bankRefused');
  return new AppError(code, `the bank reported transfer ${reference} as ${status}`);
}

/** Gives the user's pending transaction and request their final state. */
async function concludeRequest(transaction, { transfer, original, failure }) {
  const status = failure ? 'failed' : 'succeeded';
  const record = updateTransactionStatus(transaction, original, status, failure?.code);
  await settleRequest(transaction, transfer.requestPath, ({ result }) =>
    failure
      ? refuseRequest(failure, { transaction: record })
      : acceptRequest({ ...result, transaction: record }),
  );
  if (transfer.bankAccountId) {
    transaction.update(`bankAccounts/${transfer.bankAccountId}`, {
      pendingTransferCount: increment(-1),
    });
  }
}

async function applyTransition(context, transaction, report) {
  const { reference, status, amount, reason = null } = report;
  const transfer = await transaction.get(`bankTransfers/${reference}`);
  if (!transfer) throw new AppError('notFound', `reference ${reference} must name a transfer`);
  if (amount !== transfer.amount) {
    const message = `amount of ${reference} must be ${transfer.amount}, received ${amount}`;
    throw new AppError('amountMismatch', message);
  }
  const outcome = OUTCOME_BY_TRANSITION[transfer.status]?.[status];
  if (!outcome) return null;

  const original =
    transfer.transactionId && (await transaction.get(`transactions/${transfer.transactionId}`));
  const time = outcome === 'reversed' ? report.reversedAt : report.bookedAt;
  const change = { transfer, original, reason, booking: { bankReference: reference, time } };
  await EFFECTS_BY_KIND[transfer.kind][outcome]?.(context, transaction, change);
  if (original && transfer.status === 'pending') {
    const failure = outcome === 'failed' ? createFailure(report) : null;
    await concludeRequest(transaction, { transfer, original, failure });
  }
  transaction.update(transfer.path, {
    status,
    reason,
    isPosted: outcome !== 'failed',
    nextCheckAt: deleteField(),
  });
  return { transfer, outcome };
}

/**
 * Applies the bank's `report` of a transfer: an answer, a webhook or a replayed event. Reports may
 * come repeatedly, concurrently and in any order; each outcome takes effect once.
 */
export async function applyTransferReport(context, report) {
  const change = await context.store.runTransaction((transaction) =>
    applyTransition(context, transaction, report),
  );
  if (change?.transfer.kind === 'deposit' && change.outcome === 'succeeded') {
    await collectReceivable(context, change.transfer.walletId);
  }
}
