import { timingSafeEqual } from 'node:crypto';
import { INSTRUCTION, buildApdu } from '@tich/domain/card/apdu';
import {
  computeCmac,
  decryptCbc,
  encryptCbc,
  joinBytes,
  rotateLeft,
  xorBytes,
} from './primitives.js';

// The reader's side of AuthenticateEV2First. `cardChallenge` is the card's first answer, E(RndB),
// and `cardResponse` its second, E(TI RndA' capabilities).

export const COMMAND_LABEL = [0xa5, 0x5a];
const RESPONSE_LABEL = [0x5a, 0xa5];

/** Returns the APDU that answers `cardChallenge` and challenges the card with `rndA`. */
export function buildChallengeApdu({ key, rndA, cardChallenge }) {
  const rndB = decryptCbc(key, cardChallenge);
  return buildApdu(INSTRUCTION.additionalFrame, encryptCbc(key, joinBytes(rndA, rotateLeft(rndB))));
}

function deriveSessionKey({ key, rndA, rndB }, label) {
  return computeCmac(
    key,
    label,
    [0x00, 0x01, 0x00, 0x80],
    rndA.subarray(0, 2),
    xorBytes(rndA.subarray(2, 8), rndB),
    rndB.subarray(6),
    rndA.subarray(8),
  );
}

/** Returns the session if `cardResponse` proves that the card holds `key`, and otherwise null. */
export function openSession({ key, rndA, cardChallenge, cardResponse }) {
  const plaintext = decryptCbc(key, cardResponse);
  if (!timingSafeEqual(plaintext.subarray(4, 20), rotateLeft(rndA))) return null;
  const handshake = { key, rndA, rndB: decryptCbc(key, cardChallenge) };
  return {
    transactionId: plaintext.subarray(0, 4),
    encryptionKey: deriveSessionKey(handshake, COMMAND_LABEL),
    macKey: deriveSessionKey(handshake, RESPONSE_LABEL),
  };
}
