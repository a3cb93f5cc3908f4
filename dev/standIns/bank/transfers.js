import { isDeepStrictEqual } from 'node:util';
import { BankRefusal, requireService } from './BankRefusal.js';
import {
  announceMovement,
  bookMovement,
  createMovement,
  failMovement,
  scheduleStep,
} from './movements.js';
import { findExchangeFailure } from './quotes.js';

/** What an operation returns when the bank never answers. */
export const NO_ANSWER = Symbol('no answer');

function findOutsideAccount({ links, credits }, { beneficiary, linkId, creditId }) {
  return (beneficiary ?? links.get(linkId) ?? credits.get(creditId)?.entry)?.accountNumber;
}

/** The reasons that depend on when the instruction arrives. */
function findArrivalFailure(bank, instruction) {
  if (Date.parse(instruction.expiresAt) < bank.clock.now()) return 'expired';
  return instruction.exchange ? findExchangeFailure(bank, instruction) : null;
}

function findExecutionFailure({ books, links, credits }, { instruction, behavior, entry }) {
  const credit = credits.get(instruction.creditId);
  if (credit?.report.status === 'reversed') return 'creditReversed';
  if (behavior.transfer === 'refusing' || !entry.accountNumber) return 'declined';
  if (instruction.linkId && links.get(instruction.linkId).status !== 'active') return 'linkRevoked';
  return books.getAccount(entry.accountNumber).balance < entry.amount && entry.amount > 0
    ? 'insufficientFunds'
    : null;
}

function executeTransfer(bank, transfer) {
  const reason = transfer.arrivalFailure ?? findExecutionFailure(bank, transfer);
  if (reason) return failMovement(bank, transfer, reason);
  const credit = bank.credits.get(transfer.instruction.creditId);
  if (credit) credit.returnTransfer = transfer;
  return bookMovement(bank, transfer);
}

/** Returns how long the transfer stays pending, or null if it is decided within the request. */
function getPendingDurationMs({ instruction, behavior }) {
  if (behavior.webhook === 'early' || behavior.transfer === 'timingOut') return null;
  if (behavior.transfer === 'slow') return behavior.slowDelayMs;
  return instruction.linkId ? behavior.confirmDelayMs : null;
}

async function startTransfer(bank, transfer) {
  const { behavior } = transfer;
  const pendingReport = { ...transfer.report };
  const pendingDurationMs = getPendingDurationMs(transfer);
  if (behavior.webhook === 'outOfOrder') bank.publisher.recordEvent(transfer);
  if (pendingDurationMs !== null) {
    scheduleStep(bank, transfer, pendingDurationMs, () => {
      executeTransfer(bank, transfer);
      return announceMovement(bank, transfer);
    });
    return pendingReport;
  }

  executeTransfer(bank, transfer);
  const isEarly = behavior.webhook === 'early';
  const isTimingOut = behavior.transfer === 'timingOut';
  const announce = () => announceMovement(bank, transfer);
  if (isEarly) await announce();
  else
    scheduleStep(
      bank,
      transfer,
      isTimingOut ? behavior.slowDelayMs : behavior.confirmDelayMs,
      announce,
    );
  if (isTimingOut) return NO_ANSWER;
  return isEarly ? pendingReport : transfer.report;
}

export function submitTransfer(bank, { params: { reference }, body: instruction }) {
  const accountNumber = findOutsideAccount(bank, instruction);
  const behavior = requireService(bank, accountNumber);
  const knownTransfer = bank.transfers.get(reference);
  if (knownTransfer) {
    if (!isDeepStrictEqual(knownTransfer.instruction, instruction)) {
      throw new BankRefusal('referenceReused', 409);
    }
    return behavior.transfer === 'timingOut' ? NO_ANSWER : knownTransfer.report;
  }

  const { type, amount } = instruction;
  const transfer = createMovement({
    eventType: 'transfer.updated',
    report: { reference, amount, status: 'pending' },
    entry: { reference, accountNumber, amount: type === 'cashIn' ? amount : -amount },
    arrivalFailure: findArrivalFailure(bank, instruction),
    instruction,
    accountNumber,
    behavior,
  });
  bank.transfers.set(reference, transfer);
  return startTransfer(bank, transfer);
}
