import { useQuery, useQueryClient } from '@tanstack/react-query';
import { callFunction } from '../services/functionsService.js';

// Long enough for the screen to mount after a prefetch, and too short to serve a later scan.
const PREFETCH_LIFETIME_MS = 500;

function createPayeeQuery(target) {
  return {
    queryKey: ['payee', target],
    queryFn: () => callFunction('resolvePayee', { target }),
    // A refetch could change the payee while the user confirms it.
    staleTime: 'static',
    gcTime: PREFETCH_LIFETIME_MS,
  };
}

/** Resolves the verified name, the fee kind and any fixed amount of a payment's target. */
export function usePayee(target) {
  return useQuery(createPayeeQuery(target));
}

/** Returns a function that starts resolving a target while Confirm Payment is still opening. */
export function usePayeePrefetch() {
  const queryClient = useQueryClient();
  return (target) => queryClient.prefetchQuery(createPayeeQuery(target));
}
