import { DAY_MS } from '@tich/domain/time';
import { releaseCardLimit } from '../card/cardLimitService.js';
import { postJournalEntry } from '../ledgerService.js';
import {
  findOpenWallet,
  postBankEntry,
  reclaimCredit,
  restorePayout,
  routeCredit,
} from './bankPostings.js';
import { openReturn } from './transferRecords.js';

function postHeldFunds(context, transaction, { transfer, booking }) {
  const { kind, amount, fee } = transfer;
  return postBankEntry(context, transaction, {
    kind,
    booking,
    lines: [
      { account: 'heldFunds', amount: -(amount + fee) },
      { account: 'bankClearing', amount },
      { account: 'feeIncome', amount: fee },
    ],
  });
}

async function releaseHeldFunds(context, transaction, { transfer, original }) {
  await releaseCardLimit(transaction, original);
  const wallet = await findOpenWallet(transaction, transfer);
  const amount = transfer.amount + transfer.fee;
  await postJournalEntry(context, transaction, {
    kind: 'release',
    lines: [
      { account: 'heldFunds', amount: -amount },
      routeCredit(context, transaction, { wallet, transfer, amount }),
    ],
  });
}

async function postDeposit(context, transaction, { transfer, booking }) {
  const wallet = await findOpenWallet(transaction, transfer);
  const { id, amount } = transfer;
  await postBankEntry(context, transaction, {
    id,
    kind: 'deposit',
    booking,
    lines: [
      { account: 'bankClearing', amount: -amount },
      routeCredit(context, transaction, { wallet, transfer, amount }),
    ],
  });
}

/** The money is still the sender's, unless the bank has itself reversed the credit. */
function retryReturn(context, transaction, { transfer, reason }) {
  if (reason === 'creditReversed') return;
  openReturn(context, transaction, { ...transfer.instruction, delayMs: DAY_MS });
}

async function restoreReturn(context, transaction, change) {
  const { transfer, booking } = change;
  await postBankEntry(context, transaction, {
    kind: 'reversal',
    booking,
    lines: [
      { account: 'bankClearing', amount: -transfer.amount },
      { account: 'heldFunds', amount: transfer.amount },
    ],
  });
  retryReturn(context, transaction, change);
}

/**
 * What each outcome of each kind of transfer does to the ledger. An effect takes
 * `(context, transaction, { transfer, original, booking, reason })`, where `original` is the
 * user's transaction.
 */
export const EFFECTS_BY_KIND = {
  payout: { succeeded: postHeldFunds, failed: releaseHeldFunds, reversed: restorePayout },
  deposit: { succeeded: postDeposit, reversed: reclaimCredit },
  return: { succeeded: postHeldFunds, failed: retryReturn, reversed: restoreReturn },
};
