import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { useMutation } from '@tanstack/react-query';
import { IMPORT_BATCH_SIZE, MAX_ROSTER_BYTE_COUNT } from '@tich/domain/identification';
import { MINUTE_MS } from '@tich/domain/time';
import { useState } from 'react';
import { callFunction } from '../services/functionsService.js';
import { ServiceError } from '../services/serviceError.js';
import { useAdapters } from './useAdapters.js';

const PREVIEW_TIMEOUT_MS = 2 * MINUTE_MS;

function encodePastedRows(text) {
  const bytes = utf8ToBytes(text);
  return {
    fileName: '',
    base64: bytes.length > MAX_ROSTER_BYTE_COUNT ? null : base64.encode(bytes),
  };
}

/** Asks the server what a file or pasted rows would change. `preview` includes its `source`. */
export function useRosterPreview(pointId) {
  const { documents } = useAdapters();
  const [preview, setPreview] = useState(null);
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(getSource) {
      const source = await getSource();
      if (!source) return;
      if (source.base64 === null) throw new ServiceError('rosterTooLarge');
      const input = { pointId, ...source };
      const plan = await callFunction('previewRoster', input, { timeoutMs: PREVIEW_TIMEOUT_MS });
      setPreview({ ...plan, source });
    },
    meta: { isReadOnly: true },
  });

  return {
    preview,
    isPending,
    error,
    previewFile: () =>
      mutate(() => documents.pickDocument({ maxByteCount: MAX_ROSTER_BYTE_COUNT })),
    previewText: (text) => mutate(() => encodePastedRows(text)),
    previewSheet: (sheetName) => mutate(() => ({ ...preview.source, sheetName })),
    clearPreview() {
      setPreview(null);
      reset();
    },
  };
}

/** Saves a preview's `changes` in batches. After a failure, it resumes at the batch that failed. */
export function useRosterImport(pointId, changes) {
  const [progress, setProgress] = useState(null);
  const savedCount = progress?.changes === changes ? progress.savedCount : 0;
  const mutation = useMutation({
    async mutationFn() {
      for (let offset = savedCount; offset < changes.length; offset += IMPORT_BATCH_SIZE) {
        const members = changes.slice(offset, offset + IMPORT_BATCH_SIZE);
        await callFunction('importMembers', { pointId, members });
        setProgress({ changes, savedCount: offset + members.length });
      }
    },
  });
  return { ...mutation, savedCount };
}
