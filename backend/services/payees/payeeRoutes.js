import { AppError } from '@tich/domain/errors';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { identifyVirtualAccount } from '../virtualAccounts.js';
import { bankRoute, getNameEnquiryId } from './bankRoute.js';
import { foreignRoute, quoteRoute } from './foreignRoutes.js';
import { orderRoute } from './orderRoute.js';
import { pointRoute } from './pointRoute.js';
import { walletRoute } from './walletRoute.js';

/**
 * One route per kind of payee. An `address` is `{ kind, id }` with the target's own fields, and
 * with `code`, the parsed `payload`, if the target is a code.
 *
 * - `getReadPaths(address)` lists the documents that `resolve` reads first.
 * - `prepare(context, address)`, optional, asks the bank while Confirm Payment opens, and stores
 *   the answer. `pay` skips it: there, `prepared` is undefined and `resolve` reads what was stored.
 * - `resolve(context, reader, address, prepared)` returns the payee or throws an AppError:
 *   `{ kind, name, detail, category, feeKind, fixedAmount, note, … }`. The app sees every field
 *   except `recipient`, which is for `settle`.
 * - `settle(context, transaction, payment)` moves the money and returns the payer's transaction.
 * - `complete(context, answer)`, optional, calls the bank after a pending payment is committed.
 */
export const ROUTE_BY_KIND = {
  wallet: walletRoute,
  point: pointRoute,
  order: orderRoute,
  bank: bankRoute,
  foreign: foreignRoute,
  quote: quoteRoute,
};

function locateCode(context, payload) {
  const code = parseQrPayload(payload);
  if (code.type !== 'payment') {
    throw new AppError('unsupportedCode', `payload must be a payment code, received ${code.type}`);
  }
  if (code.currency !== 'VND') return { kind: 'foreign', code };
  const virtualAccount = identifyVirtualAccount(context, code);
  return { ...(virtualAccount ?? { kind: 'bank', id: getNameEnquiryId(context, payload) }), code };
}

/** Returns the `route` and `address` of a payment's target, without reading anything. */
export function locatePayee(context, target) {
  const address =
    target.type === 'code'
      ? locateCode(context, target.payload)
      : { kind: target.type, id: target[`${target.type}Id`] };
  return { route: ROUTE_BY_KIND[address.kind], address: { ...target, ...address } };
}
