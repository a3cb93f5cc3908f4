import { measureOrientationDifference, measureProximity, wrapAngle } from './geometry.js';

const SEED_COUNT = 12;
const MAX_ROTATION = Math.PI / 3;
const ORIENTATION_TOLERANCE = 0.45;
const MIN_ORIENTATION_SIMILARITY = 0.45;
const NEIGHBOR_BASE_TOLERANCE = 9;
const NEIGHBOR_STRETCH_TOLERANCE = 0.15;
const NEIGHBOR_ANGLE_TOLERANCE = 0.6;

// Added to the count of samples that both prints cover, so that a few do not give a high score.
const PRIOR_SAMPLE_COUNT = 2;

function compareOrientations(referenceSamples, probeSamples) {
  let sum = 0;
  let sampleCount = PRIOR_SAMPLE_COUNT;
  for (let index = 0; index < referenceSamples.length; index++) {
    const difference = measureOrientationDifference(referenceSamples[index], probeSamples[index]);
    if (Number.isNaN(difference)) continue;
    sum += Math.max(0, 1 - difference / ORIENTATION_TOLERANCE);
    sampleCount += 1;
  }
  return sum / sampleCount;
}

function countCommonNeighbors(neighbors, otherNeighbors) {
  let count = 0;
  for (const neighbor of neighbors) {
    const maxDistance = NEIGHBOR_BASE_TOLERANCE + NEIGHBOR_STRETCH_TOLERANCE * neighbor.distance;
    let bestProximity = 0;
    for (const other of otherNeighbors) {
      const proximity = measureProximity(neighbor, other, maxDistance, NEIGHBOR_ANGLE_TOLERANCE);
      if (proximity > bestProximity) bestProximity = proximity;
    }
    count += bestProximity;
  }
  return count;
}

/** Returns how alike the surroundings of two minutiae are, from 0 up. */
function measureLocalSimilarity(reference, probe) {
  if (Math.abs(wrapAngle(reference.angle - probe.angle)) > MAX_ROTATION) return 0;
  const orientationSimilarity = compareOrientations(reference.orientations, probe.orientations);
  if (orientationSimilarity < MIN_ORIENTATION_SIMILARITY) return 0;
  const commonNeighborCount = Math.min(
    countCommonNeighbors(reference.neighbors, probe.neighbors),
    countCommonNeighbors(probe.neighbors, reference.neighbors),
  );
  return orientationSimilarity ** 2 * commonNeighborCount;
}

/** Returns the `{ reference, probe }` pairs of minutiae most likely to be the same point of skin. */
export function findSeedPairs(referencePrint, probePrint) {
  const candidates = [];
  for (const reference of referencePrint.minutiae) {
    for (const probe of probePrint.minutiae) {
      const similarity = measureLocalSimilarity(reference, probe);
      if (similarity > 0) candidates.push({ reference, probe, similarity });
    }
  }
  return candidates.sort((left, right) => right.similarity - left.similarity).slice(0, SEED_COUNT);
}
