import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEE_BASIS_POINTS, calculateFee } from '@tich/domain/fees';
import { MAX_AMOUNT, MIN_AMOUNT } from '@tich/domain/schemas/common';
import fc from 'fast-check';

const amountArbitrary = fc.integer({ min: MIN_AMOUNT, max: MAX_AMOUNT });
const feeKindArbitrary = fc.constantFrom(...Object.keys(FEE_BASIS_POINTS));

for (const [amount, feeKind, expectedFee] of [
  [50_000, 'payment', 5],
  [30_000, 'receive', 6],
  [1_000, 'transfer', 1],
  [10_001, 'payment', 2],
  [500_000_000, 'transfer', 150_000],
  [500_000_000, 'none', 0],
]) {
  test(`the ${feeKind} fee of ${amount} is ${expectedFee}`, () => {
    assert.equal(calculateFee(amount, feeKind), expectedFee);
  });
}

test('a fee equals the ceiling computed with BigInt', () => {
  const property = fc.property(amountArbitrary, feeKindArbitrary, (amount, feeKind) => {
    const expectedFee = (BigInt(amount) * BigInt(FEE_BASIS_POINTS[feeKind]) + 9_999n) / 10_000n;
    assert.equal(calculateFee(amount, feeKind), Number(expectedFee));
  });
  fc.assert(property, { seed: 1, numRuns: 5_000 });
});

test('splitting an amount never lowers the fee', () => {
  const property = fc.property(
    amountArbitrary,
    amountArbitrary,
    feeKindArbitrary,
    (first, second, feeKind) => {
      assert.ok(
        calculateFee(first, feeKind) + calculateFee(second, feeKind) >=
          calculateFee(first + second, feeKind),
      );
    },
  );
  fc.assert(property, { seed: 2, numRuns: 1_000 });
});

test('rejects a fractional, negative or textual amount and an unknown feeKind', () => {
  for (const amount of [1000.5, -1, '1000', NaN]) {
    assert.throws(() => calculateFee(amount, 'payment'), RangeError);
  }
  assert.throws(() => calculateFee(1000, 'other'), RangeError);
});
