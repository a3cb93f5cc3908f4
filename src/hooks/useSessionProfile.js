import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { discardToken, signInThroughFunction } from '../services/authService.js';
import { isRefusal } from '../services/serviceError.js';
import { useLiveDocument } from './useLiveDocument.js';

function matchesClaims(user, { deviceId, roles }) {
  return (
    user.status === 'active' &&
    Object.hasOwn(user.devices, deviceId) &&
    user.roles.length === roles.length &&
    user.roles.every((role) => roles.includes(role))
  );
}

/**
 * Watches the user's document, and calls `renewSession` when it is unreadable or differs from the
 * token. The server then either returns a token with the current roles, or answers that the device
 * is revoked or the account deleted, which signs the app out.
 */
export function useSessionProfile(claims) {
  const profile = useLiveDocument(`users/${claims.uid}`, { persist: 'pinned', staleTime: 0 });
  const { data: user, error } = profile;
  const isOutdated =
    error?.code === 'permissionDenied' || Boolean(user && !matchesClaims(user, claims));

  const renewal = useQuery({
    queryKey: ['renewSession', profile.dataUpdatedAt, profile.errorUpdatedAt],
    queryFn: () => signInThroughFunction('renewSession'),
    enabled: isOutdated,
    staleTime: 'static',
    gcTime: 0,
    retry: (_retryCount, renewalError) => !isRefusal(renewalError),
  });
  useEffect(() => {
    if (renewal.isError) discardToken();
  }, [renewal.isError]);
  return profile;
}
