import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { serializeCache } from './cacheSerialization.js';
import { isRefusal } from './serviceError.js';

const STORAGE_KEY = 'queryCache';
const FORMAT_VERSION = 1;
const MAX_RETRY_COUNT = 1;

let cacheOwnerId = null;

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && !isRefusal(error) },
      // Offline, a mutation fails at once, and its input (a PIN, an image) is not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _context, mutation) {
        if (!mutation.meta?.isReadOnly) queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

/** Names the user whose queries may be stored. Null, at sign-out, erases the offline copy. */
export async function setCacheOwner(userId) {
  cacheOwnerId = userId;
  if (userId === null) await AsyncStorage.removeItem(STORAGE_KEY);
}

/** Returns the options that keep `userId`'s queries with `meta.persist` in AsyncStorage. */
export function createPersistOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can come due after the sign-out.
      if (cacheOwnerId === userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: `${FORMAT_VERSION}:${userId}`,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
    },
  };
}
