import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectPairs } from '../../bench/biometrics/dataSet.js';
import { calculateErrorRates, calculateUpperBound } from '../../bench/biometrics/errorRates.js';

for (const [errorCount, trialCount, expectedBound] of [
  [0, 100, 0.0295],
  [1, 10, 0.3942],
  [5, 100, 0.1023],
  [10, 10, 1],
]) {
  test(`the 95% upper bound of ${errorCount} errors in ${trialCount} is ${expectedBound}`, () => {
    assert.equal(Number(calculateUpperBound(errorCount, trialCount).toFixed(4)), expectedBound);
  });
}

test('counts a score at the threshold as a match and an unusable capture as a false reject', () => {
  const rates = calculateErrorRates(
    { genuineScores: [-Infinity, 0.5, 0.8, 0.9], impostorScores: [0.1, 0.2, 0.3, 0.5] },
    { threshold: 0.5, falseAcceptTarget: 0 },
  );
  assert.deepEqual(rates, {
    ...rates,
    falseAcceptRate: 0.25,
    falseRejectRate: 0.25,
    equalErrorRate: 0.25,
    thresholdAtFalseAcceptTarget: 0.8,
  });
});

test('selects each pair once, and samples evenly past the limit', () => {
  const joinPairs = (maxPairCount) =>
    selectPairs(['a', 'b', 'c', 'd'], () => true, maxPairCount).map((pair) => pair.join(''));
  assert.deepEqual(joinPairs(), ['ab', 'ac', 'ad', 'bc', 'bd', 'cd']);
  assert.deepEqual(joinPairs(3), ['ab', 'ad', 'bd']);
});
