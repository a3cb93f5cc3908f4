import { getDocument, watchDocument } from '../services/firestoreService.js';
import { useWatchedQuery } from './useWatchedQuery.js';

/** Watches the document at `path`, or nothing while `path` is null. */
export function useLiveDocument(path, { enabled = true, ...options } = {}) {
  return useWatchedQuery({
    queryKey: ['document', path],
    queryFn: () => getDocument(path),
    watch: (onData, onError) => watchDocument(path, onData, onError),
    enabled: Boolean(enabled && path),
    ...options,
  });
}
