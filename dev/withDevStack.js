// Runs a Node script against a running `npm run dev`: node dev/withDevStack.js SCRIPT [ARGUMENT…]
import { execaNode } from 'execa';
import { createBackendEnvironment } from './backend/createStackContext.js';
import { runProgram } from './stack/processes.js';
import { createDevStack, createStackEnvironment, getServiceUrl } from './stack/stack.js';

await runProgram(async () => {
  const [scriptPath, ...args] = process.argv.slice(2);
  if (!scriptPath)
    throw new Error('Usage: npm run operator -- backend/scripts/NAME.js [ARGUMENT…]');
  const stack = createDevStack();
  await fetch(getServiceUrl(stack, 'firestore')).catch(() => {
    throw new Error(
      `No emulator answers on port ${stack.ports.firestore}: start npm run dev first.`,
    );
  });
  const { exitCode = 1 } = await execaNode(scriptPath, args, {
    env: { ...createStackEnvironment(stack), ...createBackendEnvironment(stack) },
    stdio: 'inherit',
    ipc: false,
    reject: false,
  });
  return exitCode;
});
