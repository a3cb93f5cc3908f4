import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT_DIRECTORY } from '../../dev/stack/stack.js';
import { runExpo } from './runExpo.js';

// expo-dev-client adds this for Metro, and a build phase removes it from a release build.
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';

const config = JSON.parse((await runExpo(['config', '--type', 'introspect', '--json'])).stdout);

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package.json')));
  return Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*?android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name);
}

test('Android declares only the permissions that Tích uses', () => {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const names = new Set([
    ...listLibraryPermissions(),
    ...entries.map(({ $ }) => $['android:name']),
  ]);
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);

  assert.deepEqual([...names].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'NFC',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('iOS has each permission text in both languages, and no background mode', () => {
  const { infoPlist } = config.ios;
  const texts = Object.fromEntries(
    Object.entries(infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_KEY,
    ),
  );
  assert.deepEqual(texts, config.locales.en.ios);
  assert.deepEqual(Object.keys(config.locales.vi.ios), Object.keys(config.locales.en.ios));
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});
