const BASIS_POINTS_PER_UNIT = 10_000n;

/**
 * Returns the fee, in minor units, that a code's `surcharge` adds to `minorAmount`. A percentage
 * is rounded half up. A tip is voluntary, so it adds nothing.
 */
export function calculateSurcharge(surcharge, minorAmount) {
  if (surcharge?.type === 'fixed') return surcharge.minorAmount;
  if (surcharge?.type !== 'percentage') return 0;
  const product = BigInt(minorAmount) * BigInt(surcharge.basisPoints);
  return Number((product + BASIS_POINTS_PER_UNIT / 2n) / BASIS_POINTS_PER_UNIT);
}
