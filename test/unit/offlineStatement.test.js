import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFLINE_TRANSACTION_COUNT } from '@tich/domain/queries/statement';
import {
  createOfflineStatement,
  mergeRecentTransactions,
} from '../../src/utils/offlineStatement.js';

// The latest first, at the times 100, 99, … 1. Those at even times are deposits.
const FULL_COPY = Array.from({ length: OFFLINE_TRANSACTION_COUNT }, (_, index) => ({
  id: `stored${index}`,
  status: 'succeeded',
  createdAt: OFFLINE_TRANSACTION_COUNT - index,
  walletId: 'phone',
  ...(index % 2 === 0
    ? { type: 'deposit', moneyIn: 7, moneyOut: 0 }
    : { type: 'payment', moneyIn: 0, moneyOut: 5 }),
}));

test('applies a half-open period and the fields that are set', () => {
  const filter = { from: new Date(10), before: new Date(14), type: 'deposit', walletId: null };
  const { transactions, totals } = createOfflineStatement(FULL_COPY, filter);
  assert.deepEqual(
    transactions.map(({ createdAt }) => createdAt),
    [12, 10],
  );
  assert.deepEqual(totals, { moneyIn: 14, moneyOut: 0 });
});

test('has no totals if an evicted transaction could lie in the period', () => {
  assert.equal(createOfflineStatement(FULL_COPY, {}).totals, undefined);
  assert.equal(createOfflineStatement(FULL_COPY, { from: new Date(1) }).totals, undefined);
});

test('has totals for all time if the copy holds the whole history', () => {
  assert.deepEqual(createOfflineStatement(FULL_COPY.slice(0, 3), {}).totals, {
    moneyIn: 14,
    moneyOut: 5,
  });
});

/** Returns the five newest transactions after `newCount` more than FULL_COPY holds. */
function createRecentTransactions(newCount, fields) {
  const newTransactions = Array.from({ length: newCount }, (_, index) => ({
    id: `new${index}`,
    createdAt: 200 - index,
    ...fields,
  }));
  return [...newTransactions, ...FULL_COPY].slice(0, 5);
}

test('merges new transactions in, and evicts the oldest', () => {
  const recentTransactions = createRecentTransactions(4, { status: 'pending' });
  assert.deepEqual(mergeRecentTransactions(FULL_COPY, recentTransactions), [
    ...recentTransactions,
    ...FULL_COPY.slice(1, -4),
  ]);
});

test('settles a pending transaction, whichever list is the older read', () => {
  const pendingCopy = FULL_COPY.with(2, { ...FULL_COPY[2], status: 'pending' });
  assert.deepEqual(mergeRecentTransactions(pendingCopy, FULL_COPY.slice(0, 5)), FULL_COPY);
  assert.deepEqual(mergeRecentTransactions(FULL_COPY, pendingCopy.slice(0, 5)), FULL_COPY);
});

test('needs a new read after a possible gap or a reversal', () => {
  assert.equal(mergeRecentTransactions(FULL_COPY, createRecentTransactions(5)), null);
  assert.equal(
    mergeRecentTransactions(FULL_COPY, createRecentTransactions(1, { type: 'reversal' })),
    null,
  );
});
