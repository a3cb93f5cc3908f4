import { useInfiniteQuery } from '@tanstack/react-query';
import { getPage } from '../services/firestoreService.js';
import { createQueryOptions } from './queryOptions.js';

const DEFAULT_PAGE_SIZE = 25;

const flattenPages = ({ pages }) => pages.flatMap(({ items }) => items);

/** Pages through a query from `@tich/domain/queries`. `data` is the array of all loaded items. */
export function usePagedQuery(
  definition,
  values,
  { pageSize = DEFAULT_PAGE_SIZE, ...options } = {},
) {
  return useInfiniteQuery({
    queryKey: ['pagedQuery', definition, values, pageSize],
    queryFn: ({ pageParam }) => getPage(definition, values, { limit: pageSize, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    ...createQueryOptions(options),
  });
}
