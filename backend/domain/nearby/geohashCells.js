// A cell is a square of `size` degrees whose points share a prefix of geohash bits, so one range
// query reads it.
import { distanceBetween, geohashForLocation } from 'geofire-common';

const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
// geohashForLocation assigns a boundary to the cell below it.
const BOUNDARY_OFFSET_DEGREES = 1e-9;

const HEMISPHERES = [
  { south: -90, west: -180, size: 180 },
  { south: -90, west: 0, size: 180 },
];

export function getDistanceMeters(from, to) {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]) * 1000;
}

/** Returns the initial bearing in radians, clockwise from north, in [-π, π]. */
export function getBearing(from, to) {
  const [fromLat, toLat, lngDelta] = [from.lat, to.lat, to.lng - from.lng].map(
    (degrees) => degrees * RADIANS_PER_DEGREE,
  );
  return Math.atan2(
    Math.sin(lngDelta),
    Math.cos(fromLat) * Math.tan(toLat) - Math.sin(fromLat) * Math.cos(lngDelta),
  );
}

/** Returns the distance from `origin` to the nearest location in `cell`. */
export function getCellDistanceMeters(origin, { south, west, size }) {
  const clampToCell = (value, min) => Math.min(Math.max(value, min), min + size);
  const distances = [west, west + size, clampToCell(origin.lng, west)].flatMap((lng) => {
    // On a sphere, a meridian passes closest to `origin` nearer the pole than origin.lat.
    const closestLat = Math.atan2(
      Math.tan(origin.lat * RADIANS_PER_DEGREE),
      Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE),
    );
    return [south, south + size, clampToCell(closestLat / RADIANS_PER_DEGREE, south)].map((lat) =>
      getDistanceMeters(origin, { lat, lng }),
    );
  });
  return Math.min(...distances);
}

export function getCellHeightMeters(cell) {
  return cell.size * METERS_PER_DEGREE;
}

export function splitCell(cell) {
  const size = cell.size / 2;
  return [cell.west, cell.west + size].flatMap((west) =>
    [cell.south, cell.south + size].map((south) => ({ south, west, size })),
  );
}

/** Returns the few cells, each about as wide as the circle, that cover it. */
export function listCoveringCells(origin, radiusMeters, cells = HEMISPHERES) {
  return cells
    .filter((cell) => getCellDistanceMeters(origin, cell) <= radiusMeters)
    .flatMap((cell) =>
      getCellHeightMeters(cell) * Math.cos(origin.lat * RADIANS_PER_DEGREE) < 2 * radiusMeters
        ? [cell]
        : listCoveringCells(origin, radiusMeters, splitCell(cell)),
    );
}

export function getGeohashRange({ south, west, size }) {
  return {
    minGeohash: geohashForLocation([
      south + BOUNDARY_OFFSET_DEGREES,
      west + BOUNDARY_OFFSET_DEGREES,
    ]),
    maxGeohash: geohashForLocation([south + size, west + size]),
  };
}
