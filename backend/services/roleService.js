import { AppError } from '@tich/domain/errors';
import { arrayRemove, arrayUnion } from '../store/documents.js';

// Functions and rules both check `users/{uid}.roles`, so a revocation holds at once. The app
// watches that document and calls `renewSession` to get a granted role into its token.

/** The roles that users cannot give themselves. */
export const GRANTED_ROLES = ['pointAdmin', 'cardIssuer'];

export function requireRole(user, role) {
  if (!user.roles.includes(role)) {
    throw new AppError('permissionDenied', `user.roles must include ${role}`);
  }
}

export function grantRole(writer, userId, role) {
  return writer.update(`users/${userId}`, { roles: arrayUnion(role) });
}

export function revokeRole(writer, userId, role) {
  return writer.update(`users/${userId}`, { roles: arrayRemove(role) });
}
