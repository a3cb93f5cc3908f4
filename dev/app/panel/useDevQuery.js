import { useQuery } from '@tanstack/react-query';
import { callDevAction } from '../devServer.js';

const POLL_INTERVAL_MS = 2000;

/** Polls the dev action `name`. Returns its latest result, or undefined before the first. */
export function useDevQuery(name, input) {
  return useQuery({
    queryKey: [name, input],
    queryFn: () => callDevAction(name, input),
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
