// What a Tích card holds. `docs/data-model.md` describes the format.

/** Application ids, as hex in transmission order. */
export const APPLICATION_ID = '544348';
export const CARD_LEVEL_ID = '000000';

export const KEY_NUMBER = { admin: 0, read: 1, write: 2 };

export const CARD_FILES = {
  identity: { fileNumber: 1, byteCount: 224 },
  face: { fileNumber: 2, byteCount: 544 },
  hand: { fileNumber: 3, byteCount: 1056 },
  fingerprint: { fileNumber: 4, byteCount: 544 },
};

/** The bytes of a file that one APDU reads or writes. Lower it for phones with short frames. */
export const TRANSFER_BYTE_COUNT = 224;

/** A file holds one record: format(1) type(1) length(2) nonce(12) ciphertext(length) tag(16). */
export const RECORD = { format: 1, headerByteCount: 4, nonceByteCount: 12, tagByteCount: 16 };

/** Returns the size of the record that starts with `header`. */
export function getRecordByteCount(header) {
  const ciphertextByteCount = header[2] | (header[3] << 8);
  return RECORD.headerByteCount + RECORD.nonceByteCount + ciphertextByteCount + RECORD.tagByteCount;
}
