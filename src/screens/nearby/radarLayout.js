import { getBearing } from '@tich/domain/nearby/geohashCells';

const FITTED_POINT_COUNT = 6;
const MIN_FITTED_RADIUS_METERS = 2_000;
const MAX_PIN_COUNT = 12;
const EDGE_MARGIN = 24;
const MIN_PIN_SPACING = 30;
const MIN_RING_SPACING = 36;
const MIN_METERS_PER_UNIT = 0.5;

/** Returns the least of 1, 2, 5, 10, 20… that is at least `value`. */
function roundUpToScaleStep(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((step) => step >= value);
}

function removeOverlaps(pins) {
  const keptPins = [];
  for (const pin of pins) {
    const isClear = ({ x, y }) => Math.hypot(x - pin.x, y - pin.y) >= MIN_PIN_SPACING;
    if (keptPins.every(isClear)) keptPins.push(pin);
  }
  return keptPins;
}

/**
 * Lays out `points`, nearest first, around `origin` with north up, at a scale that fits the nearest
 * few. `x` and `y` are offsets from the centre. A pin that would cover a nearer one is left out.
 */
export function createRadarLayout({ origin, points, width, height }) {
  const offsets = points.map((point) => {
    const bearing = getBearing(origin, point);
    const eastMeters = Math.sin(bearing) * point.distanceMeters;
    const southMeters = -Math.cos(bearing) * point.distanceMeters;
    const minMetersPerUnit = Math.max(
      Math.abs(eastMeters) / (width / 2 - EDGE_MARGIN),
      Math.abs(southMeters) / (height / 2 - EDGE_MARGIN),
    );
    return { point, eastMeters, southMeters, minMetersPerUnit };
  });
  // One point in another town would shrink the whole neighbourhood to a dot.
  const fittedRadiusMeters = Math.max(MIN_FITTED_RADIUS_METERS, 4 * points[0].distanceMeters);
  const metersPerUnit = Math.max(
    MIN_METERS_PER_UNIT,
    ...offsets
      .slice(0, FITTED_POINT_COUNT)
      .filter(({ point }) => point.distanceMeters <= fittedRadiusMeters)
      .map(({ minMetersPerUnit }) => minMetersPerUnit),
  );
  const pins = offsets
    .filter(({ minMetersPerUnit }) => minMetersPerUnit <= metersPerUnit)
    .map(({ point, eastMeters, southMeters }) => ({
      point,
      x: eastMeters / metersPerUnit,
      y: southMeters / metersPerUnit,
    }));
  const ringMeters = roundUpToScaleStep(MIN_RING_SPACING * metersPerUnit);
  return {
    pins: removeOverlaps(pins).slice(0, MAX_PIN_COUNT),
    ringMeters,
    ringSpacing: ringMeters / metersPerUnit,
  };
}
