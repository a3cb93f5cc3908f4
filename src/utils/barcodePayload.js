/**
 * Returns the exact text of an expo-camera result. On Android, `data` is ML Kit's display value,
 * which may omit part of the code, and `raw` is the whole. Other platforms have only `data`.
 */
export function getBarcodePayload({ raw, data }) {
  return raw ?? data;
}
