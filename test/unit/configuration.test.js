import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfiguration } from '../../backend/configuration.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';

const environment = createDevEnvironment({
  smsUrl: 'http://127.0.0.1:1',
  bankUrl: 'http://127.0.0.1:2',
});

for (const variableName of Object.keys(environment)) {
  test(`names ${variableName} when it is missing`, () => {
    assert.throws(() => loadConfiguration({ ...environment, [variableName]: undefined }), {
      message: `Invalid configuration: ${variableName} is not set`,
    });
  });
}

test('names a malformed secret without its value', () => {
  assert.throws(() => loadConfiguration({ ...environment, CREDENTIAL_HASH_KEY: 'too-short' }), {
    message: 'Invalid configuration: CREDENTIAL_HASH_KEY must be 64 hexadecimal digits',
  });
});

test('takes the highest version of a key ring as current', () => {
  const CARD_MASTER_KEYS = `10:${'aa'.repeat(16)},9:${'bb'.repeat(16)}`;
  const { cardMasterKeys } = loadConfiguration({ ...environment, CARD_MASTER_KEYS }).secrets;
  assert.equal(cardMasterKeys.currentVersion, 10);
  assert.deepEqual(cardMasterKeys.keys.get(9), Buffer.alloc(16, 0xbb));
});
