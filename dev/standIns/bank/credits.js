import { createId } from '../../../backend/utils/ids.js';
import { announceMovement, bookMovement, createMovement } from './movements.js';

const DEFAULT_SENDER = { name: 'LE MINH CHAU', bankBin: '970436', accountNumber: '0011004455667' };

/**
 * Books a transfer from another bank's app to the virtual account `accountNumber`, and resolves to
 * its report once its webhook has been answered.
 */
export async function sendIncomingTransfer(bank, { accountNumber, amount, note, sender }) {
  if (!Number.isSafeInteger(amount) || amount < 1) {
    throw new RangeError(`amount must be a positive integer, received ${amount}`);
  }
  const creditId = `C${createId()}`;
  const report = { creditId, accountNumber, amount, sender: { ...DEFAULT_SENDER, ...sender } };
  const credit = createMovement({
    eventType: 'credit.updated',
    report: note ? { ...report, note } : report,
    entry: { reference: creditId, accountNumber: report.sender.accountNumber, amount },
    accountNumber,
    behavior: bank.behaviors.getBehavior(accountNumber),
  });
  bank.credits.set(creditId, credit);
  bookMovement(bank, credit);
  await announceMovement(bank, credit);
  return { ...credit.report };
}
