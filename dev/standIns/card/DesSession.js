import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import des from 'des.js';
import { requireCondition } from './CardStatusError.js';
import { computeCrc16, rotateBytes, xorBytes } from './bytes.js';

// Zero padding does not mark where a payload ends, since its CRC may end in a zero too.
const PAYLOAD_LENGTH_BY_INSTRUCTION = { 0x54: 1, 0xc4: 17 };

function encryptBlocks(key, blocks) {
  return Uint8Array.from(des.DES.create({ type: 'encrypt', key }).update(blocks));
}

/** The reader sends each block decrypted and chained, so the card encrypts to recover it. */
function recoverPlaintext(key, received) {
  requireCondition(received.length > 0 && received.length % 8 === 0, 'lengthError');
  return xorBytes(encryptBlocks(key, received), concatBytes(new Uint8Array(8), received));
}

/** The card's side of the legacy authentication, which a factory card's card-level key needs. */
export class DesSession {
  static begin({ key, keyNumber, createRandom }) {
    const rndB = createRandom(8);
    const finish = (cryptogram) => {
      const plaintext = recoverPlaintext(key, cryptogram);
      requireCondition(equalBytes(plaintext.slice(8), rotateBytes(rndB)), 'authenticationError');
      const rndA = plaintext.slice(0, 8);
      const session = new DesSession(keyNumber, concatBytes(rndA.slice(0, 4), rndB.slice(0, 4)));
      return { session, reply: encryptBlocks(key, rotateBytes(rndA)) };
    };
    return { challenge: encryptBlocks(key, rndB), finish };
  }

  constructor(keyNumber, sessionKey) {
    Object.assign(this, { keyNumber, sessionKey });
  }

  unwrapCommand(mode, instruction, _header, body) {
    if (mode !== 'full') return body;
    const padded = recoverPlaintext(this.sessionKey, body);
    const payload = padded.slice(0, PAYLOAD_LENGTH_BY_INSTRUCTION[instruction]);
    const crc = padded.slice(payload.length, payload.length + 2);
    requireCondition(equalBytes(crc, computeCrc16(payload)), 'integrityError');
    return payload;
  }

  wrapResponse(_mode, data) {
    return data;
  }
}
