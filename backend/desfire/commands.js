import { crc32 } from 'node:zlib';
import { INSTRUCTION, encodeFileRange, encodeUint24 } from '@tich/domain/card/apdu';
import { KEY_NUMBER, TRANSFER_BYTE_COUNT } from '@tich/domain/card/layout';
import { joinBytes, xorBytes } from './primitives.js';

// The commands that are sent once authenticated, as `secureMessaging.js` takes them.

const PLAIN_FILE_MODE = 0x00;
// One key number per nibble: read and write, change settings; then read, write.
const ACCESS_RIGHTS = [
  (KEY_NUMBER.write << 4) | KEY_NUMBER.admin,
  (KEY_NUMBER.read << 4) | KEY_NUMBER.write,
];

export const COMMIT_COMMAND = {
  instruction: INSTRUCTION.commitTransaction,
  mode: 'mac',
  header: [0],
};

export function buildCreateFileCommand({ fileNumber, byteCount }) {
  return {
    instruction: INSTRUCTION.createBackupDataFile,
    mode: 'mac',
    header: [fileNumber, PLAIN_FILE_MODE, ...ACCESS_RIGHTS, ...encodeUint24(byteCount)],
  };
}

/** Returns the commands that write `content` at the start of a file. */
export function buildWriteCommands(fileNumber, content) {
  return Array.from({ length: Math.ceil(content.length / TRANSFER_BYTE_COUNT) }, (_, index) => {
    const offset = index * TRANSFER_BYTE_COUNT;
    const payload = content.subarray(offset, offset + TRANSFER_BYTE_COUNT);
    const header = encodeFileRange(fileNumber, offset, payload.length);
    return { instruction: INSTRUCTION.writeData, mode: 'plain', header, payload };
  });
}

/** DESFire's CRC32 omits the final inversion. */
function computeKeyChecksum(key) {
  const checksum = Buffer.alloc(4);
  checksum.writeInt32LE(~crc32(key));
  return checksum;
}

/** Returns the command that changes a key, in a session of the administration key. */
export function buildChangeKeyCommand({ keyNumber, oldKey, newKey, keyVersion }) {
  const isSessionKey = keyNumber === KEY_NUMBER.admin;
  return {
    instruction: INSTRUCTION.changeKey,
    mode: 'full',
    header: [keyNumber],
    payload: isSessionKey
      ? joinBytes(newKey, [keyVersion])
      : joinBytes(xorBytes(newKey, oldKey), [keyVersion], computeKeyChecksum(newKey)),
    endsAuthentication: isSessionKey,
  };
}
