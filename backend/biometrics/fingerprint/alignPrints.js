import { measureProximity, measureSquaredDistance } from './geometry.js';

const ITERATION_COUNT = 6;
const MAX_GROWTH_DISTANCE = 150;

// The distance allowed within a pair grows with its `supportDistance`, that to the nearest pair.
const BASE_TOLERANCE = 12.5;
const STRETCH_TOLERANCE = 0.09;
const OWN_SUPPORT_DISTANCE = 40;
const ANGLE_TOLERANCE = 0.6;

// A pair's directions weigh in the fit like two more points this far from the centroid. They also
// hold the scale near 1 while the pairs are few.
const DIRECTION_LENGTH = 20;

const ELASTIC_RADIUS = 50;
const STIFFNESS = 0.2;

function computeMeanPosition(minutiae) {
  const computeMean = (axis) =>
    minutiae.reduce((sum, minutia) => sum + minutia[axis], 0) / minutiae.length;
  return { x: computeMean('x'), y: computeMean('y') };
}

/** Returns the rotation, scale and shift that best map each pair's probe onto its reference. */
function fitGlobalMapping(pairs) {
  const from = computeMeanPosition(pairs.map(({ probe }) => probe));
  const to = computeMeanPosition(pairs.map(({ reference }) => reference));
  const sum = { dot: 0, cross: 0, norm: 0 };
  for (const { reference, probe } of pairs) {
    const [x, y, u, v] = [
      probe.x - from.x,
      probe.y - from.y,
      reference.x - to.x,
      reference.y - to.y,
    ];
    sum.dot += x * u + y * v + DIRECTION_LENGTH ** 2 * Math.cos(reference.angle - probe.angle);
    sum.cross += x * v - y * u + DIRECTION_LENGTH ** 2 * Math.sin(reference.angle - probe.angle);
    sum.norm += x * x + y * y + DIRECTION_LENGTH ** 2;
  }
  const [cosine, sine] = [sum.dot / sum.norm, sum.cross / sum.norm];
  const rotation = Math.atan2(sine, cosine);
  return ({ x, y, angle }) => ({
    x: to.x + cosine * (x - from.x) - sine * (y - from.y),
    y: to.y + sine * (x - from.x) + cosine * (y - from.y),
    angle: angle + rotation,
  });
}

/**
 * Returns `mapPoint`, which follows the global fit and then, since skin stretches, the residuals of
 * nearby pairs. A paired minutia is predicted from the other pairs, so that it cannot confirm itself.
 */
function fitElasticMapping(pairs) {
  const mapGlobally = fitGlobalMapping(pairs);
  const residuals = pairs.map(({ reference, probe }) => {
    const { x, y } = mapGlobally(probe);
    return { probe, x: reference.x - x, y: reference.y - y };
  });
  return function mapPoint(point) {
    const sum = { x: 0, y: 0, weight: STIFFNESS };
    let minSquaredDistance = Infinity;
    for (const residual of residuals) {
      const squaredDistance = measureSquaredDistance(residual.probe, point);
      const isOwnPair = residual.probe === point;
      minSquaredDistance = Math.min(
        minSquaredDistance,
        isOwnPair ? OWN_SUPPORT_DISTANCE ** 2 : squaredDistance,
      );
      if (isOwnPair) continue;
      const weight = 1 / (1 + squaredDistance / ELASTIC_RADIUS ** 2) ** 2;
      sum.x += weight * residual.x;
      sum.y += weight * residual.y;
      sum.weight += weight;
    }
    const { x, y, angle } = mapGlobally(point);
    return {
      x: x + sum.x / sum.weight,
      y: y + sum.y / sum.weight,
      angle,
      supportDistance: Math.sqrt(minSquaredDistance),
    };
  };
}

function pairMinutiae(referencePrint, probePrint, mapPoint) {
  const candidates = [];
  for (const probe of probePrint.minutiae) {
    const mapped = mapPoint(probe);
    if (mapped.supportDistance > MAX_GROWTH_DISTANCE) continue;
    const maxDistance = BASE_TOLERANCE + STRETCH_TOLERANCE * mapped.supportDistance;
    for (const reference of referencePrint.minutiae) {
      const similarity = measureProximity(reference, mapped, maxDistance, ANGLE_TOLERANCE);
      if (similarity > 0) candidates.push({ reference, probe, similarity });
    }
  }
  const pairedMinutiae = new Set();
  const pairs = [];
  for (const pair of candidates.sort((left, right) => right.similarity - left.similarity)) {
    if (pairedMinutiae.has(pair.reference) || pairedMinutiae.has(pair.probe)) continue;
    pairedMinutiae.add(pair.reference).add(pair.probe);
    pairs.push(pair);
  }
  return pairs;
}

/**
 * Grows a set of paired minutiae outwards from `seedPair`. Returns the `pairs` and the mappings
 * between the two canvases, or null if no pair remains.
 */
export function alignPrints(referencePrint, probePrint, seedPair) {
  let pairs = [seedPair];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    pairs = pairMinutiae(referencePrint, probePrint, fitElasticMapping(pairs));
    if (pairs.length === 0) return null;
  }
  const swappedPairs = pairs.map(({ reference, probe }) => ({
    reference: probe,
    probe: reference,
  }));
  return {
    pairs,
    mapToReference: fitElasticMapping(pairs),
    mapToProbe: fitElasticMapping(swappedPairs),
  };
}
