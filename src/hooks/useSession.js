import { useContext } from 'react';
import { SessionContext } from '../context/SessionContext.js';

/** Returns `{ user, roles, deviceId }`. `roles` are those that both the profile and the token hold. */
export function useSession() {
  return useContext(SessionContext);
}
