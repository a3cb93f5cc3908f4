import { randomInt } from 'node:crypto';
import { listenOnLoopback } from '../standIns/listenOnLoopback.js';
import { createStack } from './stack.js';

// Below the range from which operating systems assign the ports of outgoing connections.
const MIN_BASE_PORT = 20_000;
const MAX_BASE_PORT = 32_000;

export async function findBusyPort({ ports }) {
  for (const port of Object.values(ports)) {
    try {
      await (await listenOnLoopback(undefined, port)).stop();
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
      return port;
    }
  }
  return null;
}

/** Returns a stack with a project and ports of its own, so that it runs beside any other. */
export async function createTemporaryStack() {
  const basePort = randomInt(MIN_BASE_PORT, MAX_BASE_PORT);
  const stack = createStack({ projectId: `demo-tich-${basePort}`, basePort });
  return (await findBusyPort(stack)) ? createTemporaryStack() : stack;
}
