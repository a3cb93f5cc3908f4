import { styleText } from 'node:util';
import { DEFAULT_PIN } from './client/createBackendClient.js';
import { TEST_LOGINS } from './seed/neighbourhood.js';
import { seedNeighbourhood } from './seed/seedNeighbourhood.js';
import { checkJava, prepareStack, startEmulators, warmFunctions } from './stack/emulators.js';
import { runJobsPeriodically } from './stack/jobTimer.js';
import { findBusyPort } from './stack/ports.js';
import { runProgram } from './stack/processes.js';
import { startServices } from './stack/services.js';
import { createDevStack, createStackEnvironment, getServiceUrl } from './stack/stack.js';
import { startMetro } from './stack/webApp.js';

const WARM_WORKER_COUNT = 3;

function printWelcome(stack) {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ phone, fullName, roleName }) =>
      `  ${phone.replace('+84', '0')}  ${fullName.padEnd(16)}${roleName}`,
  );
  console.log(`
Tích is running at ${styleText('bold', getServiceUrl(stack, 'app'))}

Test logins (PIN ${DEFAULT_PIN}; one-time codes arrive in the panel's SMS inbox):
${loginLines.join('\n')}

Logs are in ${stack.stateDirectory}. Press Ctrl-C to stop.`);
}

await runProgram(async () => {
  const stack = createDevStack();
  await checkJava();
  const busyPort = await findBusyPort(stack);
  if (busyPort) {
    throw new Error(`Port ${busyPort} is in use: free it, or set TICH_PORT to another first port.`);
  }
  Object.assign(process.env, createStackEnvironment(stack));
  await prepareStack(stack);

  console.log('Starting the emulators and bundling the app…');
  const emulators = startEmulators(stack);
  const metro = startMetro(stack);
  const backend = await startServices(stack);
  const seedBackend = async () => {
    await emulators.ready;
    console.log('Seeding the neighbourhood…');
    backend.neighbourhood = await seedNeighbourhood(backend);
    backend.sms.messages.length = 0;
    await warmFunctions(stack, WARM_WORKER_COUNT);
  };
  await Promise.all([seedBackend(), metro.ready]);

  printWelcome(stack);
  throw await Promise.race([emulators.exited, metro.exited, runJobsPeriodically(backend)]);
});
