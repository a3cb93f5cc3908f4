import { cbc, cmac, ecb } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { CARD_STATUS, requireCondition } from './CardStatusError.js';
import { rotateBytes, writeInteger, xorBytes } from './bytes.js';

const UNPADDED = { disablePadding: true };
const TO_CARD_LABEL = hexToBytes('a55a');
const FROM_CARD_LABEL = hexToBytes('5aa5');

function createCipher(key, iv = new Uint8Array(16)) {
  return cbc(key, iv, UNPADDED);
}

/** The card's side of AuthenticateEV2First and of the secure messaging that follows it. */
export class AesSession {
  /** Returns the `challenge` for the reader, and `finish(cryptogram)` for its answer. */
  static begin({ key, keyNumber, readerCapabilities, createRandom }) {
    const rndB = createRandom(16);
    const finish = (cryptogram) => {
      requireCondition(cryptogram.length === 32, 'lengthError');
      const plaintext = createCipher(key).decrypt(cryptogram);
      requireCondition(equalBytes(plaintext.slice(16), rotateBytes(rndB)), 'authenticationError');

      const rndA = plaintext.slice(0, 16);
      const vector = concatBytes(hexToBytes('00010080'), rndA.slice(0, 2), rndB, rndA.slice(8));
      vector.set(xorBytes(rndA.slice(2, 8), rndB), 6);
      const transactionId = createRandom(4);
      const reply = concatBytes(transactionId, rotateBytes(rndA), new Uint8Array(12));
      reply.set(readerCapabilities.slice(0, 6), 26);
      const session = new AesSession({
        keyNumber,
        transactionId,
        encryptionKey: cmac(concatBytes(TO_CARD_LABEL, vector), key),
        macKey: cmac(concatBytes(FROM_CARD_LABEL, vector), key),
      });
      return { session, reply: createCipher(key).encrypt(reply) };
    };
    return { challenge: createCipher(key).encrypt(rndB), finish };
  }

  constructor({ keyNumber, transactionId, encryptionKey, macKey, counter = 0 }) {
    Object.assign(this, { keyNumber, transactionId, encryptionKey, macKey, counter });
  }

  /** Checks and decrypts `body`, the command's data after its `header`. Counts the command. */
  unwrapCommand(mode, instruction, header, body) {
    let payload = body;
    if (mode !== 'plain') {
      requireCondition(body.length >= 8, 'lengthError');
      payload = body.slice(0, -8);
      const expectedMac = this.#computeMac(instruction, concatBytes(header, payload));
      requireCondition(equalBytes(body.slice(-8), expectedMac), 'integrityError');
    }
    if (mode === 'full' && payload.length > 0) payload = this.#decryptPayload(payload);
    this.counter += 1;
    return payload;
  }

  wrapResponse(mode, data) {
    if (mode === 'plain') return data;
    const body = mode === 'full' && data.length > 0 ? this.#encryptData(data) : data;
    return concatBytes(body, this.#computeMac(CARD_STATUS.ok, body));
  }

  #computeMac(code, data) {
    const prefix = Uint8Array.of(code, ...writeInteger(this.counter, 2), ...this.transactionId);
    const tag = cmac(concatBytes(prefix, data), this.macKey);
    return Uint8Array.from({ length: 8 }, (_, index) => tag[2 * index + 1]);
  }

  #createSessionCipher(label) {
    const block = new Uint8Array(16);
    block.set(concatBytes(label, this.transactionId, writeInteger(this.counter, 2)));
    return createCipher(this.encryptionKey, ecb(this.encryptionKey, UNPADDED).encrypt(block));
  }

  #decryptPayload(ciphertext) {
    requireCondition(ciphertext.length % 16 === 0, 'lengthError');
    const padded = this.#createSessionCipher(TO_CARD_LABEL).decrypt(ciphertext);
    const markerIndex = padded.findLastIndex((byte) => byte !== 0);
    requireCondition(padded[markerIndex] === 0x80, 'integrityError');
    return padded.slice(0, markerIndex);
  }

  #encryptData(data) {
    const padded = new Uint8Array((Math.floor(data.length / 16) + 1) * 16);
    padded.set([...data, 0x80]);
    return this.#createSessionCipher(FROM_CARD_LABEL).encrypt(padded);
  }
}
