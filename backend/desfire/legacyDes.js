import { createDecipheriv, timingSafeEqual } from 'node:crypto';
import { INSTRUCTION, buildApdu } from '@tich/domain/card/apdu';
import { joinBytes, rotateLeft, transformBlocks, xorBytes } from './primitives.js';

// The reader's side of the DES protocol. It serves once per card, to replace the factory's
// card-level key with an AES key.

export const DES_BLOCK_BYTE_COUNT = 8;

const FACTORY_KEY = Buffer.alloc(DES_BLOCK_BYTE_COUNT);
const CARD_LEVEL_AES_KEY_NUMBER = 0x80;

/** OpenSSL 3 has no single DES by default. Triple DES with one key repeated equals it. */
function decryptBlock(key, block) {
  return transformBlocks(createDecipheriv('des-ede3', joinBytes(key, key, key), null), block);
}

/** The card only ever encrypts, so the reader decrypts what it sends. */
function encodeForCard(key, plaintext) {
  const blocks = [Buffer.alloc(DES_BLOCK_BYTE_COUNT)];
  for (let offset = 0; offset < plaintext.length; offset += DES_BLOCK_BYTE_COUNT) {
    const paddedBlock = Buffer.concat([plaintext.subarray(offset)], DES_BLOCK_BYTE_COUNT);
    blocks.push(decryptBlock(key, xorBytes(paddedBlock, blocks.at(-1))));
  }
  return Buffer.concat(blocks.slice(1));
}

/** Appends the CRC of ISO/IEC 14443-3 type A. */
function appendCrc16(bytes) {
  let crc = 0x6363;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) crc = (crc >> 1) ^ (crc & 1 ? 0x8408 : 0);
  }
  return joinBytes(bytes, [crc & 0xff, crc >> 8]);
}

export function buildLegacyChallengeApdu({ rndA, cardChallenge }) {
  const rndB = decryptBlock(FACTORY_KEY, cardChallenge);
  const cryptogram = encodeForCard(FACTORY_KEY, joinBytes(rndA, rotateLeft(rndB)));
  return buildApdu(INSTRUCTION.additionalFrame, cryptogram);
}

/** Returns the session key if `cardResponse` proves the factory key, and otherwise null. */
export function openLegacySession({ rndA, cardChallenge, cardResponse }) {
  if (!timingSafeEqual(decryptBlock(FACTORY_KEY, cardResponse), rotateLeft(rndA))) return null;
  return joinBytes(rndA.subarray(0, 4), decryptBlock(FACTORY_KEY, cardChallenge).subarray(0, 4));
}

export function buildLegacyKeySettingsApdu(sessionKey, keySettings) {
  return buildApdu(
    INSTRUCTION.changeKeySettings,
    encodeForCard(sessionKey, appendCrc16([keySettings])),
  );
}

export function buildLegacyChangeKeyApdu(sessionKey, { newKey, keyVersion }) {
  const cryptogram = encodeForCard(sessionKey, appendCrc16(joinBytes(newKey, [keyVersion])));
  return buildApdu(INSTRUCTION.changeKey, [CARD_LEVEL_AES_KEY_NUMBER], cryptogram);
}
