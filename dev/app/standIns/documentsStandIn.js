import { getDocumentAsync } from 'expo-document-picker';

/** A browser has no file system: its picker hands over the content as a data URL. */
export function createDocumentsStandIn() {
  return {
    async pickDocument({ maxByteCount }) {
      const { canceled, assets } = await getDocumentAsync({ base64: true });
      if (canceled) return null;
      const [{ name, size, base64: dataUrl }] = assets;
      const base64 = size > maxByteCount ? null : (dataUrl.split(',')[1] ?? '');
      return { fileName: name, base64 };
    },
  };
}
