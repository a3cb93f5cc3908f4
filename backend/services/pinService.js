import { scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { computeKeyedHash } from '../utils/keyedHash.js';
import { getAuthLockPath, runGuardedAttempt } from './attemptGuard.js';

const PIN_HASH_VERSION = 1;
const PIN_HASH_BYTE_COUNT = 32;
const SCRYPT_OPTIONS = { N: 16_384, r: 8, p: 1 };

/** A slow hash of a keyed hash: without the server's key, a stolen database yields no PIN. */
export function hashPin(context, userId, pin) {
  const keyedPin = computeKeyedHash(context, 'pin', pin);
  return promisify(scrypt)(keyedPin, userId, PIN_HASH_BYTE_COUNT, SCRYPT_OPTIONS);
}

/** Stores a result of `hashPin` and lifts any lock on the old PIN. */
export function writePinHash(writer, userId, pinHash) {
  writer.set(`credentials/${userId}`, { pinHash, pinHashVersion: PIN_HASH_VERSION });
  writer.delete(getAuthLockPath(userId, 'pin'));
}

/** Throws `wrongPin` or `methodLocked` unless `pin` is the user's. */
export async function verifyPin(context, userId, pin) {
  const [credentials, pinHash] = await Promise.all([
    context.store.get(`credentials/${userId}`),
    hashPin(context, userId, pin),
  ]);
  await runGuardedAttempt(context, {
    lockPath: getAuthLockPath(userId, 'pin'),
    guessDigest: pinHash.toString('hex'),
    checkGuess: () => credentials !== null && timingSafeEqual(pinHash, credentials.pinHash),
    failureCode: 'wrongPin',
  });
}
