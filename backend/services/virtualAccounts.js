import { createVietQrPayload } from '@tich/domain/qr/createVietQrPayload';
import { createDigits } from '../utils/ids.js';

// A wallet's, payment point's or order's id is its virtual account number at the partner bank:
// the prefix, one digit for the kind, and random digits. A code thus names its document.
const ACCOUNT_NUMBER_LENGTH = 19;
const DIGIT_BY_KIND = { wallet: '1', point: '2', order: '3' };

export function createVirtualAccountNumber({ settings }, kind) {
  const head = settings.virtualAccountPrefix + DIGIT_BY_KIND[kind];
  return head + createDigits(ACCOUNT_NUMBER_LENGTH - head.length);
}

/** Returns `{ kind, id }` if the bank account is one of Tích's virtual accounts, or null. */
export function identifyVirtualAccount({ settings }, { bankBin, accountNumber }) {
  if (bankBin !== settings.partnerBankBin || !/^[A-Z0-9]+$/i.test(accountNumber)) return null;
  const id = accountNumber.toUpperCase();
  const kind = Object.keys(DIGIT_BY_KIND).find((candidate) =>
    id.startsWith(settings.virtualAccountPrefix + DIGIT_BY_KIND[candidate]),
  );
  return kind ? { kind, id } : null;
}

/** Returns the VietQR code of a virtual account: static, or dynamic if `amount` is given. */
export function createVirtualAccountCode({ settings }, accountNumber, { amount, note } = {}) {
  return createVietQrPayload({ bankBin: settings.partnerBankBin, accountNumber, amount, note });
}
