import { findBank } from '@tich/domain/banks';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { BankRefusal, requireService } from './BankRefusal.js';

/** Every account at a listed bank exists, unless its number is all zeros. */
export function findHolderName(bank, { bankBin, accountNumber, payload }) {
  const { lookup } = requireService(bank, accountNumber);
  if (lookup !== 'normal') throw new BankRefusal(lookup);
  if ((bankBin && !findBank(bankBin)) || /^0+$/.test(accountNumber)) {
    throw new BankRefusal('accountNotFound');
  }
  return bank.books.getHolderName(accountNumber, parseQrPayload(payload).merchantName);
}

export function enquireName(bank, { body }) {
  return { holderName: findHolderName(bank, body.beneficiary) };
}
