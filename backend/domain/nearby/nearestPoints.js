import {
  getCellDistanceMeters,
  getCellHeightMeters,
  getDistanceMeters,
  getGeohashRange,
  listCoveringCells,
  splitCell,
} from './geohashCells.js';

export const NEARBY_PAGE_SIZE = 20;
export const MAX_READ_COUNT_PER_PAGE = 3_000;

const SEARCH_RADII_METERS = [300, 1_200, 5_000, 40_000, Infinity];
const MIN_CELL_HEIGHT_METERS = 50;
const PARALLEL_QUERY_COUNT = 4;

function comparePoints(first, second) {
  if (first.id === second.id) return 0;
  return first.distanceMeters - second.distanceMeters || (first.id < second.id ? -1 : 1);
}

/** Keeps the nearest matching points past `cursor`, of all those that are added. */
function createRanking({ origin, cursor, matchesPoint }) {
  const ranking = { points: [], readCount: 0 };
  return Object.assign(ranking, {
    addPoints(points) {
      const candidates = points
        .filter(matchesPoint)
        .map((point) => ({ ...point, distanceMeters: getDistanceMeters(origin, point) }))
        .filter((point) => !cursor || comparePoints(point, cursor) > 0);
      const pointById = new Map(
        [...ranking.points, ...candidates].map((point) => [point.id, point]),
      );
      ranking.points = [...pointById.values()].sort(comparePoints).slice(0, NEARBY_PAGE_SIZE);
      ranking.readCount += Math.max(1, points.length);
    },

    /** Returns the distance past which no point can enter the page. */
    getBoundMeters: () => ranking.points[NEARBY_PAGE_SIZE - 1]?.distanceMeters ?? Infinity,
  });
}

/** Reads one page of `cell`, and returns the cells that hold the rest of its points. */
async function readCell({ readRange }, ranking, cell) {
  const { items, nextCursor } = await readRange(getGeohashRange(cell), cell.cursor);
  ranking.addPoints(items);
  if (!nextCursor) return [];
  if (getCellHeightMeters(cell) < MIN_CELL_HEIGHT_METERS) return [{ ...cell, cursor: nextCursor }];
  return splitCell(cell).filter((part) => getGeohashRange(part).maxGeohash >= items.at(-1).geohash);
}

/** Reads the circle's cells, nearest first. Returns false if it reaches the read limit. */
async function searchCircle(search, ranking, radiusMeters) {
  const addDistance = (cell) => ({
    ...cell,
    distanceMeters: getCellDistanceMeters(search.origin, cell),
  });
  let cells = listCoveringCells(search.origin, radiusMeters).map(addDistance);
  while (ranking.readCount < MAX_READ_COUNT_PER_PAGE) {
    const maxDistanceMeters = Math.min(radiusMeters, ranking.getBoundMeters());
    cells = cells
      .filter(({ distanceMeters }) => distanceMeters <= maxDistanceMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
    if (cells.length === 0) return true;
    const nearestCells = cells.splice(0, PARALLEL_QUERY_COUNT);
    const unreadCells = await Promise.all(
      nearestCells.map((cell) => readCell(search, ranking, cell)),
    );
    cells.push(...unreadCells.flat().map(addDistance));
  }
  return false;
}

/**
 * Returns the page of points nearest to `origin`, or the page after `cursor`. The circle widens
 * until the page is full. A crowded cell is split and never read whole, so the cost depends little
 * on the density.
 *
 * `readRange({ minGeohash, maxGeohash }, cursor)` resolves to `{ items, nextCursor }` in geohash
 * order, and `matchesPoint` applies the filters that the query cannot.
 */
export async function findNearestPoints(search) {
  const ranking = createRanking(search);
  const startMeters = search.cursor?.distanceMeters ?? 0;
  for (const stepMeters of SEARCH_RADII_METERS) {
    const radiusMeters = Math.min(startMeters + stepMeters, ranking.getBoundMeters());
    if (!(await searchCircle(search, ranking, radiusMeters))) {
      return { items: ranking.points, nextCursor: null, isIncomplete: true };
    }
    if (ranking.getBoundMeters() <= radiusMeters) break;
  }
  const lastPoint = ranking.points[NEARBY_PAGE_SIZE - 1];
  return {
    items: ranking.points,
    nextCursor: lastPoint ? { id: lastPoint.id, distanceMeters: lastPoint.distanceMeters } : null,
    isIncomplete: false,
  };
}
