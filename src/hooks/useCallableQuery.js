import { useQuery } from '@tanstack/react-query';
import { callFunction } from '../services/functionsService.js';
import { createQueryOptions } from './queryOptions.js';

export function useCallableQuery(name, input, options) {
  return useQuery({
    queryKey: ['callable', name, input],
    queryFn: () => callFunction(name, input),
    ...createQueryOptions(options),
  });
}
