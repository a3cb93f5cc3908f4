// Runs Jest beside a seeded backend, from which the screens load real data.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { seedNeighbourhood } from '../../dev/seed/seedNeighbourhood.js';
import { createAppSettings } from '../../dev/stack/devServer.js';
import { startServices } from '../../dev/stack/services.js';
import { readStackFromEnvironment } from '../../dev/stack/stack.js';
import { createRouteCases } from './screens/createRouteCases.js';

const stack = readStackFromEnvironment();
const backend = await startServices(stack);
const settings = createAppSettings(stack);
const routeCases = await createRouteCases(backend, await seedNeighbourhood(backend));
const fixturePath = path.join(stack.stateDirectory, 'screenFixture.json');
await writeFile(fixturePath, JSON.stringify({ settings, ...routeCases }));

const { firebaseOptions, functionsUrl } = settings.config;
// Without --forceExit, the timers of the query caches keep Jest running for minutes.
const { exitCode = 1 } = await execa(
  'jest',
  ['--runInBand', '--forceExit', ...process.argv.slice(2)],
  {
    env: {
      SCREEN_FIXTURE_PATH: fixturePath,
      EXPO_PUBLIC_FIREBASE_API_KEY: firebaseOptions.apiKey,
      EXPO_PUBLIC_FIREBASE_APP_ID: firebaseOptions.appId,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: firebaseOptions.projectId,
      EXPO_PUBLIC_FUNCTIONS_URL: functionsUrl,
      // Expo's fetch is native code, so this leaves Node's in place.
      EXPO_PUBLIC_USE_RN_FETCH: '1',
    },
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  },
);
await backend.stop();
process.exitCode = exitCode;
