// A print is resampled onto a square canvas on which its ridges have a fixed mean period. Lengths
// in the other fingerprint modules are in pixels of that canvas, each about 0.05 mm of skin.
export const RIDGE_PERIOD = 9;
export const CANVAS_SIZE = 440;

/** Orientation, quality and phase are computed at every `FIELD_STEP`-th pixel. */
export const FIELD_STEP = 2;
export const FIELD_SIZE = CANVAS_SIZE / FIELD_STEP;

export const TWO_PI = 2 * Math.PI;

/** Returns the equivalent of `angle` in [-π, π]. */
export function wrapAngle(angle) {
  return angle - TWO_PI * Math.floor(angle / TWO_PI + 0.5);
}

export function measureSquaredDistance(from, to) {
  return (to.x - from.x) ** 2 + (to.y - from.y) ** 2;
}

export function getFieldIndex(x, y) {
  return Math.floor(y / FIELD_STEP) * FIELD_SIZE + Math.floor(x / FIELD_STEP);
}

/** Returns the difference, in [0, π/2], between two orientations, which are defined modulo π. */
export function measureOrientationDifference(from, to) {
  return Math.abs(wrapAngle(2 * (to - from))) / 2;
}

/** Returns 1 for minutiae that coincide, falling to 0 at `maxDistance` or at `maxAngle`. */
export function measureProximity(from, to, maxDistance, maxAngle) {
  const positionTerm = 1 - measureSquaredDistance(from, to) / maxDistance ** 2;
  if (positionTerm <= 0) return 0;
  const angleTerm = 1 - (wrapAngle(to.angle - from.angle) / maxAngle) ** 2;
  return angleTerm <= 0 ? 0 : (positionTerm * angleTerm) ** 2;
}
