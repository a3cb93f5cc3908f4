import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { listQueryShapes } from '../../dev/indexes/queryShapes.js';

// Firestore's limit on composite indexes, and on single-field configurations, without billing.
const MAX_CONFIGURATION_COUNT = 200;

const PAYMENT_COLLECTIONS = [
  'bankBookings',
  'bankCredits',
  'bankTransfers',
  'journalEntries',
  'nameEnquiries',
  'orders',
  'paymentRequests',
  'quotes',
  'rateLimits',
  'requests',
  'transactions',
  'wallets',
];

const { indexes, fieldOverrides } = JSON.parse(
  await readFile(new URL('../../firestore.indexes.json', import.meta.url)),
);

test('every declared query has its index; `npm run indexes` writes them', async () => {
  const singleFieldIndexes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const hasIndex = ({ collectionGroup, queryScope, fields }) =>
    fields.length === 0 ||
    [...indexes, ...singleFieldIndexes].some((index) =>
      isDeepStrictEqual(index, { collectionGroup, queryScope, fields }),
    );
  const shapes = await listQueryShapes();
  assert.deepEqual(
    shapes.filter((shape) => !hasIndex(shape)).map(({ name }) => name),
    [],
  );
});

test("a wallet's statement is indexed by owner and wallet, newest first", () => {
  const expectedFields = [
    { fieldPath: 'ownerId', order: 'ASCENDING' },
    { fieldPath: 'walletId', order: 'ASCENDING' },
    { fieldPath: 'createdAt', order: 'DESCENDING' },
  ];
  assert.ok(
    indexes.some(
      ({ collectionGroup, fields }) =>
        collectionGroup === 'transactions' && isDeepStrictEqual(fields, expectedFields),
    ),
  );
});

test('in each index that a payment writes, a random field comes before any time', () => {
  const isSequential = (fieldPath) => /At$|^dayKey$/.test(fieldPath);
  const isRandom = (fieldPath) => /Id$|^shard$/.test(fieldPath);
  for (const collectionName of PAYMENT_COLLECTIONS) {
    const isInCollection = ({ collectionGroup }) => collectionGroup === collectionName;
    const [defaultOverride, ...overrides] = fieldOverrides.filter(isInCollection);
    assert.deepEqual([defaultOverride.fieldPath, defaultOverride.indexes], ['*', []]);
    const leadingFieldPaths = [
      ...overrides.filter((override) => override.indexes.length > 0).map((override) => [override]),
      ...indexes.filter(isInCollection).map(({ fields }) => fields),
    ].map(
      (fields) =>
        fields.find(({ fieldPath }) => isSequential(fieldPath) || isRandom(fieldPath))?.fieldPath,
    );
    assert.deepEqual(leadingFieldPaths.filter(isSequential), [], collectionName);
  }
});

test("the configuration is within Firestore's limits", () => {
  assert.ok(indexes.length <= MAX_CONFIGURATION_COUNT);
  assert.ok(fieldOverrides.length <= MAX_CONFIGURATION_COUNT);
});
