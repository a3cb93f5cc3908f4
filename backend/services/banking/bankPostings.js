import { chooseShard } from '@tich/domain/shards';
import { getDayKey } from '@tich/domain/time';
import { increment } from '../../store/documents.js';
import { releaseCardLimit } from '../card/cardLimitService.js';
import { postJournalEntry } from '../ledgerService.js';
import { recordTransaction } from '../transactionRecords.js';
import { freezeWallet, listWallets } from '../walletService.js';

/** The entry of `wallet.frozenBy` that is lifted when the wallet's receivable is paid. */
export const RECEIVABLE_FREEZE = 'receivable';

/**
 * Posts an entry that mirrors a line of the bank's statement, and indexes it for reconciliation
 * under the day of `booking.time`, the bank's own time. Returns the entry's id.
 */
export async function postBankEntry(context, transaction, { booking, ...entry }) {
  const entryId = await postJournalEntry(context, transaction, entry);
  transaction.create(`bankBookings/${entryId}`, {
    bankReference: booking.bankReference,
    dayKey: getDayKey(booking.time),
    shard: chooseShard(),
  });
  return entryId;
}

/** Returns the wallet `walletId`; once that is closed, another wallet of its owner, or null. */
export async function findOpenWallet(reader, { walletId, ownerId }) {
  return (
    (await reader.get(`wallets/${walletId}`)) ?? (await listWallets(reader, ownerId))[0] ?? null
  );
}

/** Returns the line that credits `wallet`. Without a wallet, the money is held for the operator. */
export function routeCredit(context, transaction, { wallet, transfer, amount }) {
  if (wallet) return { walletId: wallet.id, amount };
  transaction.create(`unclaimedFunds/${transfer.id}`, {
    ownerId: transfer.ownerId,
    amount,
    createdAt: context.clock.now(),
  });
  return { account: 'heldFunds', amount };
}

/** Writes the statement's row for money that undoes the transaction `original`. */
export function recordReversal(context, transaction, { original, wallet, reference, amount }) {
  recordTransaction(context, transaction, {
    reference,
    direction: original.direction === 'in' ? 'out' : 'in',
    ownerId: wallet.ownerId,
    walletId: wallet.id,
    walletKind: wallet.kind,
    type: 'reversal',
    amount,
    counterparty: original.counterparty,
    counterpartyDetail: original.counterpartyDetail,
    pointId: original.pointId,
    originalTransactionId: original.id,
  });
}

/**
 * Takes back the money that the transaction `original` brought in from the bank. What the wallet
 * no longer holds becomes a receivable, and freezes the wallet.
 */
export async function reclaimCredit(context, transaction, { original, booking }) {
  const wallet = await findOpenWallet(transaction, original);
  const creditedAmount = original.amount - original.fee;
  const amount = Math.min(creditedAmount, wallet?.balance ?? 0);
  const shortfall = creditedAmount - amount;
  const walletId = wallet?.id ?? original.walletId;

  const reference = await postBankEntry(context, transaction, {
    kind: 'reversal',
    booking,
    lines: [
      { account: 'bankClearing', amount: original.amount },
      { account: 'feeIncome', amount: -original.fee },
      { walletId, amount: -amount },
      { account: 'receivables', amount: -shortfall },
    ],
  });
  transaction.update(original.path, { reversedAt: context.clock.now() });
  if (amount > 0) recordReversal(context, transaction, { original, wallet, reference, amount });
  if (shortfall === 0) return;

  transaction.merge(`receivables/${walletId}`, {
    ownerId: original.ownerId,
    walletId,
    amount: increment(shortfall),
    transactionId: original.id,
  });
  if (wallet) freezeWallet(transaction, walletId, RECEIVABLE_FREEZE);
}

/** Gives back a payout, with its fee, that the bank has reversed. */
export async function restorePayout(context, transaction, { transfer, original, booking }) {
  await releaseCardLimit(transaction, original);
  const wallet = await findOpenWallet(transaction, transfer);
  const amount = transfer.amount + transfer.fee;
  const reference = await postBankEntry(context, transaction, {
    kind: 'reversal',
    booking,
    lines: [
      { account: 'bankClearing', amount: -transfer.amount },
      { account: 'feeIncome', amount: -transfer.fee },
      routeCredit(context, transaction, { wallet, transfer, amount }),
    ],
  });
  transaction.update(original.path, { reversedAt: context.clock.now() });
  if (wallet) recordReversal(context, transaction, { original, wallet, reference, amount });
}
