import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { execa } from 'execa';
import { endpoints } from '../../backend/controllers/endpoints.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { encodeSample } from '../../dev/samples/encodeSample.js';
import { ROOT_DIRECTORY } from '../../dev/stack/stack.js';

// Loading the entry opens no connection, so nothing listens here.
const UNUSED_URL = 'http://127.0.0.1:1';
const SETTINGS = createDevEnvironment({ smsUrl: UNUSED_URL, bankUrl: UNUSED_URL });

const LIST_FUNCTIONS_SCRIPT = 'console.log(JSON.stringify(Object.keys(require("./"))))';

const MATCH_FACES_SCRIPT = `
  import('./biometrics/modalities.js').then(async ({ extractCapture, loadModality }) => {
    const face = await loadModality('face');
    const extractFile = (name) => extractCapture(face, require('node:fs').readFileSync(name + '.jpg'));
    const { template } = await extractFile('enrolled');
    const checkMatch = async (name) => face.compareFeatures(template, await extractFile(name)) >= face.threshold;
    console.log(JSON.stringify({ same: await checkMatch('same'), other: await checkMatch('other') }));
  });`;

const packageDirectory = await mkdtemp(path.join(tmpdir(), 'tich-backend-'));

async function runInPackage(script, settings) {
  const env = { ...settings, GCLOUD_PROJECT: 'demo-package', METADATA_SERVER_DETECTION: 'none' };
  const options = { cwd: packageDirectory, env, extendEnv: false };
  return JSON.parse((await execa(process.execPath, ['--eval', script], options)).stdout);
}

before(async () => {
  const { functions } = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.json')));
  for (const command of functions.predeploy)
    await execa(command, { cwd: ROOT_DIRECTORY, shell: true });
  await cp(path.join(ROOT_DIRECTORY, functions.source), packageDirectory, {
    recursive: true,
    filter: (source) =>
      !functions.ignore.some((pattern) => path.matchesGlob(path.basename(source), pattern)),
  });
  await execa('npm', ['ci', '--omit=dev', '--ignore-scripts', '--prefer-offline', '--no-audit'], {
    cwd: packageDirectory,
  });
});

after(() => rm(packageDirectory, { recursive: true }));

test('the installed package exports every function from its production entry', async () => {
  assert.deepEqual(await runInPackage(LIST_FUNCTIONS_SCRIPT, SETTINGS), Object.keys(endpoints));
});

test('the Firebase CLI can list the functions without the settings', async () => {
  const functionNames = await runInPackage(LIST_FUNCTIONS_SCRIPT, {
    FUNCTIONS_CONTROL_API: 'true',
  });
  assert.deepEqual(functionNames, Object.keys(endpoints));
});

test('a missing setting stops the production entry, which names it', async () => {
  const settings = { ...SETTINGS, BANK_URL: undefined };
  await assert.rejects(runInPackage(LIST_FUNCTIONS_SCRIPT, settings), /BANK_URL is not set/);
});

test('the installed package matches a face and refuses another', async () => {
  const personByName = { enrolled: 'same', same: 'same', other: 'other' };
  for (const [captureSeed, [name, person]] of Object.entries(personByName).entries()) {
    const image = await encodeSample('face', { person, captureSeed });
    await writeFile(path.join(packageDirectory, `${name}.jpg`), image);
  }
  assert.deepEqual(await runInPackage(MATCH_FACES_SCRIPT), { same: true, other: false });
});
