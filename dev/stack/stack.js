import { randomUUID } from 'node:crypto';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const HOST = '127.0.0.1';

const DEFAULT_DEV_BASE_PORT = 4800;

const PORT_NAMES = [
  'app',
  'devServer',
  'auth',
  'firestore',
  'functions',
  'sms',
  'bank',
  'firestoreWebSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/**
 * Describes one set of emulators and stand-in servers on consecutive ports. The description is
 * JSON, and child processes receive it in `TICH_STACK`.
 */
export function createStack({ projectId, basePort }) {
  return {
    projectId,
    runId: randomUUID(),
    ports: Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])),
    stateDirectory: path.join(ROOT_DIRECTORY, 'build/stacks', String(basePort)),
  };
}

export function createDevStack() {
  const basePort = Number(process.env.TICH_PORT ?? DEFAULT_DEV_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new Error(
      `TICH_PORT must be an integer in [1024, 65000], received ${process.env.TICH_PORT}`,
    );
  }
  return createStack({ projectId: 'demo-tich', basePort });
}

export function readStackFromEnvironment() {
  if (!process.env.TICH_STACK) {
    throw new Error('TICH_STACK is not set: run this command through dev/withEmulators.js');
  }
  return JSON.parse(process.env.TICH_STACK);
}

export function getServiceUrl({ ports }, portName) {
  return `http://${HOST}:${ports[portName]}`;
}

/** Returns the URL of dev/backend's router. A function is at `${url}/${name}`. */
export function getFunctionsUrl(stack) {
  return `${getServiceUrl(stack, 'functions')}/${stack.projectId}/asia-southeast1/router`;
}

/** Returns the variables that point Firebase's libraries at `stack` and at nothing else. */
export function createStackEnvironment(stack) {
  return {
    TICH_STACK: JSON.stringify(stack),
    GCLOUD_PROJECT: stack.projectId,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${stack.ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  };
}
