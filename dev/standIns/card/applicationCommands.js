import { bytesToHex, concatBytes, equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { AesSession } from './AesSession.js';
import { requireCondition } from './CardStatusError.js';
import { DesSession } from './DesSession.js';
import { computeCrc32, writeInteger, xorBytes } from './bytes.js';

export const CARD_LEVEL = '000000';

/** The bits of an application's key settings. */
export const KEY_SETTING = {
  masterKeyChangeable: 1,
  freeListing: 2,
  freeCreation: 4,
  changeable: 8,
};

/** Requires the master key, unless the key settings have the bit `freeAccessSetting`. */
export function requireMasterKey(chip, freeAccessSetting = 0) {
  const isFree = chip.application.keySettings & freeAccessSetting;
  requireCondition(isFree || chip.session?.keyNumber === 0, 'authenticationError');
}

function getKey(chip, keyNumber) {
  const key = chip.application.keys[keyNumber];
  requireCondition(key, 'noSuchKey');
  return key;
}

function beginAuthentication(chip, Session, { algorithm, keyNumber, readerCapabilities }) {
  const key = getKey(chip, keyNumber);
  requireCondition(key.algorithm === algorithm, 'authenticationError');
  const { challenge, finish } = Session.begin({
    key: hexToBytes(key.value),
    keyNumber,
    readerCapabilities,
    createRandom: chip.createRandom,
  });
  chip.session = null;
  chip.continuation = (cryptogram) => {
    const { session, reply } = finish(cryptogram);
    chip.session = session;
    return reply;
  };
  return challenge;
}

/** Returns the first of `frames`, and leaves the others for AdditionalFrame. */
export function sendFrames(chip, [frame, ...laterFrames]) {
  if (laterFrames.length > 0) chip.continuation = () => sendFrames(chip, laterFrames);
  return frame;
}

function getVersion(chip) {
  const { uid, storageCode } = chip.memory;
  return sendFrames(chip, [
    Uint8Array.of(0x04, 0x01, 0x01, 0x33, 0x00, storageCode, 0x05),
    Uint8Array.of(0x04, 0x01, 0x01, 0x03, 0x00, storageCode, 0x05),
    // The UID, then the production batch, week and year.
    concatBytes(hexToBytes(uid), hexToBytes('20826230303423')),
  ]);
}

function selectApplication(chip, applicationId) {
  const application = chip.memory.applications[bytesToHex(applicationId)];
  requireCondition(application, 'applicationNotFound');
  Object.assign(chip, { application, session: null, uncommittedContent: new Map() });
}

function createApplication(chip, header) {
  const { applications } = chip.memory;
  const applicationId = bytesToHex(header.slice(0, 3));
  requireCondition(chip.application === applications[CARD_LEVEL], 'permissionDenied');
  requireMasterKey(chip, KEY_SETTING.freeCreation);
  requireCondition(!applications[applicationId], 'duplicate');
  const [algorithm, byteCount] = header[4] & 0x80 ? ['aes', 16] : ['des', 8];
  const createKey = () => ({ algorithm, value: '00'.repeat(byteCount), version: 0 });
  const keys = Array.from({ length: header[4] & 0x0f }, createKey);
  applications[applicationId] = { keySettings: header[3], keys, files: {} };
}

function changeKeySettings(chip, _header, [keySettings]) {
  requireMasterKey(chip);
  requireCondition(chip.application.keySettings & KEY_SETTING.changeable, 'permissionDenied');
  chip.application.keySettings = keySettings;
}

/** Takes AES keys only. At the card level, the key number's upper bits name the algorithm. */
function changeKey(chip, [keyReference], payload) {
  const keyNumber = keyReference & 0x0f;
  const key = getKey(chip, keyNumber);
  requireMasterKey(chip);
  requireCondition(payload.length === (keyNumber === 0 ? 17 : 21), 'lengthError');
  let value = payload.slice(0, 16);
  if (keyNumber === 0) {
    requireCondition(
      chip.application.keySettings & KEY_SETTING.masterKeyChangeable,
      'permissionDenied',
    );
    chip.session = null;
  } else {
    value = xorBytes(value, hexToBytes(key.value));
    requireCondition(equalBytes(payload.slice(17), computeCrc32(value)), 'integrityError');
  }
  Object.assign(key, { algorithm: 'aes', value: bytesToHex(value), version: payload[16] });
}

export const APPLICATION_COMMANDS = {
  0x0a: {
    headerLength: 1,
    mode: 'plain',
    run: (chip, [keyNumber]) =>
      beginAuthentication(chip, DesSession, { algorithm: 'des', keyNumber }),
  },
  0x54: { headerLength: 0, mode: 'full', hasPayload: true, run: changeKeySettings },
  0x5a: { headerLength: 3, mode: 'plain', run: selectApplication },
  0x60: { headerLength: 0, mode: 'plain', run: getVersion },
  0x64: {
    headerLength: 1,
    mode: 'mac',
    run: (chip, [keyNumber]) => Uint8Array.of(getKey(chip, keyNumber).version),
  },
  0x6e: { headerLength: 0, mode: 'mac', run: (chip) => writeInteger(chip.memory.freeByteCount, 3) },
  0x71: {
    headerLength: 2,
    mode: 'plain',
    hasPayload: true,
    run: (chip, [keyNumber], readerCapabilities) =>
      beginAuthentication(chip, AesSession, { algorithm: 'aes', keyNumber, readerCapabilities }),
  },
  0xc4: { headerLength: 1, mode: 'full', hasPayload: true, run: changeKey },
  0xca: { headerLength: 5, mode: 'mac', run: createApplication },
};
