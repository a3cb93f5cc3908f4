import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { requireCondition } from './CardStatusError.js';
import { CARD_LEVEL, KEY_SETTING, requireMasterKey, sendFrames } from './applicationCommands.js';
import { readInteger, writeInteger } from './bytes.js';

const ALLOCATION_BYTE_COUNT = 32;
const FRAME_BYTE_COUNT = 59;
const FREE_ACCESS = 0x0e;
const MODE_BY_SETTING = ['plain', 'mac', 'plain', 'full'];

function getFile(chip, fileNumber) {
  const file = chip.application.files[fileNumber];
  requireCondition(file, 'fileNotFound');
  return file;
}

function getFileMode(chip, [fileNumber]) {
  return MODE_BY_SETTING[getFile(chip, fileNumber).modeSetting & 3];
}

function createFile(chip, header, isBackup) {
  const [fileNumber, modeSetting] = header;
  const byteCount = readInteger(header.slice(4));
  const blockCount = Math.ceil(byteCount / ALLOCATION_BYTE_COUNT) * (isBackup ? 2 : 1);
  requireCondition(chip.application !== chip.memory.applications[CARD_LEVEL], 'permissionDenied');
  requireMasterKey(chip, KEY_SETTING.freeCreation);
  requireCondition(!chip.application.files[fileNumber], 'duplicate');
  requireCondition(blockCount * ALLOCATION_BYTE_COUNT <= chip.memory.freeByteCount, 'outOfMemory');
  chip.memory.freeByteCount -= blockCount * ALLOCATION_BYTE_COUNT;
  chip.application.files[fileNumber] = {
    isBackup,
    modeSetting,
    accessRights: readInteger(header.slice(2, 4)),
    content: '00'.repeat(byteCount),
  };
}

function getFileSettings(chip, [fileNumber]) {
  requireMasterKey(chip, KEY_SETTING.freeListing);
  const { isBackup, modeSetting, accessRights, content } = getFile(chip, fileNumber);
  return Uint8Array.of(
    isBackup,
    modeSetting,
    ...writeInteger(accessRights, 2),
    ...writeInteger(content.length / 2, 3),
  );
}

function getFileIds(chip) {
  requireMasterKey(chip, KEY_SETTING.freeListing);
  return Uint8Array.from(Object.keys(chip.application.files));
}

/** Checks the right in the nibble at `rightShift` or the read-and-write one, and the bounds. */
function openRange(chip, header, rightShift) {
  const file = getFile(chip, header[0]);
  const keyNumbers = [rightShift, 4].map((shift) => (file.accessRights >> shift) & 0x0f);
  if (!keyNumbers.includes(FREE_ACCESS)) {
    requireCondition(chip.session, 'authenticationError');
    requireCondition(keyNumbers.includes(chip.session.keyNumber), 'permissionDenied');
  }
  const fileByteCount = file.content.length / 2;
  const start = readInteger(header.slice(1, 4));
  const byteCount = readInteger(header.slice(4));
  const end = byteCount === 0 ? fileByteCount : start + byteCount;
  requireCondition(start < end && end <= fileByteCount, 'boundaryError');
  return { file, start, end };
}

function readData(chip, header) {
  const { file, start, end } = openRange(chip, header, 12);
  return hexToBytes(file.content).slice(start, end);
}

function readDataInFrames(chip, header) {
  const data = readData(chip, header);
  const frames = Array.from({ length: Math.ceil(data.length / FRAME_BYTE_COUNT) }, (_, index) =>
    data.slice(index * FRAME_BYTE_COUNT, (index + 1) * FRAME_BYTE_COUNT),
  );
  return sendFrames(chip, frames);
}

function writeData(chip, header, payload) {
  const { file, start, end } = openRange(chip, header, 8);
  requireCondition(payload.length === end - start, 'lengthError');
  const content = hexToBytes(chip.uncommittedContent.get(file) ?? file.content);
  content.set(payload, start);
  if (file.isBackup) chip.uncommittedContent.set(file, bytesToHex(content));
  else file.content = bytesToHex(content);
}

function commitTransaction(chip) {
  for (const [file, content] of chip.uncommittedContent) file.content = content;
  chip.uncommittedContent.clear();
}

export const FILE_COMMANDS = {
  0x6f: { headerLength: 0, mode: 'mac', run: getFileIds },
  0x8d: { headerLength: 7, getMode: getFileMode, hasPayload: true, run: writeData },
  0xad: { headerLength: 7, getMode: getFileMode, run: readData },
  0xbd: { headerLength: 7, mode: 'plain', run: readDataInFrames },
  0xc7: { headerLength: 0, mode: 'mac', hasPayload: true, run: commitTransaction },
  0xcb: { headerLength: 7, mode: 'mac', run: (chip, header) => createFile(chip, header, true) },
  0xcd: { headerLength: 7, mode: 'mac', run: (chip, header) => createFile(chip, header, false) },
  0xf5: { headerLength: 1, mode: 'mac', run: getFileSettings },
};
