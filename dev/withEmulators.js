// Runs a command against emulators of its own: node dev/withEmulators.js COMMAND [ARGUMENT…]
import { rmSync } from 'node:fs';
import { execa } from 'execa';
import { checkJava, prepareStack, startEmulators } from './stack/emulators.js';
import { createTemporaryStack } from './stack/ports.js';
import { runProgram } from './stack/processes.js';
import { createStackEnvironment } from './stack/stack.js';

await runProgram(async () => {
  const [command, ...args] = process.argv.slice(2);
  await checkJava();
  const stack = await createTemporaryStack();
  await prepareStack(stack);
  await startEmulators(stack).ready;

  const { exitCode = 1 } = await execa(command, args, {
    env: createStackEnvironment(stack),
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });

  if (exitCode === 0) process.once('exit', () => rmSync(stack.stateDirectory, { recursive: true }));
  else console.error(`The emulators' logs are in ${stack.stateDirectory}`);
  return exitCode;
});
