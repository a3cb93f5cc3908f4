import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringifyCanonically from 'safe-stable-stringify';

/** The number of failed proofs that cancels an action. */
export const MAX_FAILED_ATTEMPT_COUNT = 3;

/** The methods by which users authorise anything on their own phone. */
export const PHONE_AUTH_METHODS = ['phoneBiometric', 'pin'];

/** Hashes `params` independently of key order. */
export function hashParams(params) {
  // The callable protocol sends an undefined property as null, so both hash as absent.
  const json = stringifyCanonically(params, (_key, value) => value ?? undefined);
  return bytesToHex(sha256(utf8ToBytes(json)));
}

/** Returns the bytes that a device key signs, with ECDSA over SHA-256, to authorise one request. */
export function createProofMessage({ action, clientRequestId, paramsHash }) {
  return utf8ToBytes(['tich-proof-1', action, clientRequestId, paramsHash].join('\n'));
}
