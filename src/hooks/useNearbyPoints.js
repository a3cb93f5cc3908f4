import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { LISTED_POINTS_QUERY_BY_KIND, searchPoints } from '@tich/domain/nearby/pointSearch';
import { MINUTE_MS } from '@tich/domain/time';
import { getPage } from '../services/firestoreService.js';
import { useLiveDocument } from './useLiveDocument.js';

const mergePages = ({ pages }) => ({
  points: pages.flatMap(({ items }) => items),
  isIncomplete: pages.at(-1).isIncomplete,
});

/** Pages through the results of `search`, or reads nothing while it is null; see `searchPoints`. */
export function useNearbyPoints(search) {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['nearbyPoints', search],
    queryFn: ({ pageParam }) => searchPoints(getPage, search, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    enabled: isFocused && search !== null,
    staleTime: 5 * MINUTE_MS,
  });
}

export function useListedPoint(kind, pointId) {
  const query = useLiveDocument(`${LISTED_POINTS_QUERY_BY_KIND[kind].collection}/${pointId}`);
  // The rules deny a point that has been unlisted or archived since the search.
  return query.error?.code === 'permissionDenied' ? { ...query, data: null, error: null } : query;
}
