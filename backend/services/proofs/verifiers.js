import { cardBiometricVerifier } from './cardBiometricVerifier.js';
import { cardTapVerifier } from './cardTapVerifier.js';
import { phoneBiometricVerifier } from './phoneBiometricVerifier.js';
import { pinVerifier } from './pinVerifier.js';
import { serverBiometricVerifier } from './serverBiometricVerifier.js';

/**
 * One verifier per `authMethod`:
 *
 * - `schema` parses the `authProof`.
 * - `prepare(context, request)`, optional, does the slow work before the transaction. It does not
 *   run for a repeat of a decided request.
 * - `getReadPaths(context, request)`, optional, lists the documents that `verify` reads.
 * - `verify(context, transaction, request)` returns the identity that the proof
 *   establishes: `userId`, which is null for an identity-only card, and `card` if there is one.
 *   Its writes are kept whatever the answer.
 * - `failureCodes`: the AppError codes that count as a failed attempt. Any other AppError leaves
 *   the request open without counting.
 */
export const VERIFIER_BY_METHOD = {
  phoneBiometric: phoneBiometricVerifier,
  pin: pinVerifier,
  cardTap: cardTapVerifier,
  cardBiometric: cardBiometricVerifier,
  serverBiometric: serverBiometricVerifier,
};
