import { geohashForLocation } from 'geofire-common';
import { splitSearchWords } from './text.js';

export const PAYMENT_POINT_CATEGORIES = ['store', 'school', 'hospital', 'transport', 'public'];

export const MAX_SEARCH_TOKEN_LENGTH = 12;

function listPrefixes(word) {
  const length = Math.min(word.length, MAX_SEARCH_TOKEN_LENGTH);
  return Array.from({ length }, (_, index) => word.slice(0, index + 1));
}

/** Returns the fields by which Nearby finds a point. Write them with its name and location. */
export function createPointIndexFields({ name, lat, lng }) {
  return {
    geohash: geohashForLocation([lat, lng]),
    searchTokens: [...new Set(splitSearchWords(name).flatMap(listPrefixes))],
  };
}
