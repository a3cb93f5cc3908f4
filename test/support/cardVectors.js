import { existsSync, readFileSync } from 'node:fs';

const PINNED_URL = new URL('../fixtures/nxpCardVectors.json', import.meta.url);
const SHARED_URL = new URL('../../../shared/card/vectors.json', import.meta.url);

const readJson = (url) => JSON.parse(readFileSync(url, 'utf8'));

/** Returns NXP's vectors of `groupName`, and those from other sources where they are present. */
export function listCardVectors(groupName) {
  const pinnedVectors = readJson(PINNED_URL)[groupName] ?? [];
  const sharedVectors = existsSync(SHARED_URL) ? readJson(SHARED_URL)[groupName] : [];
  const isPinned = (vector) => pinnedVectors.some(({ id }) => id === vector.id);
  return [...pinnedVectors, ...sharedVectors.filter((vector) => !isPinned(vector))];
}

export const parseHex = (hex = '') => Buffer.from(hex, 'hex');

export const formatHex = (bytes) => Buffer.from(bytes).toString('hex').toUpperCase();

export function getSessionKeys({ transactionIdentifier, sessionEncKey, sessionMacKey }) {
  return {
    transactionId: parseHex(transactionIdentifier),
    encryptionKey: parseHex(sessionEncKey),
    macKey: parseHex(sessionMacKey),
  };
}
