import { CARD_FILES, RECORD, getRecordByteCount } from '@tich/domain/card/layout';
import { decryptAesGcm, encryptAesGcm } from '../../utils/aesGcm.js';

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
  const associatedData = buildAssociatedData(header, { nfcUid, fileName });
  return Buffer.concat([header, encryptAesGcm({ key, associatedData }, plaintext)]);
}

/** Returns the plaintext of `record`, or null if it is not authentic. Ignores trailing bytes. */
export function openCardRecord({ key, nfcUid, fileName, record }) {
  const header = record.subarray(0, RECORD.headerByteCount);
  const recordByteCount = getRecordByteCount(header);
  if (header[0] !== RECORD.format || record.length < recordByteCount) return null;

  const associatedData = buildAssociatedData(header, { nfcUid, fileName });
  try {
    return decryptAesGcm({ key, associatedData }, record.subarray(header.length, recordByteCount));
  } catch {
    return null;
  }
}
