import { findBank } from './banks.js';
import { maskAccountNumber } from './text.js';

/** A BIN that the bundled list lacks is named after the network. */
export function getBankName(bankBin) {
  return findBank(bankBin)?.shortName ?? 'NAPAS';
}

/** Returns, for example, `Vietcombank •••• 6789`, which a line can break only after the name. */
export function describeBankAccount({ bankBin, accountNumber }) {
  return `${getBankName(bankBin)} ${maskAccountNumber(accountNumber).replace(' ', '\u00A0')}`;
}
