/**
 * Converts the options that every data hook takes into those of `useQuery`.
 *
 * - `persist`: true keeps an offline copy, and `'pinned'` exempts that copy from eviction.
 * - `pollMs`: the interval at which the query is read again.
 */
export function createQueryOptions({ persist, pollMs, ...queryOptions } = {}) {
  return {
    ...(persist && { meta: { persist }, gcTime: Infinity }),
    refetchInterval: pollMs,
    ...queryOptions,
  };
}
