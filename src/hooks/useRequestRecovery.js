import { useQuery } from '@tanstack/react-query';
import { callFunction } from '../services/functionsService.js';
import { createRequestJournal } from '../services/requests/requestJournal.js';
import { recoverRequests } from '../services/requests/requestRunner.js';
import { useSession } from './useSession.js';

const QUERY_KEY = ['requestRecovery'];
const RETRY_DELAY_MS = 2_000;

export function hasRecoveredRequests(queryClient) {
  return queryClient.getQueryData(QUERY_KEY) !== undefined;
}

/** Settles, once per session, the requests that were in flight when the app last closed. */
export function useRequestRecovery() {
  const { user } = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => recoverRequests({ callFunction, journal: createRequestJournal(user.id) }),
    staleTime: 'static',
    gcTime: Infinity,
    networkMode: 'always',
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
}
