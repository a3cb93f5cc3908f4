import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayKey, getDayStart, listDayKeys } from '@tich/domain/time';

test('a day starts at midnight in Vietnam', () => {
  assert.equal(getDayKey(new Date('2027-01-07T16:59:59.999Z')), '2027-01-07');
  assert.equal(getDayKey(new Date('2027-01-07T17:00:00Z')), '2027-01-08');
  assert.deepEqual(getDayStart('2027-01-08'), new Date('2027-01-07T17:00:00Z'));
});

test('lists day keys across a leap day', () => {
  assert.deepEqual(listDayKeys('2028-02-28', '2028-03-01'), [
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
