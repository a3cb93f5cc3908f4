import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The system's file picker. */
export const documentsAdapter = {
  /**
   * Resolves to `{ fileName, base64 }`, or to null if the user cancels. A file of more than
   * `maxByteCount` bytes is not read, and its `base64` is null.
   */
  async pickDocument({ maxByteCount }) {
    // Chat and storage apps give a CSV file many different MIME types, so none is filtered out.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const cachedCopy = new File(assets[0].uri);
    try {
      const base64 = cachedCopy.size > maxByteCount ? null : await cachedCopy.base64();
      return { fileName: assets[0].name, base64 };
    } finally {
      cachedCopy.delete();
    }
  },
};
