import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBearing } from '@tich/domain/nearby/geohashCells';
import { MAX_READ_COUNT_PER_PAGE, NEARBY_PAGE_SIZE } from '@tich/domain/nearby/nearestPoints';
import { listSearchTokens, searchPoints } from '@tich/domain/nearby/pointSearch';
import { planQuery } from '@tich/domain/queryPlan';
import fc from 'fast-check';
import { createRadarLayout } from '../../src/screens/nearby/radarLayout.js';
import {
  CITY_CENTER,
  createCityLocations,
  createCityPoints,
  createListedPoint,
  sortIdsByDistance,
} from '../support/cityPoints.js';

const OPERATORS = {
  '==': (field, value) => field === value,
  '>=': (field, value) => field >= value,
  '<=': (field, value) => field <= value,
  'array-contains': (field, value) => field.includes(value),
};

/** Runs searches on `points` in memory, and counts the documents that they read. */
function createDatabase(points) {
  const sortedPoints = points.toSorted((first, second) =>
    first.geohash < second.geohash ? -1 : 1,
  );
  const database = { readCount: 0 };

  function getPage(definition, values, { limit, cursor = 0 }) {
    const { filters } = planQuery(definition, values);
    assert.ok(filters.filter(([, operator]) => operator === 'array-contains').length <= 1);
    const items = sortedPoints
      .filter((point) =>
        filters.every(([field, operator, value]) => OPERATORS[operator](point[field], value)),
      )
      .slice(cursor, cursor + limit);
    database.readCount += items.length;
    return { items, nextCursor: items.length === limit ? cursor + limit : null };
  }

  database.searchPage = (search, cursor) =>
    searchPoints(getPage, { kind: 'payment', origin: CITY_CENTER, ...search }, cursor);
  database.searchAllIds = async (search, cursor) => {
    const { items, nextCursor } = await database.searchPage(search, cursor);
    return [
      ...listIds(items),
      ...(nextCursor ? await database.searchAllIds(search, nextCursor) : []),
    ];
  };
  return database;
}

const listIds = (points) => points.map(({ id }) => id);
const cityPoints = createCityPoints(10_000);

test('the pages together equal a brute-force sort, anywhere on Earth', async () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
  const location = fc.record({ lat: degrees(90), lng: degrees(180) });
  const property = fc.asyncProperty(
    location,
    fc.array(location, { maxLength: 150, size: 'max' }),
    async (origin, locations) => {
      const points = locations.map(createListedPoint);
      assert.deepEqual(
        await createDatabase(points).searchAllIds({ origin }),
        sortIdsByDistance(points, origin),
      );
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 60 });
});

test('the pages together equal a brute-force sort in a city', async () => {
  const points = cityPoints.slice(0, 500);
  for (const origin of createCityLocations(4, 2)) {
    assert.deepEqual(
      await createDatabase(points).searchAllIds({ origin }),
      sortIdsByDistance(points, origin),
    );
  }
});

for (const [description, origin, maxReadCount] of [
  ['in the centre', CITY_CENTER, 250],
  ['90 km outside', { lat: 20.861, lng: 106.682 }, 1_000],
]) {
  test(`reads few of a city's 10,000 points from ${description}`, async () => {
    const database = createDatabase(cityPoints);
    const { items } = await database.searchPage({ origin });
    assert.deepEqual(
      listIds(items),
      sortIdsByDistance(cityPoints, origin).slice(0, NEARBY_PAGE_SIZE),
    );
    assert.ok(database.readCount <= maxReadCount, `readCount is ${database.readCount}`);
  });
}

test('lists each of 130 points at one location exactly once', async () => {
  const points = Array(130).fill(CITY_CENTER).map(createListedPoint);
  assert.deepEqual(await createDatabase(points).searchAllIds({}), listIds(points).sort());
});

test('finds a name by any words or their beginnings, with or without accents', async () => {
  const names = ['Cà phê Góc Phố', 'Phở Bà Lan', 'Góc Đọc Sách', 'Internationalisation Café'];
  const database = createDatabase(
    names.map((name, index) => createListedPoint({ ...CITY_CENTER, name }, index)),
  );
  for (const [searchText, expectedIds] of [
    ['goc pho', ['point0']],
    ['PHỐ  góc!', ['point0']],
    ['Góc Phố'.normalize('NFD'), ['point0']],
    ['pho', ['point0', 'point1']],
    ['doc sa', ['point2']],
    ['internationalisation', ['point3']],
    ['goc lan', []],
  ]) {
    const searchTokens = listSearchTokens(searchText);
    assert.deepEqual(await database.searchAllIds({ searchTokens }), expectedIds, searchText);
  }
});

test('queries by the rarest word of a name', async () => {
  const database = createDatabase(cityPoints);
  const searchTokens = listSearchTokens('nha thuoc 7001');
  assert.deepEqual(await database.searchAllIds({ searchTokens }), ['point7001']);
  assert.ok(database.readCount < 100, `readCount is ${database.readCount}`);
});

test('combines a purpose, a service level and a name, and omits unlisted points', async () => {
  const clinic = {
    ...CITY_CENTER,
    name: 'Phòng khám',
    purpose: 'service',
    serviceLevels: ['Ưu tiên'],
  };
  const variations = [
    {},
    { isListed: false },
    { purpose: 'entry' },
    { serviceLevels: [] },
    { name: 'Bưu điện' },
  ];
  const database = createDatabase(
    variations.map((fields, index) => createListedPoint({ ...clinic, ...fields }, index)),
  );
  const search = {
    kind: 'identification',
    filters: { purpose: 'service', serviceLevel: 'Ưu tiên' },
  };
  assert.deepEqual(await database.searchAllIds(search), ['point0', 'point4']);
  assert.deepEqual(await database.searchAllIds({ ...search, searchTokens: ['kham'] }), ['point0']);
});

test('stops at the read limit and reports an incomplete result', async () => {
  const points = createCityLocations(8_000, 3).map((location, index) =>
    createListedPoint({ ...location, name: index % 2 ? 'Phở' : 'Bún' }, index),
  );
  const database = createDatabase(points);
  const page = await database.searchPage({ searchTokens: ['pho', 'bun'] });
  assert.deepEqual(page, { items: [], nextCursor: null, isIncomplete: true });
  assert.ok(
    database.readCount < 1.1 * MAX_READ_COUNT_PER_PAGE,
    `readCount is ${database.readCount}`,
  );
});

test('measures a bearing clockwise from north', () => {
  const origin = { lat: 0, lng: 100 };
  const targets = [
    { lat: 1, lng: 100 },
    { lat: 0, lng: 101 },
    { lat: -1, lng: 100 },
    { lat: 0, lng: 99 },
  ];
  assert.deepEqual(
    targets.map((target) => getBearing(origin, target) / Math.PI),
    [0, 0.5, 1, -0.5],
  );
});

test('draws the nearest point, and keeps pins inside the frame on their own sides', async () => {
  for (const origin of createCityLocations(10, 4)) {
    const { items: points } = await createDatabase(cityPoints).searchPage({ origin });
    const { pins } = createRadarLayout({ origin, points, width: 288, height: 196 });
    assert.equal(pins[0].point, points[0]);
    for (const { point, x, y } of pins) {
      assert.ok(Math.abs(x) <= 122 && Math.abs(y) <= 76, `pin is at ${x}, ${y}`);
      assert.equal(Math.sign(x), Math.sign(point.lng - origin.lng));
      assert.equal(Math.sign(y), Math.sign(origin.lat - point.lat));
    }
  }
});
