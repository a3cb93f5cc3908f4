import {
  addDays,
  addDuration,
  getDayKey,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '@tich/domain/time';

/** Returns the Date at `clockTime` (`HH:mm`) in Vietnam, `dayCount` days before today. */
export function getPastTime(dayCount, clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  const dayStart = getDayStart(addDays(getDayKey(Date.now()), -dayCount));
  return addDuration(dayStart, hours * HOUR_MS + minutes * MINUTE_MS);
}
