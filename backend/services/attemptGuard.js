import { AppError } from '@tich/domain/errors';
import { MAX_FAILED_ATTEMPT_COUNT } from '@tich/domain/proofs';
import { DAY_MS, HOUR_MS, MINUTE_MS, addDuration } from '@tich/domain/time';
import { arrayRemove } from '../store/documents.js';
import { computeKeyedHash } from '../utils/keyedHash.js';

const IN_FLIGHT_WINDOW_MS = 10_000;
const LOCK_DURATIONS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS, DAY_MS];

/** `subjectId` is a user or a card, and `factor` is `pin` or `biometric`. */
export function getAuthLockPath(subjectId, factor) {
  return `authLocks/${subjectId}_${factor}`;
}

function getLockEnd(now, attemptCount) {
  if (attemptCount % MAX_FAILED_ATTEMPT_COUNT !== 0) return null;
  const lockIndex = attemptCount / MAX_FAILED_ATTEMPT_COUNT - 1;
  return addDuration(now, LOCK_DURATIONS_MS[lockIndex] ?? LOCK_DURATIONS_MS.at(-1));
}

function countAttempt({ store, clock }, lockPath, guessId) {
  return store.runTransaction(async (transaction) => {
    const lock = await transaction.get(lockPath);
    const { attemptCount = 0, inFlightGuessIds = [], lockedUntil } = lock ?? {};
    // Concurrent copies of one guess, as from a double tap, are one attempt.
    if (inFlightGuessIds.includes(guessId)) return attemptCount;
    const now = clock.now();
    if (lockedUntil > now) {
      throw new AppError(
        'methodLocked',
        `${lockPath} is locked until ${lockedUntil.toISOString()}`,
        { retryAt: lockedUntil },
      );
    }
    transaction.set(lockPath, {
      attemptCount: attemptCount + 1,
      lockedUntil: getLockEnd(now, attemptCount + 1),
      inFlightGuessIds: [...inFlightGuessIds, guessId],
    });
    return attemptCount + 1;
  });
}

/**
 * Counts an attempt, then runs `checkGuess`, so that parallel guesses get three tries in all.
 * Every third failure locks `lockPath` for a growing time, and a success clears it. `guessDigest`
 * is a string that identifies the guess. A wrong guess throws `failureCode`.
 */
export async function runGuardedAttempt(
  context,
  { lockPath, guessDigest, checkGuess, failureCode },
) {
  // The window bounds how long a guess whose check crashed can pass for a concurrent copy.
  const windowIndex = Math.floor(context.clock.now() / IN_FLIGHT_WINDOW_MS);
  const guessId = computeKeyedHash(context, 'guess', lockPath, guessDigest, windowIndex).toString(
    'hex',
  );
  const attemptCount = await countAttempt(context, lockPath, guessId);
  if (await checkGuess()) {
    await context.store.delete(lockPath);
    return;
  }
  await context.store.merge(lockPath, { inFlightGuessIds: arrayRemove(guessId) });
  const remainingAttemptCount =
    MAX_FAILED_ATTEMPT_COUNT - 1 - ((attemptCount - 1) % MAX_FAILED_ATTEMPT_COUNT);
  throw new AppError(failureCode, `attempt ${attemptCount} on ${lockPath} failed`, {
    remainingAttemptCount,
  });
}
