import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import des from 'des.js';
import { requireCondition } from './CardStatusError.js';
import { computeCrc16, rotateBytes, xorBytes } from './bytes.js';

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

  unwrapCommand(mode, _instruction, _header, body) {
    if (mode !== 'full') return body;
    const padded = recoverPlaintext(this.sessionKey, body);
    const payloadLength = padded.findIndex(
      (_byte, index) =>
        equalBytes(padded.slice(index, index + 2), computeCrc16(padded.slice(0, index))) &&
        padded.slice(index + 2).every((byte) => byte === 0),
    );
    requireCondition(payloadLength > 0, 'integrityError');
    return padded.slice(0, payloadLength);
  }

  wrapResponse(_mode, data) {
    return data;
  }
}
