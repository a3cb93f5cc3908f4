import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { CARD_FILES, RECORD, getRecordByteCount } from '@tich/domain/card/layout';

const CIPHER = 'aes-256-gcm';
const CIPHERTEXT_OFFSET = RECORD.headerByteCount + RECORD.nonceByteCount;

/** Binds a record to its card and file, so that a copy in another one does not decrypt. */
function buildAssociatedData(header, { nfcUid, fileName }) {
  return Buffer.concat([
    header,
    Buffer.from(nfcUid, 'hex'),
    Buffer.of(CARD_FILES[fileName].fileNumber),
  ]);
}

/** Encrypts `plaintext` under the 32-byte `key` as the content of one of CARD_FILES. */
export function sealCardRecord({ key, nfcUid, fileName, plaintext }) {
  const { fileNumber, byteCount } = CARD_FILES[fileName];
  const header = Buffer.of(RECORD.format, fileNumber, 0, 0);
  header.writeUInt16LE(plaintext.length, 2);
  if (getRecordByteCount(header) > byteCount) {
    throw new RangeError(
      `a ${fileName} record must fit ${byteCount} bytes, received ${getRecordByteCount(header)}`,
    );
  }
  const nonce = randomBytes(RECORD.nonceByteCount);
  const cipher = createCipheriv(CIPHER, key, nonce);
  cipher.setAAD(buildAssociatedData(header, { nfcUid, fileName }));
  return Buffer.concat([
    header,
    nonce,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Returns the plaintext of `record`, or null if it is not authentic. Ignores trailing bytes. */
export function openCardRecord({ key, nfcUid, fileName, record }) {
  const header = record.subarray(0, RECORD.headerByteCount);
  const recordByteCount = getRecordByteCount(header);
  if (header[0] !== RECORD.format || record.length < recordByteCount) return null;

  const tagOffset = recordByteCount - RECORD.tagByteCount;
  const decipher = createDecipheriv(CIPHER, key, record.subarray(header.length, CIPHERTEXT_OFFSET));
  decipher.setAAD(buildAssociatedData(header, { nfcUid, fileName }));
  decipher.setAuthTag(record.subarray(tagOffset, recordByteCount));
  const plaintext = decipher.update(record.subarray(CIPHERTEXT_OFFSET, tagOffset));
  try {
    decipher.final();
    return plaintext;
  } catch {
    return null;
  }
}
