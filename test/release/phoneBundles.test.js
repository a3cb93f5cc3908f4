import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { DEFAULT_PIN } from '../../dev/client/createBackendClient.js';
import { TEST_LOGINS } from '../../dev/seed/neighbourhood.js';
import { ROOT_DIRECTORY } from '../../dev/stack/stack.js';
import { runExpo } from './runExpo.js';

const PRODUCTION_SOURCE_PATTERN =
  /^\/(index\.js$|App\.js$|src\/|assets\/|backend\/domain\/|node_modules\/)/;

const DEV_TEXTS = [
  'demo-tich',
  'standIn:',
  `'${DEFAULT_PIN}'`,
  TEST_LOGINS.payer.phone,
  createDevEnvironment({}).BANK_API_SECRET,
];

async function exportBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  await runExpo([
    'export',
    '--platform',
    platform,
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const readOutput = (fileName) => readFile(path.join(outputDirectory, fileName), 'utf8');
  const { bundle } = JSON.parse(await readOutput('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(await readOutput(`${bundle}.map`));
  // Metro's virtual modules have no leading slash.
  return {
    code: await readOutput(bundle),
    filePaths: sources.filter((source) => source.startsWith('/')),
  };
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the production entry and nothing from dev/ or the server`, async () => {
    const { code, filePaths } = await exportBundle(platform);
    assert.ok(filePaths.includes('/src/adapters/nfcAdapter.js'));
    assert.deepEqual(
      filePaths.filter((filePath) => !PRODUCTION_SOURCE_PATTERN.test(filePath)),
      [],
    );
    assert.deepEqual(
      DEV_TEXTS.filter((text) => code.includes(text)),
      [],
    );
  });
}
