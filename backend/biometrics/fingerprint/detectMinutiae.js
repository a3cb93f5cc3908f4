// Where a ridge ends or forks, one more ridge leaves a small loop than enters it, so the ridge phase
// winds by 2π around that point. Unlike the end of a thinned line, such a singularity stays where
// it is when pressure turns an ending into a fork, or the lighting makes ridges bright.
import { applyBoxBlur } from './filters.js';
import {
  FIELD_SIZE,
  FIELD_STEP,
  measureSquaredDistance,
  RIDGE_PERIOD,
  TWO_PI,
  wrapAngle,
} from './geometry.js';
import { computeRidgePhase } from './ridgePhase.js';

const MIN_COVERAGE = 0.55;
const MIN_QUALITY = 0.35;
const FULL_QUALITY = 0.75;
const QUALITY_RADIUS = 5;
const MIN_SEPARATION = 8;

// prettier-ignore
const LOOP_OFFSETS = [[0, 0], [1, 0], [1, 1], [0, 1]];
const CARRIER_PHASE_STEP = (TWO_PI * FIELD_STEP) / RIDGE_PERIOD;

/** Returns how many times the phase winds around the cell whose top left sample is `index`. */
function computeWindingNumber(phase, orientation, index) {
  const angle = orientation[index];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const residuals = LOOP_OFFSETS.map(([x, y]) => {
    const cornerIndex = index + y * FIELD_SIZE + x;
    // An orientation is defined modulo π, and the phase changes sign where it wraps.
    const sign = Math.abs(orientation[cornerIndex] - angle) > Math.PI / 2 ? -1 : 1;
    return sign * phase[cornerIndex] - CARRIER_PHASE_STEP * (x * cosine + y * sine);
  });
  const winding = residuals.reduce(
    (sum, residual, corner) => sum + wrapAngle(residual - residuals.at(corner - 1)),
    0,
  );
  return Math.round(winding / TWO_PI);
}

/** A pore, a cut or noise makes singularities in close pairs. */
function isIsolated(minutia, minutiae) {
  return minutiae.every(
    (other) => other === minutia || measureSquaredDistance(minutia, other) > MIN_SEPARATION ** 2,
  );
}

/** Returns `{ x, y, angle, quality }` for each minutia, the most reliable first. */
export function detectMinutiae(ridgeField) {
  const { orientation, coverage } = ridgeField;
  const { phase, amplitude } = computeRidgePhase(ridgeField);
  const clarity = applyBoxBlur(
    { data: amplitude, width: FIELD_SIZE, height: FIELD_SIZE },
    QUALITY_RADIUS,
  ).data;
  const minutiae = [];
  for (let y = 0; y < FIELD_SIZE - 1; y++) {
    for (let x = 0, index = y * FIELD_SIZE; x < FIELD_SIZE - 1; x++, index++) {
      const hasPhase = amplitude[index] > 0 && amplitude[index + FIELD_SIZE + 1] > 0;
      if (!hasPhase || coverage[index] < MIN_COVERAGE || clarity[index] < MIN_QUALITY) continue;
      const windingNumber = computeWindingNumber(phase, orientation, index);
      if (windingNumber === 0) continue;
      minutiae.push({
        x: (x + 0.5) * FIELD_STEP,
        y: (y + 0.5) * FIELD_STEP,
        angle: orientation[index] + (windingNumber * Math.PI) / 2,
        quality: Math.min(1, (clarity[index] - MIN_QUALITY) / (FULL_QUALITY - MIN_QUALITY)),
      });
    }
  }
  return minutiae
    .filter((minutia) => isIsolated(minutia, minutiae))
    .sort((left, right) => right.quality - left.quality);
}
