import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { RATE_LIMITS } from '@tich/domain/rateLimits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tich/domain/time';

const NAME_BY_WINDOW_MS = { [MINUTE_MS]: 'minute', [HOUR_MS]: 'hour', [DAY_MS]: 'day' };

function formatRate({ maxCount, windowMs }) {
  const windowName = NAME_BY_WINDOW_MS[windowMs] ?? `${windowMs / MINUTE_MS} minutes`;
  return `${maxCount.toLocaleString('en')} per ${windowName}`;
}

test('docs/limits.md lists exactly the rates of RATE_LIMITS', async () => {
  const page = await readFile(new URL('../../docs/limits.md', import.meta.url), 'utf8');
  const rows = [...page.matchAll(/\| ([^|]+) \| `(\w+)` \|$/gm)];
  assert.deepEqual(
    Object.fromEntries(rows.map(([, rate, name]) => [name, rate])),
    Object.fromEntries(
      Object.entries(RATE_LIMITS).map(([name, limit]) => [name, formatRate(limit)]),
    ),
  );
});
