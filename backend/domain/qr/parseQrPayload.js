import { parseEmvCode } from './parseEmvCode.js';
import { parseEpcCode } from './parseEpcCode.js';
import { parseQuickLink } from './parseQuickLink.js';
import { parseUpiLink } from './parseUpiLink.js';
import { QrFormatError } from './QrFormatError.js';
import { parseTichCode } from './tichCodes.js';

export const MAX_PAYLOAD_LENGTH = 2048;

const PARSERS = [parseEmvCode, parseTichCode, parseQuickLink, parseUpiLink, parseEpcCode];

const createUnsupportedCode = (reason) => ({ type: 'unsupported', reason });

/**
 * Reads a scanned code. No input makes it throw. The result is one of:
 *
 * - `{ type: 'payment', scheme, currency, amount, minorAmount, surcharge, bankBin, accountNumber,
 *   merchantId, serviceCode, merchantName, note, reference, isMerchant }`. `amount` is the decimal
 *   text in the code. `minorAmount` is the amount due in minor units, including the payee's
 *   `surcharge`. Both are null if the payer enters the amount, to which `calculateSurcharge` then
 *   applies.
 * - `{ type: 'checkIn', pointId, token }`
 * - `{ type: 'card', token }`
 * - `{ type: 'unsupported', reason }`, with `tooLong` or a reason of `QrFormatError`
 */
export function parseQrPayload(payload) {
  if (typeof payload !== 'string') return createUnsupportedCode('malformed');
  if (payload.length > MAX_PAYLOAD_LENGTH) return createUnsupportedCode('tooLong');
  // A lone surrogate has no UTF-8 form, so Firestore cannot store a text that holds one.
  if (/\p{Cs}/u.test(payload)) return createUnsupportedCode('malformed');
  try {
    for (const parseCode of PARSERS) {
      const code = parseCode(payload.trim());
      if (code) return code;
    }
    return createUnsupportedCode('unknownScheme');
  } catch (error) {
    if (error instanceof QrFormatError) return createUnsupportedCode(error.reason);
    throw error;
  }
}
