import { dueBankTransfersQuery } from '@tich/domain/queries/banking';
import { MINUTE_MS, addDuration } from '@tich/domain/time';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { getRequestStatus } from '../requestService.js';
import { FIRST_CHECK_DELAY_MS } from './transferRecords.js';
import { applyTransferReport } from './transferSettlement.js';

const MAX_CHECK_DELAY_MS = 15 * MINUTE_MS;
const CHECK_BATCH_SIZE = 25;
const MAX_BATCH_COUNT = 40;

/**
 * Sends a committed transfer to the bank and applies the answer. It is safe to repeat. Resolves to
 * `{ error }` if there is no usable answer, and the transfer then stays pending.
 */
export function dispatchTransfer(context, reference) {
  return captureRefusal(async () => {
    const { instruction } = await context.store.get(`bankTransfers/${reference}`);
    const report = await context.bank.submitTransfer(reference, instruction);
    if (report.status !== 'pending') await applyTransferReport(context, report);
  });
}

/** The `complete` step of a request that may have opened a transfer. Returns its latest answer. */
export async function completeTransferRequest(context, answer) {
  if (answer.state !== 'pending') return answer;
  const { reference, ownerId, clientRequestId } = answer.result.transaction;
  await dispatchTransfer(context, reference);
  return getRequestStatus({ ...context, user: { id: ownerId } }, { clientRequestId });
}

/** The delay equals the transfer's age, so it doubles with each check. */
function postponeCheck({ store, clock }, path) {
  return store.runTransaction(async (transaction) => {
    const { status, createdAt } = await transaction.get(path);
    if (status !== 'pending') return;
    const now = clock.now();
    const delayMs = Math.min(Math.max(now - createdAt, FIRST_CHECK_DELAY_MS), MAX_CHECK_DELAY_MS);
    transaction.update(path, { nextCheckAt: addDuration(now, delayMs) });
  });
}

/** Asks the bank again about each transfer that is due. Returns the errors of unanswered ones. */
export async function checkDueTransfers(context) {
  const values = { now: context.clock.now() };
  const errors = [];
  const checkTransfer = async ({ id, path }) => {
    await postponeCheck(context, path);
    const { error } = await dispatchTransfer(context, id);
    if (error) errors.push(error);
  };
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const page = { limit: CHECK_BATCH_SIZE };
    const transfers = await context.store.query(dueBankTransfersQuery, values, page);
    await Promise.all(transfers.map(checkTransfer));
    if (transfers.length < CHECK_BATCH_SIZE) break;
  }
  return errors;
}
