import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPresetRange, getRangeBounds } from '../../src/utils/dateRanges.js';

test('presets count from the day in Vietnam', () => {
  const now = Date.parse('2028-02-29T17:00:00Z');
  const expectedDaysByPreset = {
    today: ['2028-03-01', '2028-03-01'],
    yesterday: ['2028-02-29', '2028-02-29'],
    last7Days: ['2028-02-24', '2028-03-01'],
    thisMonth: ['2028-03-01', '2028-03-01'],
    lastMonth: ['2028-02-01', '2028-02-29'],
  };
  for (const [preset, [fromDay, toDay]] of Object.entries(expectedDaysByPreset)) {
    assert.deepEqual(createPresetRange(preset, now), { fromDay, toDay });
  }
});

test("a range's bounds are midnights in Vietnam, and include its last day", () => {
  assert.deepEqual(getRangeBounds({ fromDay: '2027-01-01', toDay: '2027-01-31' }), {
    from: new Date('2026-12-31T17:00:00Z'),
    before: new Date('2027-01-31T17:00:00Z'),
  });
});
