import { useContext } from 'react';
import { SessionContext } from '../context/SessionContext.js';

/**
 * Returns `{ user, roles, deviceId, publicKey }`. `roles` are those that both the profile and the
 * token hold, and `publicKey` is this device's, or null if it confirms by PIN only.
 */
export function useSession() {
  return useContext(SessionContext);
}
