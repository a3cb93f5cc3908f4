import { administeredPointsQuery } from '@tich/domain/queries/identification';
import { useCallableQuery } from './useCallableQuery.js';
import { useLiveDocument } from './useLiveDocument.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

const ROLE_REQUEST_POLL_MS = 10_000;

export function useRoleRequest() {
  const { user } = useSession();
  return useLiveDocument(`roleRequests/${user.id}`, { pollMs: ROLE_REQUEST_POLL_MS });
}

export function useAdministeredPoints() {
  const { user } = useSession();
  return usePagedQuery(administeredPointsQuery, { adminId: user.id }, { persist: true });
}

export function useIdentificationPoint(pointId) {
  return useLiveDocument(pointId ? `identificationPoints/${pointId}` : null, { persist: true });
}

export function usePosterCode(pointId) {
  return useLiveDocument(`identificationPoints/${pointId}/codes/poster`);
}

export function usePointAdmins(pointId) {
  return useCallableQuery('listPointAdmins', { pointId });
}
