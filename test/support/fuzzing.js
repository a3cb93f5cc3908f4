import assert from 'node:assert/strict';
import { test } from 'node:test';

/** A longer run with other inputs: `FUZZ_SEED=7 FUZZ_SCALE=50 npm run test:unit`. */
export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const TIMEOUT_MS = 120_000;
// The memory of the largest deployed function.
const MAX_RSS_KIB = 1024 * 1024;

/** Declares a test that also fails if its inputs exhaust the time or the memory of a function. */
export function defineFuzzTest(title, runInputs) {
  test(title, { timeout: TIMEOUT_MS * FUZZ_SCALE }, async () => {
    await runInputs();
    const { maxRSS } = process.resourceUsage();
    assert.ok(
      maxRSS <= MAX_RSS_KIB,
      `maxRSS must be at most ${MAX_RSS_KIB} KiB, received ${maxRSS}`,
    );
  });
}
