import { BANKS } from '../banks.js';
import { isNapasAccount } from './emvSchemes.js';
import { createPaymentCode } from './paymentCode.js';
import { QrFormatError } from './QrFormatError.js';

const QUICK_LINK_PATTERN = /^https?:\/\/img\.vietqr\.io\/image\/([^?#]*)(?:\?([^#]*))?/i;
const FILE_NAME_PATTERN = /^([^-]+)-([^-]+)-[\w-]+(?:\.\w+)?$/;

const normalizeBankName = (name) => name.replace(/%20|[^a-z0-9]/gi, '').toLowerCase();

function resolveBankBin(bankId) {
  if (/^\d{6}$/.test(bankId)) return bankId;
  const bank = BANKS.find(({ code, shortName }) =>
    [code, shortName].map(normalizeBankName).includes(normalizeBankName(bankId)),
  );
  if (!bank) throw new QrFormatError('unknownScheme');
  return bank.bin;
}

/** Parses a vietqr.io image link without fetching it. Returns null if `payload` is not one. */
export function parseQuickLink(payload) {
  const link = QUICK_LINK_PATTERN.exec(payload);
  if (!link) return null;
  const fileName = FILE_NAME_PATTERN.exec(link[1]);
  if (!fileName) throw new QrFormatError('missingField');
  const account = { bankBin: resolveBankBin(fileName[1]), accountNumber: fileName[2] };
  if (!isNapasAccount(account)) throw new QrFormatError('malformed');
  const parameters = new URLSearchParams(link[2] ?? '');
  return createPaymentCode({
    ...account,
    scheme: 'vietqr',
    currency: 'VND',
    amount: parameters.get('amount'),
    merchantName: parameters.get('accountName'),
    note: parameters.get('addInfo'),
  });
}
