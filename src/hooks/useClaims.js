import { useEffect, useState } from 'react';
import { watchClaims } from '../services/authService.js';
import { setCacheOwner } from '../services/queryCache.js';

/** Returns the token's `{ uid, deviceId, roles }`: null when signed out, undefined until known. */
export function useClaims() {
  const [claims, setClaims] = useState();
  useEffect(
    () =>
      watchClaims((nextClaims) => {
        setCacheOwner(nextClaims?.uid ?? null);
        setClaims(nextClaims);
      }),
    [],
  );
  return claims;
}
