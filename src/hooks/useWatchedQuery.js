import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { createQueryOptions } from './queryOptions.js';
import { useIsOnline } from './useIsOnline.js';

// The listener keeps the data current, so another component that mounts need not read it again.
const STALE_TIME_MS = 30_000;

/** A query that `watch(onData, onError)`, which returns its unsubscribe function, keeps current. */
export function useWatchedQuery({ queryKey, watch, enabled = true, ...options }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryHash = hashKey(queryKey);

  const startWatching = useEffectEvent(() => {
    const filter = { queryKey, exact: true };
    const storeData = (data) => {
      // A read that is still in flight may be older than this snapshot.
      queryClient.cancelQueries(filter);
      queryClient.setQueryData(queryKey, data);
    };
    // A read meets the same denial as the listener, and puts the query into its error state.
    return watch(storeData, () => queryClient.invalidateQueries(filter));
  });
  useEffect(
    () => (enabled && isOnline ? startWatching() : undefined),
    [queryHash, enabled, isOnline],
  );

  return useQuery({ queryKey, enabled, staleTime: STALE_TIME_MS, ...createQueryOptions(options) });
}
