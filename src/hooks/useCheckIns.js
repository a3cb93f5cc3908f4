import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { CONFIRMATION_TIMEOUT_MS } from '@tich/domain/identification';
import { ownCheckInsQuery, pointCheckInsQuery } from '@tich/domain/queries/identification';
import { SECOND_MS } from '@tich/domain/time';
import { useEffect, useRef } from 'react';
import { callFunction } from '../services/functionsService.js';
import { getRangeBounds } from '../utils/dateRanges.js';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

const LATEST_CHECK_IN_POLL_MS = 10 * SECOND_MS;
const MIN_REFRESH_INTERVAL_MS = 2 * SECOND_MS;

/** Returns `query`, and reads it again after each check-in at the point, at a bounded rate. */
export function useRefreshOnCheckIn(pointId, query) {
  const { data } = useLiveQuery(
    pointCheckInsQuery,
    { pointId },
    { limit: 1, pollMs: LATEST_CHECK_IN_POLL_MS },
  );
  const latestId = data?.[0]?.id;
  const lastRefreshRef = useRef({ latestId, timeMs: 0 });
  const { refetch } = query;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || latestId === lastRefreshRef.current.latestId) return undefined;
    const delayMs = lastRefreshRef.current.timeMs + MIN_REFRESH_INTERVAL_MS - Date.now();
    const refreshQuery = () => {
      lastRefreshRef.current = { latestId, timeMs: Date.now() };
      refetch();
    };
    const timer = setTimeout(refreshQuery, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [isFocused, latestId, refetch]);

  return query;
}

export function useOwnCheckIns() {
  const { user } = useSession();
  return usePagedQuery(ownCheckInsQuery, { userId: user.id }, { persist: true });
}

/** `range` is `{ fromDay, toDay }` or null. `filters` may hold `result` and `memberId`. */
export function usePointCheckIns(pointId, { range = null, ...filters }) {
  const values = { pointId, ...filters, ...getRangeBounds(range) };
  return usePagedQuery(pointCheckInsQuery, values, { persist: true });
}

/**
 * Resolves a scanned code once, since a live code would have expired by a second time. The data's
 * `confirmBy` is the deadline on this phone's clock.
 */
export function useCheckInPreview(payload) {
  return useQuery({
    queryKey: ['checkInPreview', payload],
    async queryFn() {
      const confirmBy = Date.now() + CONFIRMATION_TIMEOUT_MS;
      return { ...(await callFunction('resolveCheckIn', { payload })), confirmBy };
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
