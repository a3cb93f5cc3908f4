import { useEffect, useState } from 'react';
import { watchClaims } from '../services/authService.js';
import { setCacheOwner } from '../services/queryCache.js';
import { useAdapters } from './useAdapters.js';

/** Returns the token's `{ uid, deviceId, roles }`: null when signed out, undefined until known. */
export function useClaims() {
  const { sharing } = useAdapters();
  const [claims, setClaims] = useState();
  useEffect(
    () =>
      watchClaims((nextClaims) => {
        setCacheOwner(nextClaims?.uid ?? null);
        if (!nextClaims) sharing.removeSharedFiles();
        setClaims(nextClaims);
      }),
    [sharing],
  );
  return claims;
}
