import { calculateCrc16 } from './crc16.js';
import { CURRENCIES } from './currencies.js';
import { EMV_SCHEMES } from './emvSchemes.js';
import { createPaymentCode, parseAmountField } from './paymentCode.js';
import { QrFormatError } from './QrFormatError.js';
import { decodeTlv } from './tlv.js';

const CRC_LENGTH = 4;
const PERCENTAGE_DECIMALS = 2;

function verifyCrc(payload) {
  if (!/6304[0-9a-f]{1,4}$/i.test(payload)) throw new QrFormatError('truncated');
  const expectedCrc = calculateCrc16(payload.slice(0, -CRC_LENGTH));
  if (payload.slice(-CRC_LENGTH).toUpperCase() !== expectedCrc) throw new QrFormatError('crc');
}

function decodeRootFields(payload) {
  verifyCrc(payload);
  const rootFields = decodeTlv(payload);
  const isWellFormed =
    ['01', '02'].includes(rootFields['00']) &&
    ['11', '12'].includes(rootFields['01'] || '11') &&
    rootFields['63'] === payload.slice(-CRC_LENGTH);
  if (!isWellFormed) throw new QrFormatError('malformed');
  return rootFields;
}

function selectNetwork(rootFields) {
  const templates = Object.entries(rootFields)
    .filter(([tag]) => tag >= '26' && tag <= '51')
    .map(([tag, value]) => ({ tag, fields: decodeTlv(value) }));
  for (const network of EMV_SCHEMES) {
    const template = templates.find((candidate) => network.isOwnTemplate(candidate, rootFields));
    if (template) return { network, template };
  }
  throw new QrFormatError('unknownScheme');
}

function getRequiredField(fields, tag) {
  if (!fields[tag]) throw new QrFormatError('missingField');
  return fields[tag];
}

function readCurrency(rootFields, network) {
  const numericCode = getRequiredField(rootFields, '53');
  const currency = network.currencies.find((code) => CURRENCIES[code].numericCode === numericCode);
  if (!currency) throw new QrFormatError('unknownScheme');
  return currency;
}

function readSurcharge(rootFields, currency) {
  const readValue = (tag, decimals) =>
    parseAmountField(getRequiredField(rootFields, tag), decimals);
  switch (rootFields['55'] || null) {
    case '01':
      return { type: 'tip' };
    case '02':
      return { type: 'fixed', minorAmount: readValue('56', CURRENCIES[currency].decimals) };
    case '03':
      return { type: 'percentage', basisPoints: readValue('57', PERCENTAGE_DECIMALS) };
    case null:
      // A fee without its indicator leaves the amount due ambiguous.
      if (Number(rootFields['56']) || Number(rootFields['57']))
        throw new QrFormatError('malformed');
      return null;
    default:
      throw new QrFormatError('malformed');
  }
}

/** Parses an EMV merchant-presented code. Returns null if `payload` is not one. */
export function parseEmvCode(payload) {
  if (!payload.startsWith('0002')) return null;
  const rootFields = decodeRootFields(payload);
  const { network, template } = selectNetwork(rootFields);
  const payee = network.readPayee(template);
  const currency = readCurrency(rootFields, network);
  const additionalFields = decodeTlv(rootFields['62'] ?? '');
  const hasMerchantCategory = Number(rootFields['52']) > 0;
  return createPaymentCode({
    ...payee,
    scheme: network.scheme,
    currency,
    amount: rootFields['54'],
    surcharge: readSurcharge(rootFields, currency),
    merchantName: rootFields['59'],
    note: additionalFields['08'],
    reference: additionalFields['05'] || additionalFields['01'],
    isMerchant: payee.isMerchant || hasMerchantCategory,
  });
}
