import { MAX_SEARCH_TOKEN_LENGTH } from '../points.js';
import {
  listedIdentificationPointsQuery,
  listedPaymentPointsQuery,
  serviceLevelPointsQuery,
} from '../queries/nearby.js';
import { splitSearchWords } from '../text.js';
import { findNearestPoints } from './nearestPoints.js';

export const LISTED_POINTS_QUERY_BY_KIND = {
  payment: listedPaymentPointsQuery,
  identification: listedIdentificationPointsQuery,
};

const QUERY_LIMIT = 40;
const MAX_COMPARED_TOKEN_COUNT = 5;
const ALL_GEOHASHES = { minGeohash: '0', maxGeohash: '~' };

export function listSearchTokens(searchText) {
  const words = splitSearchWords(searchText);
  return [...new Set(words.map((word) => word.slice(0, MAX_SEARCH_TOKEN_LENGTH)))];
}

/** A query takes one token. This picks the one with the fewest matches, or else the longest. */
async function chooseSearchToken(searchTokens, readPage) {
  if (searchTokens.length < 2) return searchTokens[0];
  const candidates = [...searchTokens]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_COMPARED_TOKEN_COUNT);
  const pages = await Promise.all(
    candidates.map((searchToken) => readPage({ ...ALL_GEOHASHES, searchToken })),
  );
  const matchCounts = pages.map(({ items }) => items.length);
  return candidates[matchCounts.indexOf(Math.min(...matchCounts))];
}

/**
 * Returns a page of the listed points of `kind`, nearest to `origin` first. Each of `searchTokens`
 * must start a word of the name. `filters` may hold `category`, `purpose` and `serviceLevel`.
 * `getPage(definition, values, { limit, cursor })` runs a query.
 */
export async function searchPoints(getPage, search, cursor) {
  const { kind, origin, searchTokens = [], filters = {} } = search;
  const definition =
    filters.serviceLevel && searchTokens.length === 0
      ? serviceLevelPointsQuery
      : LISTED_POINTS_QUERY_BY_KIND[kind];
  const readPage = (values, pageCursor) =>
    getPage(
      definition,
      { ...filters, ...values, isListed: true },
      { limit: QUERY_LIMIT, cursor: pageCursor },
    );
  const searchToken = await chooseSearchToken(searchTokens, readPage);

  return findNearestPoints({
    origin,
    cursor,
    readRange: (range, pageCursor) => readPage({ ...range, searchToken }, pageCursor),
    matchesPoint: (point) =>
      searchTokens.every((token) => point.searchTokens.includes(token)) &&
      (!filters.serviceLevel || point.serviceLevels.includes(filters.serviceLevel)),
  });
}
