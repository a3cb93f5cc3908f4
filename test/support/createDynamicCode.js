import { createVietQrPayload } from '@tich/domain/qr/createVietQrPayload';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';

/** Returns a code for the same account as `point`'s static one, with an `amount` and a `note`. */
export function createDynamicCode(point, { amount, note }) {
  const { bankBin, accountNumber } = parseQrPayload(point.staticQr);
  return createVietQrPayload({ bankBin, accountNumber, amount, note });
}
