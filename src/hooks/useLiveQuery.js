import { getPage, watchQuery } from '../services/firestoreService.js';
import { useWatchedQuery } from './useWatchedQuery.js';

const DEFAULT_LIMIT = 50;

/** Watches the first `limit` matches of a query from `@tich/domain/queries`. */
export function useLiveQuery(definition, values, { limit = DEFAULT_LIMIT, ...options } = {}) {
  return useWatchedQuery({
    queryKey: ['liveQuery', definition, values, limit],
    queryFn: async () => (await getPage(definition, values, { limit })).items,
    watch: (onData, onError) => watchQuery({ definition, values, limit }, onData, onError),
    ...options,
  });
}
