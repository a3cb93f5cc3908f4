import { addDays, getDayBounds, getDayKey } from '@tich/domain/time';

const getMonthStart = (dayKey) => `${dayKey.slice(0, 7)}-01`;

const RANGE_FACTORY_BY_PRESET = {
  today: (today) => ({ fromDay: today, toDay: today }),
  yesterday: (today) => RANGE_FACTORY_BY_PRESET.today(addDays(today, -1)),
  last7Days: (today) => ({ fromDay: addDays(today, -6), toDay: today }),
  thisMonth: (today) => ({ fromDay: getMonthStart(today), toDay: today }),
  lastMonth: (today) => RANGE_FACTORY_BY_PRESET.thisMonth(addDays(getMonthStart(today), -1)),
};

export const RANGE_PRESETS = Object.keys(RANGE_FACTORY_BY_PRESET);

/** Returns the days in Vietnam that `preset` covers, both ends included. */
export function createPresetRange(preset, now = Date.now()) {
  return RANGE_FACTORY_BY_PRESET[preset](getDayKey(now));
}

/** Returns the half-open interval of `range` as Dates, or no bounds for a null range. */
export function getRangeBounds(range) {
  return range ? getDayBounds(range.fromDay, range.toDay) : {};
}
