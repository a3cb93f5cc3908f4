import { CURRENCIES, parseDecimal } from './currencies.js';
import { QrFormatError } from './QrFormatError.js';
import { calculateSurcharge } from './surcharge.js';

const MAX_AMOUNT_LENGTH = 13;

export function parseAmountField(text, decimals) {
  const value = text.length <= MAX_AMOUNT_LENGTH ? parseDecimal(text, decimals) : null;
  if (value === null) throw new QrFormatError('invalidAmount');
  return value;
}

// In EMV codes `***` asks the payer to enter the value.
function normalizeText(text) {
  return text === '***' ? null : text?.trim() || null;
}

/** Builds the result that the parsers of all payment schemes share. Absent fields become null. */
export function createPaymentCode(fields) {
  const { currency, amount, surcharge = null } = fields;
  if (!fields.accountNumber) throw new QrFormatError('missingField');
  const baseAmount = amount ? parseAmountField(amount, CURRENCIES[currency].decimals) : 0;
  return {
    type: 'payment',
    scheme: fields.scheme,
    currency,
    amount: baseAmount > 0 ? amount : null,
    minorAmount: baseAmount > 0 ? baseAmount + calculateSurcharge(surcharge, baseAmount) : null,
    surcharge,
    bankBin: fields.bankBin ?? null,
    accountNumber: fields.accountNumber,
    merchantId: fields.merchantId ?? null,
    serviceCode: fields.serviceCode || null,
    merchantName: normalizeText(fields.merchantName),
    note: normalizeText(fields.note),
    reference: normalizeText(fields.reference),
    isMerchant: fields.isMerchant ?? false,
  };
}
