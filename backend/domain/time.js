import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Ho_Chi_Minh has no daylight saving time, so a fixed offset needs no time zone database.
const VIETNAM_OFFSET_MS = 7 * HOUR_MS;

/** Returns the Date `durationMs` after `time`, a Date or epoch milliseconds. */
export function addDuration(time, durationMs) {
  return new Date(Number(time) + durationMs);
}

/** Formats `time` as a clock in Vietnam shows it, with a Day.js `template`. */
export function formatVietnamTime(time, template, locale = 'en') {
  return dayjs.utc(addDuration(time, VIETNAM_OFFSET_MS)).locale(locale).format(template);
}

/** Returns the day in Vietnam that contains `time`, as `YYYY-MM-DD`. */
export function getDayKey(time) {
  return formatVietnamTime(time, 'YYYY-MM-DD');
}

/** Returns the first instant of the day `dayKey` in Vietnam. */
export function getDayStart(dayKey) {
  return addDuration(dayjs.utc(dayKey), -VIETNAM_OFFSET_MS);
}

export function addDays(dayKey, dayCount) {
  return dayjs.utc(dayKey).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the half-open interval from `fromDay` to `toDay`, both included, as Dates. */
export function getDayBounds(fromDay, toDay = fromDay) {
  return { from: getDayStart(fromDay), before: getDayStart(addDays(toDay, 1)) };
}

/** Counts the days from `fromDay` to `toDay`, both included. */
export function countDays(fromDay, toDay) {
  return dayjs.utc(toDay).diff(dayjs.utc(fromDay), 'day') + 1;
}

/** Lists the day keys from `fromDay` to `toDay`, both included. */
export function listDayKeys(fromDay, toDay) {
  return Array.from({ length: countDays(fromDay, toDay) }, (_, index) => addDays(fromDay, index));
}
