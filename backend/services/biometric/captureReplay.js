import { AppError } from '@tich/domain/errors';
import { computeKeyedHash } from '../../utils/keyedHash.js';

/** Identifies a capture by its template, so that the same pixels with other metadata get one id. */
export function computeCaptureId(context, { template }) {
  return computeKeyedHash(context, 'capture', template.toString('base64')).toString('hex');
}

/**
 * Binds each of `captureIds` to `request`, or throws `captureReused` if another request has sent
 * one. The records are keyed hashes that name nobody. Like those of requests, they never expire.
 */
export async function claimCaptures(context, transaction, request, captureIds) {
  const requestHash = computeKeyedHash(context, 'captureRequest', request.path).toString('hex');
  const paths = captureIds.map((captureId) => `usedCaptures/${captureId}`);
  const claims = await transaction.getAll(paths);
  if (claims.some((claim) => claim && claim.requestHash !== requestHash)) {
    throw new AppError('captureReused', 'image must not have been sent with another request');
  }
  for (const path of paths) transaction.set(path, { requestHash });
}
