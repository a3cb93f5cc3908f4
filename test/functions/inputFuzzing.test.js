import assert from 'node:assert/strict';
import { after } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { endpoints } from '../../backend/controllers/endpoints.js';
import { SUCCEEDING_ROWS } from '../access/functionTable/functionRows.js';
import { generateMutations } from '../access/mutations.js';
import { findSecrets } from '../access/secrets.js';
import { createData, startWorld } from '../access/startWorld.js';
import { FUZZ_SCALE, FUZZ_SEED, defineFuzzTest } from '../support/fuzzing.js';

const ACCEPTED_SAMPLE_SIZE = 8;
const REFUSED_SAMPLE_SIZE = 2;

const { backend, callers, resources, sendData } = await startWorld();
after(() => backend.stop());

function chooseSample(items, sampleSize) {
  const length = Math.min(items.length, sampleSize * FUZZ_SCALE);
  const subarrays = fc.shuffledSubarray(items, { minLength: length, maxLength: length });
  return fc.sample(subarrays, { seed: FUZZ_SEED, numRuns: 1 })[0];
}

/**
 * Every mutation goes through the endpoint's schema. The function is called with a sample of those
 * that pass, which reach its service, and of those that do not.
 */
function chooseMutations(name, data) {
  const { schema } = endpoints[name];
  const [accepted, refused] = [[], []];
  for (const mutation of generateMutations(data)) {
    (schema?.safeParse(mutation.result).success ? accepted : refused).push(mutation);
  }
  return [
    ...chooseSample(accepted, ACCEPTED_SAMPLE_SIZE),
    ...chooseSample(refused, REFUSED_SAMPLE_SIZE),
  ];
}

/** Without a new signature, changed params would stop at the proof. */
function signMutation(row, { account }, { path, result }) {
  const needsSignature = row.proofs && !row.proof && path[0] === 'params' && result.params;
  return needsSignature ? account.createEnvelope(row.name, result.params) : result;
}

for (const row of SUCCEEDING_ROWS) {
  defineFuzzTest(`${row.title} accepts a mutated input or refuses it with a code`, async () => {
    const caller = callers[row.callerName];
    const violations = [];
    for (const mutation of chooseMutations(row.name, createData(resources, row, caller))) {
      const { code, error } = await sendData(row.name, signMutation(row, caller, mutation), caller);
      if (code === 'internal' || findSecrets(resources, error?.message ?? '').length > 0) {
        const replacement = inspect(mutation.replacement, {
          maxStringLength: 100,
          maxArrayLength: 2,
        });
        violations.push(`${mutation.path.join('.')} = ${replacement}: ${error.message}`);
      }
    }
    assert.deepEqual(violations, []);
    assert.equal({}.isPolluted, undefined);
  });
}
