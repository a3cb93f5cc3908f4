import { alignPrints } from './alignPrints.js';
import { findSeedPairs } from './findSeedPairs.js';

// A logistic regression of genuine against impostor pairs, on the tuning identities of FVC2002,
// FVC2004 and MINEX III. Weighing agreement against conflict makes the score independent of the
// print's size, so one threshold serves every sensor.
const WEIGHTS = {
  agreement: 11.8,
  conflict: -8.5,
  pairCount: 2,
  seedSimilarity: 3.2,
  orientationVariance: 6.4,
  bias: -12.7,
};
const MIN_SCORE = -50;

// Minutiae coincide by chance where they are dense, so each counts in proportion to its spacing.
const SPACING_NEIGHBOR_INDEX = 2;
const TYPICAL_SPACING = 40;
const MAX_SPACING = 60;

function weighMinutia({ quality, neighbors }) {
  const spacing = Math.min(neighbors[SPACING_NEIGHBOR_INDEX].distance, MAX_SPACING);
  return (quality * spacing) / TYPICAL_SPACING;
}

function measureAgreement(pairs) {
  return pairs.reduce(
    (sum, { reference, probe, similarity }) =>
      sum + similarity * Math.sqrt(weighMinutia(reference) * weighMinutia(probe)),
    0,
  );
}

/** Returns 0 if all pairs lie on parallel ridges, where any two fingers look alike, and up to 1. */
function measureOrientationVariance(pairs) {
  const [cosineSum, sineSum] = [Math.cos, Math.sin].map((wave) =>
    pairs.reduce((sum, { probe }) => sum + wave(2 * probe.angle), 0),
  );
  return 1 - Math.hypot(cosineSum, sineSum) / pairs.length;
}

/** Sums the unpaired minutiae of `print` that lie inside `otherPrint`, weighted by quality. */
function measureConflict(print, otherPrint, mapToOther, pairs) {
  return print.minutiae
    .filter((minutia) => {
      if (pairs.some(({ reference, probe }) => reference === minutia || probe === minutia))
        return false;
      const { x, y } = mapToOther(minutia);
      return !Number.isNaN(otherPrint.getOrientation(x, y));
    })
    .reduce((sum, { quality }) => sum + quality ** 2, 0);
}

function scoreSeedPair(referencePrint, probePrint, seedPair) {
  const alignment = alignPrints(referencePrint, probePrint, seedPair);
  if (!alignment) return MIN_SCORE;
  const { pairs, mapToReference, mapToProbe } = alignment;
  const conflict =
    measureConflict(referencePrint, probePrint, mapToProbe, pairs) +
    measureConflict(probePrint, referencePrint, mapToReference, pairs);
  return (
    WEIGHTS.agreement * Math.log(measureAgreement(pairs) + 1) +
    WEIGHTS.conflict * Math.log(conflict + 2) +
    WEIGHTS.pairCount * Math.log(pairs.length) +
    WEIGHTS.seedSimilarity * seedPair.similarity +
    WEIGHTS.orientationVariance * measureOrientationVariance(pairs) +
    WEIGHTS.bias
  );
}

/** Returns the log-odds that two described prints are of one finger, under their best alignment. */
export function comparePrints(referencePrint, probePrint) {
  const scores = findSeedPairs(referencePrint, probePrint).map((seedPair) =>
    scoreSeedPair(referencePrint, probePrint, seedPair),
  );
  return Math.max(MIN_SCORE, ...scores);
}
