import { randomBytes } from 'node:crypto';
import { APPLICATION_ID } from '@tich/domain/card/layout';
import { TAP_LIFETIME_MS } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { HOUR_MS, addDuration } from '@tich/domain/time';
import { buildChallengeApdu, openSession } from '../../desfire/authentication.js';
import { BLOCK_BYTE_COUNT } from '../../desfire/primitives.js';
import { deriveCardKey } from './cardKeys.js';

// An exchange is the server's half of a mutual authentication, stored between two calls.

export function encodeApdu(apdu) {
  return Buffer.from(apdu).toString('hex');
}

/** Returns the `exchange` to store, and the `apdu` that the phone relays to the card. */
export function beginExchange(context, card, keyNumber, cardChallengeHex) {
  const now = context.clock.now();
  const exchange = {
    keyNumber,
    rndA: randomBytes(BLOCK_BYTE_COUNT),
    cardChallenge: Buffer.from(cardChallengeHex, 'hex'),
    callerId: context.caller.uid,
    deviceId: context.caller.deviceId,
    createdAt: now,
    deleteAt: addDuration(now, HOUR_MS),
  };
  const key = deriveCardKey(context, card, APPLICATION_ID, keyNumber);
  return { exchange, apdu: encodeApdu(buildChallengeApdu({ ...exchange, key })) };
}

/** Returns `exchange`, which may be null, if this device began it at most `lifetimeMs` ago. */
export function requireOwnExchange({ caller, clock }, exchange, lifetimeMs = TAP_LIFETIME_MS) {
  const isOwn = exchange?.callerId === caller.uid && exchange.deviceId === caller.deviceId;
  if (!isOwn || clock.now() - exchange.createdAt > lifetimeMs) {
    throw new AppError(
      'tapExpired',
      `the challenge must be unused, the caller's, and at most ${lifetimeMs} ms old`,
    );
  }
  return exchange;
}

/** Returns the session if `cardResponseHex` answers `exchange` under the card's key, or null. */
export function completeExchange(context, card, exchange, cardResponseHex) {
  const key = deriveCardKey(context, card, APPLICATION_ID, exchange.keyNumber);
  return openSession({ ...exchange, key, cardResponse: Buffer.from(cardResponseHex, 'hex') });
}
