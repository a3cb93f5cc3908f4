import { useMutation } from '@tanstack/react-query';
import { discardToken } from '../services/authService.js';
import { callFunction } from '../services/functionsService.js';
import { useAdapters } from './useAdapters.js';
import { useSession } from './useSession.js';

const REVOCATION_TIMEOUT_MS = 5_000;

/** Revokes this device, if the server can be reached, and always discards its key and its token. */
export function useSignOut() {
  const { deviceKey } = useAdapters();
  const { publicKey } = useSession();
  return useMutation({
    async mutationFn({ isRevoked = false } = {}) {
      await Promise.allSettled([
        !isRevoked && callFunction('signOutDevice', {}, { timeoutMs: REVOCATION_TIMEOUT_MS }),
        publicKey && deviceKey.deleteKey(publicKey),
      ]);
      await discardToken();
    },
    meta: { isReadOnly: true },
  });
}
