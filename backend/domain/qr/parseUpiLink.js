import { createPaymentCode } from './paymentCode.js';
import { QrFormatError } from './QrFormatError.js';

/** Parses an Indian UPI payment link. Returns null if `payload` is not one. */
export function parseUpiLink(payload) {
  const link = /^upi:\/\/pay\/?\?(.*)$/i.exec(payload);
  if (!link) return null;
  const parameters = new URLSearchParams(link[1]);
  // Some generators serialise an absent value as the text "undefined" or "null".
  const getParameter = (name) => parameters.get(name)?.replace(/^(undefined|null)$/, '');
  const currency = getParameter('cu')?.toUpperCase() || 'INR';
  if (currency !== 'INR') throw new QrFormatError('unknownScheme');
  return createPaymentCode({
    scheme: 'upi',
    currency,
    amount: getParameter('am'),
    accountNumber: getParameter('pa'),
    merchantName: getParameter('pn'),
    note: getParameter('tn'),
    reference: getParameter('tr'),
    isMerchant: Number(getParameter('mc')) > 0,
  });
}
