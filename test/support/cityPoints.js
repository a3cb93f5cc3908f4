import { createPointIndexFields, PAYMENT_POINT_CATEGORIES } from '@tich/domain/points';
import { distanceBetween } from 'geofire-common';
import { createRandom } from '../../dev/samples/random.js';

export const CITY_CENTER = { lat: 21.0285, lng: 105.8542 };

// About 5 km. Density falls from the centre as a Gaussian.
const STANDARD_DEVIATION_DEGREES = 0.045;
const NAME_PREFIXES = [
  'Cà phê',
  'Nhà thuốc',
  'Tạp hoá',
  'Quán phở',
  'Bãi xe',
  'Căng tin',
  'Nhà sách',
];

export function createCityLocations(count, seed) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => {
    const radius = STANDARD_DEVIATION_DEGREES * Math.sqrt(-2 * Math.log(1 - random.next()));
    const angle = random.between(0, 2 * Math.PI);
    return {
      lat: CITY_CENTER.lat + radius * Math.cos(angle),
      lng: CITY_CENTER.lng + radius * Math.sin(angle),
    };
  });
}

export function createListedPoint(fields, index) {
  const point = {
    id: `point${index}`,
    name: `${NAME_PREFIXES[index % NAME_PREFIXES.length]} ${index}`,
    category: PAYMENT_POINT_CATEGORIES[index % PAYMENT_POINT_CATEGORIES.length],
    isListed: true,
    ...fields,
  };
  return { ...point, ...createPointIndexFields(point) };
}

export function createCityPoints(count) {
  return createCityLocations(count, 1).map(createListedPoint);
}

/** The reference result: the ids of all `points`, by a brute-force sort on distance. */
export function sortIdsByDistance(points, origin) {
  return points
    .map(({ id, lat, lng }) => ({
      id,
      distance: distanceBetween([origin.lat, origin.lng], [lat, lng]) * 1000,
    }))
    .sort((first, second) => first.distance - second.distance || (first.id < second.id ? -1 : 1))
    .map(({ id }) => id);
}
