import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { loadConfig } from '../../src/config/loadConfig.js';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example/',
};

beforeEach(() => Object.assign(process.env, SETTINGS));

test("reads the app's settings", () => {
  assert.deepEqual(loadConfig(), {
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    functionsUrl: 'https://functions.example',
  });
});

for (const name of Object.keys(SETTINGS)) {
  test(`names ${name} when it is missing`, () => {
    delete process.env[name];
    assert.throws(loadConfig, { message: `Invalid configuration: ${name} is not set` });
  });
}
