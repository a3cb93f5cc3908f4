import { randomInt } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { RATE_LIMITS } from '@tich/domain/rateLimits';
import { increment } from '../store/documents.js';
import { computeKeyedHash } from '../utils/keyedHash.js';

/** Counts one call by `subject` against RATE_LIMITS[limitName], and refuses it past the limit. */
export async function enforceRateLimit(context, limitName, subject) {
  const { maxCount, windowMs, shardCount = 1 } = RATE_LIMITS[limitName];
  const windowIndex = Math.floor(context.clock.now() / windowMs);
  const retryAt = new Date((windowIndex + 1) * windowMs);
  const key = computeKeyedHash(
    context,
    'rateLimit',
    limitName,
    subject,
    windowIndex,
    randomInt(shardCount),
  );
  const path = `rateLimits/${key.toString('hex')}`;

  // An increment and then a read needs no lock, and never counts too few under concurrency.
  await context.store.merge(path, { callCount: increment(1), deleteAt: retryAt });
  const counter = await context.store.get(path);
  if (counter?.callCount > maxCount / shardCount) {
    throw new AppError('rateLimited', `${limitName} allows ${maxCount} calls per ${windowMs} ms`, {
      retryAt,
    });
  }
}
