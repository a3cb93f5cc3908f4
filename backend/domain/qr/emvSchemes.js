import { QrFormatError } from './QrFormatError.js';
import { decodeTlv } from './tlv.js';

export const NAPAS_IDENTIFIER = 'A000000727';

// QRCASH, an ATM withdrawal, is not a payment.
const NAPAS_PAYMENT_SERVICES = ['QRIBFTTA', 'QRIBFTTC', 'QRPUSH'];

function readNapasPayee({ fields }) {
  const serviceCode = fields['02'];
  if (serviceCode && !NAPAS_PAYMENT_SERVICES.includes(serviceCode)) {
    throw new QrFormatError('unknownScheme');
  }
  const { '00': bankBin, '01': accountNumber } = decodeTlv(fields['01'] ?? '');
  if (!bankBin || !accountNumber) throw new QrFormatError('missingField');
  if (!isNapasAccount({ bankBin, accountNumber })) throw new QrFormatError('malformed');
  return { bankBin, accountNumber, serviceCode, isMerchant: serviceCode === 'QRPUSH' };
}

export function isNapasAccount({ bankBin, accountNumber }) {
  return /^\d{6}$/.test(bankBin) && /^[A-Za-z0-9]{1,19}$/.test(accountNumber ?? '');
}

function isKhqrTemplate({ tag, fields }, rootFields) {
  return rootFields['58'] === 'KH' && ['29', '30'].includes(tag) && /.@./.test(fields['00'] ?? '');
}

// In tag 30 the Bakong id may be the acquiring bank's, and sub-tag 01 then selects the merchant.
function readKhqrPayee({ tag, fields }) {
  if (tag === '29') return { accountNumber: fields['00'] };
  if (!fields['01']) throw new QrFormatError('missingField');
  return { accountNumber: fields['00'], merchantId: fields['01'], isMerchant: true };
}

function matchIdentifier(identifier) {
  return ({ fields }) => fields['00']?.toUpperCase() === identifier.toUpperCase();
}

/** Defines a scheme whose payee is the first non-empty sub-tag among `payeeTags`. */
function defineScheme(scheme, identifier, currency, payeeTags, { isMerchant } = {}) {
  return {
    scheme,
    currencies: [currency],
    isOwnTemplate: matchIdentifier(identifier),
    readPayee: ({ fields }) => ({
      accountNumber: payeeTags.map((tag) => fields[tag]).find(Boolean),
      isMerchant,
    }),
  };
}

/**
 * The networks in order of preference, for codes that carry several. MoMo and ZaloPay codes are
 * paid through their NAPAS template, so they read as `vietqr`.
 */
export const EMV_SCHEMES = [
  {
    scheme: 'vietqr',
    currencies: ['VND'],
    isOwnTemplate: matchIdentifier(NAPAS_IDENTIFIER),
    readPayee: readNapasPayee,
  },
  defineScheme('vnpay', 'A000000775', 'VND', ['01'], { isMerchant: true }),
  defineScheme('promptpay', 'A000000677010111', 'THB', ['01', '02', '03']),
  defineScheme('promptpay', 'A000000677010112', 'THB', ['01'], { isMerchant: true }),
  defineScheme('paynow', 'SG.PAYNOW', 'SGD', ['02']),
  defineScheme('sgqr', 'SG.SGQR', 'SGD', ['01'], { isMerchant: true }),
  {
    scheme: 'khqr',
    currencies: ['KHR', 'USD'],
    isOwnTemplate: isKhqrTemplate,
    readPayee: readKhqrPayee,
  },
  defineScheme('laoqr', 'A005266284662577', 'LAK', ['03']),
  defineScheme('qris', 'ID.CO.QRIS.WWW', 'IDR', ['02'], { isMerchant: true }),
  defineScheme('duitnow', 'A0000006150001', 'MYR', ['02']),
  defineScheme('qrph', 'ph.ppmi.p2m', 'PHP', ['03'], { isMerchant: true }),
  defineScheme('qrph', 'com.p2pqrpay', 'PHP', ['04']),
  defineScheme('pix', 'br.gov.bcb.pix', 'BRL', ['01', '25']),
];
