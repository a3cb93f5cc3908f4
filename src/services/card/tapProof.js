import { ServiceError } from '../serviceError.js';

/**
 * Returns the `createProof` of a `cardTap`, for `useAuthorizedRequest`. It offers `reading`, from
 * `relayTap`. If that has expired it asks `readAgain()`, where given, for another.
 */
export function createTapProof(reading, readAgain) {
  return async ({ refusal }) => {
    const hasExpired = refusal ? refusal.code === 'tapExpired' : reading.expiresAt < Date.now();
    const needsAnotherTap = hasExpired && readAgain;
    if (refusal && !needsAnotherTap) throw new ServiceError(refusal.code, { details: refusal });
    const tap = (needsAnotherTap ? await readAgain() : reading)?.tap;
    return tap ? { method: 'cardTap', tap } : null;
  };
}
