import { AppError } from '@tich/domain/errors';
import { DAY_MS, SECOND_MS, addDuration, getDayKey } from '@tich/domain/time';
import { decrementOccupancy, incrementOccupancy } from './occupancyCounter.js';
import { getPointPath } from './pointAccess.js';
import { isInside } from './visitRecords.js';

// A card that stays on the reader, or a code that is scanned twice, counts once.
const REPEAT_WINDOW_MS = 30 * SECOND_MS;

function isRecent({ visit, now }) {
  return !visit.markedById && now - visit.createdAt < REPEAT_WINDOW_MS;
}

const attendanceRules = {
  isRepeat: ({ visit, now }) => visit.day === getDayKey(now),
  admit: () => ({}),
};

const occupancyRules = {
  isRepeat: (attempt) =>
    isRecent(attempt) &&
    (attempt.params.direction ?? attempt.visit.direction) === attempt.visit.direction,

  async admit(transaction, { point, visit, direction, now }) {
    if (direction === 'in') {
      // Someone who left without checking out starts a new stay in the space that they still hold.
      if (!isInside(visit)) await incrementOccupancy(transaction, point);
      return {};
    }
    if (!isInside(visit)) throw new AppError('notInside', 'direction out requires an open visit');
    decrementOccupancy(transaction, point);
    return { serviceLevel: visit.serviceLevel, durationMs: now - visit.createdAt };
  },
};

const serviceRules = {
  isRepeat: (attempt) => isRecent(attempt) && attempt.serviceLevel === attempt.visit.serviceLevel,

  async admit(transaction, { point, serviceLevel, now }) {
    const levelKey = Buffer.from(serviceLevel ?? '').toString('hex');
    const path = `${getPointPath(point.id)}/queues/${getDayKey(now)}_${levelKey}`;
    const { lastNumber } = await transaction.compareAndSet(path, (queue) => ({
      lastNumber: (queue?.lastNumber ?? 0) + 1,
      deleteAt: addDuration(now, 2 * DAY_MS),
    }));
    return { queueNumber: lastNumber };
  },
};

/**
 * What each purpose does with an attempt, `{ point, visit, params, serviceLevel, direction, now }`:
 *
 * - `isRepeat(attempt)`: whether the admission in `visit` already answers it.
 * - `admit(transaction, attempt)` returns the check-in's further fields, or throws an AppError
 *   before it writes.
 */
export const RULES_BY_PURPOSE = {
  attendance: attendanceRules,
  entry: occupancyRules,
  parking: occupancyRules,
  service: serviceRules,
};
