import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { ensureModels } from '../../backend/biometrics/inference/ensureModels.js';
import { createMovableClock } from './movableClock.js';
import { startServerProcess } from './processes.js';
import { createStackEnvironment, getFunctionsUrl, HOST, ROOT_DIRECTORY } from './stack.js';

function createEmulatorConfiguration({ ports, stateDirectory }) {
  const emulatorNames = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: {
      source: path.relative(stateDirectory, path.join(ROOT_DIRECTORY, 'dev/backend')),
      runtime: 'nodejs22',
    },
    emulators: {
      ...Object.fromEntries(emulatorNames.map((name) => [name, { host: HOST, port: ports[name] }])),
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** A `firebase` command outside node_modules comes first: it may have the emulator's JAR already. */
function createSearchPath() {
  const directories = process.env.PATH.split(path.delimiter);
  return [
    ...directories.filter((directory) => !directory.includes('node_modules')),
    path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
  ].join(path.delimiter);
}

export async function checkJava() {
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new Error('Java was not found: install Java 11 or later for the Firestore emulator.');
  }
}

/** Writes the files that the emulators read: their configuration, the clock and the models. */
export async function prepareStack(stack) {
  await ensureModels();
  await mkdir(stack.stateDirectory, { recursive: true });
  await writeFile(
    path.join(stack.stateDirectory, 'firebase.json'),
    JSON.stringify(createEmulatorConfiguration(stack), null, 2),
  );
  createMovableClock(stack).reset();
}

/** Makes the Functions emulator start `workerCount` workers: it starts one per concurrent call. */
export async function warmFunctions(stack, workerCount) {
  const responses = await Promise.all(
    Array.from({ length: workerCount }, () => fetch(`${getFunctionsUrl(stack)}/warmUp`)),
  );
  return responses.every(({ ok }) => ok);
}

/** Starts the Auth, Firestore and Functions emulators. */
export function startEmulators(stack) {
  return startServerProcess(stack, {
    name: 'emulators',
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', stack.projectId],
    options: {
      cwd: stack.stateDirectory,
      env: {
        ...createStackEnvironment(stack),
        PATH: createSearchPath(),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
    checkReady: () => warmFunctions(stack, 1),
  });
}
