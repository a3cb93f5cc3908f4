import { openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 250;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

const runningProcesses = new Set();

/**
 * Starts a server with its output in `<name>.log`. `ready` resolves once `checkReady()` resolves
 * to true, and `exited` resolves to an Error. `runProgram` stops the server.
 */
export function startServerProcess(stack, { name, command, args, options, checkReady }) {
  const logPath = path.join(stack.stateDirectory, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  // Detached from the terminal's Ctrl-C: after a second signal, the Firebase CLI leaves Java running.
  const child = execa(command, args, {
    ...options,
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
    reject: false,
  });
  runningProcesses.add(child);
  const exited = child.then(() => {
    runningProcesses.delete(child);
    return new Error(`The ${name} process exited; see ${logPath}`);
  });

  async function waitUntilReady() {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await checkReady().catch(() => false))) {
      if (!runningProcesses.has(child)) throw await exited;
      if (Date.now() > deadlineMs) {
        throw new Error(
          `The ${name} process was not ready in ${START_TIMEOUT_MS} ms; see ${logPath}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return { ready: waitUntilReady(), exited };
}

async function stopServerProcess(child) {
  child.kill('SIGINT');
  await Promise.race([child, sleep(STOP_TIMEOUT_MS)]);
  child.kill('SIGKILL');
}

/**
 * Runs `main`, which resolves to an exit code, and prints an error as one line. However it ends,
 * the servers that it started are stopped first.
 */
export async function runProgram(main) {
  const exitCode = await new Promise((resolve, reject) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    process.on('uncaughtException', reject);
    main().then(resolve, reject);
  }).catch((error) => {
    console.error(error.message);
    return 1;
  });
  await Promise.all([...runningProcesses].map(stopServerProcess));
  process.exit(exitCode);
}
