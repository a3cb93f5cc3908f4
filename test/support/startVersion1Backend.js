import { readFileSync } from 'node:fs';
import { loadConfiguration } from '../../backend/configuration.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { createAccountClient } from '../../dev/client/createAccountClient.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { startBiometricBackend } from './startBiometricBackend.js';

const readFixture = (fileName) =>
  readFileSync(new URL(`../fixtures/version1/${fileName}`, import.meta.url));

function reviveValue(_key, value) {
  if (value?.$date) return new Date(value.$date);
  return value?.$bytes ? Buffer.from(value.$bytes, 'hex') : value;
}

const readJsonFixture = (name) => JSON.parse(readFixture(`${name}.json`), reviveValue);

function applyPinnedEnvironment(context) {
  const { kannelUrl: smsUrl, bankUrl } = context.settings;
  const environment = {
    ...createDevEnvironment({ smsUrl, bankUrl }),
    ...readJsonFixture('environment'),
  };
  return { ...context, ...loadConfiguration(environment) };
}

/** Returns a capture of the payer that their templates were not made from. */
export function readPinnedCapture(modality) {
  return { modality, image: readFixture(`${modality}.jpg`).toString('base64') };
}

/** Starts the functions on the database that release 1.0.0 wrote, and returns what its users hold. */
export async function startVersion1Backend() {
  const backend = await startBiometricBackend({ adaptContext: applyPinnedEnvironment });
  await backend.store.writeBatch((batch) => {
    for (const entry of Object.entries(readJsonFixture('firestore'))) batch.create(...entry);
  });
  const { payer, merchant, admin, pointId, printedCodes, payment } = readJsonFixture('users');
  const openAccount = ({ login, auth }) => createAccountClient(backend.call, login, auth);
  return {
    backend,
    payer: openAccount(payer),
    merchant: openAccount(merchant),
    point: backend.openPoint(openAccount(admin), { id: pointId }),
    card: new CardEmulator(readJsonFixture('card')),
    printedCodes,
    payment,
  };
}
