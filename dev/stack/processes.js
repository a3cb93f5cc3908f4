import { openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 250;

function killProcessGroup(pid) {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/**
 * Starts a server in a process group of its own, with its output in `<name>.log`. `ready` resolves
 * once `checkReady()` resolves to true. The group never outlives this process.
 */
export function startServerProcess(stack, { name, command, args, options, checkReady }) {
  const logPath = path.join(stack.stateDirectory, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = execa(command, args, {
    ...options,
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
    reject: false,
  });
  process.once('exit', () => killProcessGroup(child.pid));
  let isRunning = true;
  const exited = child.then(() => {
    isRunning = false;
    return new Error(`The ${name} process exited; see ${logPath}`);
  });

  async function waitUntilReady() {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await checkReady().catch(() => false))) {
      if (!isRunning) throw await exited;
      if (Date.now() > deadlineMs) {
        throw new Error(
          `The ${name} process was not ready in ${START_TIMEOUT_MS} ms; see ${logPath}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    ready: waitUntilReady(),
    exited,
    async stop() {
      child.kill('SIGINT');
      await Promise.race([child, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    },
  };
}

/** Runs a command-line program. An error is printed as one line, and a signal runs exit handlers. */
export async function runProgram(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(130));
  try {
    process.exit(await main());
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
