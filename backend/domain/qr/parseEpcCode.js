import { createPaymentCode } from './paymentCode.js';
import { QrFormatError } from './QrFormatError.js';

/** Parses a SEPA credit transfer code (EPC069-12). Returns null if `payload` is not one. */
export function parseEpcCode(payload) {
  const lines = payload.split('\n').map((line) => line.trim());
  if (lines[0] !== 'BCD' || lines[3] !== 'SCT') return null;
  const [merchantName, iban, amountLine, , reference, note] = lines.slice(5);
  if (amountLine && !amountLine.startsWith('EUR')) throw new QrFormatError('invalidAmount');
  return createPaymentCode({
    scheme: 'epc',
    currency: 'EUR',
    amount: amountLine?.slice('EUR'.length),
    accountNumber: iban,
    merchantName,
    note,
    reference,
  });
}
