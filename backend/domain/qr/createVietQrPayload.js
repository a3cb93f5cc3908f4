import { removeAccents } from '../text.js';
import { calculateCrc16 } from './crc16.js';
import { CURRENCIES } from './currencies.js';
import { isNapasAccount, NAPAS_IDENTIFIER } from './emvSchemes.js';
import { encodeTlv } from './tlv.js';

const MAX_AMOUNT = 9_999_999_999_999;
const MAX_NOTE_LENGTH = 25;
const CRC_HEADER = '6304';

/** Returns `note` as a VietQR code carries it: at most 25 unaccented letters, digits and spaces. */
export function normalizeVietQrNote(note) {
  return removeAccents(note)
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .slice(0, MAX_NOTE_LENGTH)
    .trimEnd();
}

/** Returns the VietQR code of a bank account: reusable, or single-use if `amount` is given. */
export function createVietQrPayload({ bankBin, accountNumber, amount = null, note }) {
  if (!isNapasAccount({ bankBin, accountNumber })) {
    throw new RangeError('bankBin must be 6 digits and accountNumber 1 to 19 letters or digits');
  }
  if (amount !== null && !(Number.isInteger(amount) && amount >= 1 && amount <= MAX_AMOUNT)) {
    throw new RangeError(`amount must be an integer in [1, ${MAX_AMOUNT}], received ${amount}`);
  }
  const account = encodeTlv([
    ['00', bankBin],
    ['01', accountNumber],
  ]);
  const napasTemplate = encodeTlv([
    ['00', NAPAS_IDENTIFIER],
    ['01', account],
    ['02', 'QRIBFTTA'],
  ]);
  const fields = encodeTlv([
    ['00', '01'],
    ['01', amount === null ? '11' : '12'],
    ['38', napasTemplate],
    ['53', CURRENCIES.VND.numericCode],
    ['54', amount?.toString()],
    ['58', 'VN'],
    ['62', encodeTlv([['08', normalizeVietQrNote(note ?? '')]])],
  ]);
  return fields + CRC_HEADER + calculateCrc16(fields + CRC_HEADER);
}
