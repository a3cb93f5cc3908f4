import { describeBankAccount } from '@tich/domain/bankAccounts';
import { MAX_NOTE_LENGTH } from '@tich/domain/schemas/payment';
import { SCHEME_NAMES } from '@tich/domain/schemeNames';
import { maskAccountNumber } from '@tich/domain/text';

const ACCOUNT_TYPE_BY_SERVICE_CODE = new Map([
  ['QRIBFTTC', 'card'],
  ['QRPUSH', 'merchant'],
]);

/**
 * Returns the contract's Beneficiary for a scanned code. The `payload` goes with it, since the
 * payee's network matches a payment to its bill by fields such as 62.05.
 */
export function createBeneficiary({ code, payload }) {
  const { scheme, serviceCode, bankBin, accountNumber } = code;
  return {
    scheme,
    accountNumber,
    payload: payload.trim(),
    ...(bankBin && {
      bankBin,
      accountType: ACCOUNT_TYPE_BY_SERVICE_CODE.get(serviceCode) ?? 'account',
    }),
  };
}

/** Returns the bank or the network, and the masked account. */
export function describeBeneficiary({ scheme, bankBin, accountNumber }) {
  return bankBin
    ? describeBankAccount({ bankBin, accountNumber })
    : `${SCHEME_NAMES[scheme]} ${maskAccountNumber(accountNumber)}`;
}

/** A merchant's code costs the payment fee, and a person's the transfer fee. */
export function getCodeFeeKind(code) {
  return code.isMerchant ? 'payment' : 'transfer';
}

/** Returns the contract's payout instruction, without the amount and the expiry. */
export function createPayoutInstruction(beneficiary, { payer, payerFields: { note } }) {
  // A note that comes from a link can be longer than a typed one.
  const boundedNote = [...(note ?? '')].slice(0, MAX_NOTE_LENGTH).join('');
  return { type: 'payout', beneficiary, senderName: payer.fullName, note: boundedNote };
}
