import { MIN_AMOUNT } from './schemas/common.js';

/** Returns whether `transaction` is a merchant's record of a payment at one of their points. */
export function isPointReceipt({ type, status, pointId }) {
  return type === 'receive' && status === 'succeeded' && Boolean(pointId);
}

export function getRefundableAmount({ amount, refundedAmount = 0, reversedAt }) {
  return reversedAt ? 0 : amount - refundedAmount;
}

/** Returns the error code that refuses a refund of `amount`, or null. */
export function findRefundAmountError(payment, amount) {
  const refundableAmount = getRefundableAmount(payment);
  if (amount > refundableAmount) return 'refundTooLarge';
  // A remainder below the minimum amount can still be refunded in full.
  return amount < Math.min(MIN_AMOUNT, refundableAmount) ? 'amountTooSmall' : null;
}
