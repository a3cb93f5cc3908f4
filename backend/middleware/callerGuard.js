import { AppError } from '@tich/domain/errors';
import { MINUTE_MS } from '@tich/domain/time';
import { requireRole } from '../services/roleService.js';

const PHONE_VERIFICATION_LIFETIME_MS = 30 * MINUTE_MS;

export function requireSignIn({ caller }) {
  if (!caller.uid) throw new AppError('unauthenticated', 'the call must carry an ID token');
}

/** Requires the token that `verifyCode` returns, which proves a phone number and no device. */
export function requireVerifiedPhone(context) {
  requireSignIn(context);
  const ageMs = context.clock.now() - (context.caller.verifiedAtMs ?? 0);
  if (ageMs > PHONE_VERIFICATION_LIFETIME_MS) {
    throw new AppError(
      'signInExpired',
      `the token must prove a phone number within ${PHONE_VERIFICATION_LIFETIME_MS} ms`,
    );
  }
}

/** Returns the caller's user document. It decides, since a token outlives a revocation by an hour. */
export async function requireActiveUser(context, reader, role) {
  requireSignIn(context);
  const { uid, deviceId } = context.caller;
  const user = await reader.get(`users/${uid}`);
  if (user && user.status !== 'active') {
    throw new AppError('accountClosed', `user.status must be active, received ${user.status}`);
  }
  if (!user || !deviceId || !Object.hasOwn(user.devices, deviceId)) {
    throw new AppError('deviceNotRegistered', 'the token must name a registered deviceId');
  }
  if (role) requireRole(user, role);
  return user;
}
