import { chooseShard } from '@tich/domain/shards';
import { MINUTE_MS, SECOND_MS, addDuration } from '@tich/domain/time';
import { createReference } from '../../utils/ids.js';
import { postJournalEntry } from '../ledgerService.js';
import { recordTransaction } from '../transactionRecords.js';

/** The settlement job leaves a new transfer this long to the request that made it. */
export const FIRST_CHECK_DELAY_MS = 15 * SECOND_MS;

// The bank fails an instruction that first reaches it later than this. After an outage, a payer
// who has long left the shop gets the money back and does not pay a second time.
const INSTRUCTION_LIFETIME_MS = 5 * MINUTE_MS;

function createTransfer(context, transaction, reference, { delayMs, ...fields }) {
  const createdAt = context.clock.now();
  transaction.create(`bankTransfers/${reference}`, {
    ...fields,
    status: 'pending',
    createdAt,
    nextCheckAt: addDuration(createdAt, delayMs),
    shard: chooseShard(),
  });
}

/**
 * Writes a user's pending transaction from `fields`, and the transfer that the bank is to make
 * under the same reference. Returns the transaction.
 */
export function openTransfer(context, transaction, transfer) {
  const { kind, fields, instruction, requestPath, bankAccountId = null } = transfer;
  const record = recordTransaction(context, transaction, { ...fields, status: 'pending' });
  const { amount, fee, ownerId, walletId } = record;
  const expiresAt = addDuration(record.createdAt, INSTRUCTION_LIFETIME_MS).toISOString();
  createTransfer(context, transaction, record.reference, {
    kind,
    amount,
    fee,
    ownerId,
    walletId,
    bankAccountId,
    requestPath,
    transactionId: record.id,
    instruction: { ...instruction, amount, expiresAt },
    delayMs: FIRST_CHECK_DELAY_MS,
  });
  return record;
}

/** Moves the amount and the fee from the wallet to `heldFunds`, and opens the transfer. */
export async function holdPayout(context, transaction, transfer) {
  const { reference, walletId, amount, fee } = transfer.fields;
  await postJournalEntry(context, transaction, {
    id: reference,
    kind: 'hold',
    lines: [
      { walletId, amount: -(amount + fee) },
      { account: 'heldFunds', amount: amount + fee },
    ],
  });
  return openTransfer(context, transaction, { ...transfer, kind: 'payout' });
}

/** Opens the transfer that sends a held credit back to its sender. Returns its reference. */
export function openReturn(context, transaction, { creditId, amount, delayMs }) {
  const reference = createReference();
  createTransfer(context, transaction, reference, {
    kind: 'return',
    amount,
    fee: 0,
    instruction: { type: 'return', creditId, amount },
    delayMs,
  });
  return reference;
}
