import { useMemo } from 'react';
import { useSessionProfile } from '../hooks/useSessionProfile.js';
import { SessionContext } from './SessionContext.js';

/** Provides `useSession`. Until the profile is loaded, it renders `renderFallback(profileQuery)`. */
export function SessionProvider({ claims, renderFallback, children }) {
  const profile = useSessionProfile(claims);
  const user = profile.data?.status === 'active' ? profile.data : null;

  const session = useMemo(
    () =>
      user && {
        user,
        deviceId: claims.deviceId,
        publicKey: user.devices[claims.deviceId]?.publicKey ?? null,
        roles: user.roles.filter((role) => claims.roles.includes(role)),
      },
    [user, claims],
  );
  return session ? (
    <SessionContext value={session}>{children}</SessionContext>
  ) : (
    renderFallback(profile)
  );
}
