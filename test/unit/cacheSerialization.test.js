import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_PERSISTED_LENGTH,
  MAX_PERSISTED_PAGE_COUNT,
  MAX_PERSISTED_QUERY_COUNT,
  serializeCache,
} from '../../src/services/cacheSerialization.js';

function createQuery(queryHash, { persist = true, ...state } = {}) {
  return {
    queryHash,
    meta: { persist },
    state: { status: 'success', data: [], dataUpdatedAt: 0, ...state },
  };
}

const listStoredQueries = (queries) =>
  JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

test('keeps the pinned queries however old, then the most recent', () => {
  const queries = Array.from({ length: 100 }, (_, index) =>
    createQuery(index, { dataUpdatedAt: index }),
  );
  const hashes = listStoredQueries([...queries, createQuery('profile', { persist: 'pinned' })]).map(
    ({ queryHash }) => queryHash,
  );
  assert.equal(hashes.length, MAX_PERSISTED_QUERY_COUNT);
  assert.deepEqual(hashes.slice(0, 3), ['profile', 99, 98]);
});

test('skips a query that would pass the size limit, and keeps the others', () => {
  const stored = listStoredQueries([
    createQuery('large', { data: 'x'.repeat(MAX_PERSISTED_LENGTH) }),
    createQuery('small'),
  ]);
  assert.deepEqual(
    stored.map(({ queryHash }) => queryHash),
    ['small'],
  );
});

test('keeps only the first pages of a list', () => {
  const pages = Array.from({ length: 20 }, (_, index) => index);
  const [{ state }] = listStoredQueries([
    createQuery('list', { data: { pages, pageParams: pages } }),
  ]);
  const expectedPages = pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  assert.deepEqual(state.data, { pages: expectedPages, pageParams: expectedPages });
});

test('keeps the last data of a query whose refetch failed, without the error', () => {
  const [{ state }] = listStoredQueries([
    createQuery('wallets', { data: [1], status: 'error', error: { code: 'noConnection' } }),
  ]);
  assert.deepEqual([state.status, state.error, state.data], ['success', null, [1]]);
});
