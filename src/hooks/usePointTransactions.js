import { refundsQuery } from '@tich/domain/queries/merchant';
import { transactionsQuery } from '@tich/domain/queries/payment';
import { getRangeBounds } from '../utils/dateRanges.js';
import { usePagedQuery } from './usePagedQuery.js';

/** Returns the values of `transactionsQuery` for the merchant's side of `point` within `range`. */
export function createPointFilter(point, range) {
  return {
    ownerId: point.ownerId,
    walletId: point.merchantWalletId,
    pointId: point.id,
    ...getRangeBounds(range),
  };
}

export function usePointTransactions(point, range, options) {
  return usePagedQuery(transactionsQuery, createPointFilter(point, range), {
    persist: true,
    ...options,
  });
}

/** The refunds of `payment`, which is the merchant's or the payer's transaction. */
export function useRefunds(payment) {
  return usePagedQuery(refundsQuery, { ownerId: payment.ownerId, refundOfId: payment.id });
}
