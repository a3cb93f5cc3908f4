const BASIS_POINTS_PER_UNIT = 10_000;

export const FEE_BASIS_POINTS = { payment: 1, receive: 2, transfer: 3, none: 0 };

/** Returns ceil(amount × rate) in đồng, in integer arithmetic. */
export function calculateFee(amount, feeKind) {
  const scaledFee = amount * FEE_BASIS_POINTS[feeKind];
  if (!Number.isSafeInteger(amount) || amount < 0 || !Number.isSafeInteger(scaledFee)) {
    throw new RangeError(
      `amount must be a non-negative integer and feeKind a known kind, received ${amount} and ${feeKind}`,
    );
  }
  const remainder = scaledFee % BASIS_POINTS_PER_UNIT;
  return (scaledFee - remainder) / BASIS_POINTS_PER_UNIT + Math.sign(remainder);
}
