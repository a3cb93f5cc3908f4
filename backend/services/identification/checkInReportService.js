import {
  absentMembersQuery,
  arrivalsQuery,
  dayVisitsQuery,
  latestArrivalsQuery,
  membersQuery,
  occupantsQuery,
  pointCheckInsQuery,
} from '@tich/domain/queries/identification';
import { MINUTE_MS, addDuration, getDayBounds, getDayKey } from '@tich/domain/time';
import { getAdministeredPoint } from './pointAccess.js';

// Check-ins write no shared total, so that people at one point never wait for each other. These
// figures are aggregations, which cost one read per 1,000 entries.

const BUCKET_COUNT = 12;
const BUCKET_DURATIONS_MS = [5, 10, 15, 30, 60, 120].map((minutes) => minutes * MINUTE_MS);

async function authorizeToday(context, pointId) {
  await getAdministeredPoint(context, context.store, pointId);
  const day = getDayKey(context.clock.now());
  return { pointId, day, ...getDayBounds(day) };
}

async function countMatches({ store }, definition, values) {
  return (await store.aggregate(definition, values)).count;
}

export async function countCheckIns(context, { fromDay, toDay, ...filters }) {
  await getAdministeredPoint(context, context.store, filters.pointId);
  const values = { ...filters, ...getDayBounds(fromDay, toDay) };
  return { count: await countMatches(context, pointCheckInsQuery, values) };
}

export async function getTodaySummary(context, { pointId }) {
  const today = await authorizeToday(context, pointId);
  const { day } = today;
  const queryByCountName = {
    memberCount: [membersQuery],
    presentCount: [dayVisitsQuery, { result: 'admitted' }],
    excusedCount: [dayVisitsQuery, { result: 'excused' }],
    absentCount: [absentMembersQuery, { unmarkedOn: day, validOn: day }],
    refusedCount: [pointCheckInsQuery, { result: 'refused' }],
    arrivalCount: [arrivalsQuery, { isArrival: true }],
    insideCount: [occupantsQuery, { direction: 'in' }],
  };
  const entries = Object.entries(queryByCountName).map(async ([name, [definition, values]]) => [
    name,
    await countMatches(context, definition, { ...today, ...values }),
  ]);
  return { day, ...Object.fromEntries(await Promise.all(entries)) };
}

/** Returns the narrowest BUCKET_COUNT intervals of the day that cover both times. */
function planBuckets(today, firstTime, lastTime) {
  const getIndex = (time, durationMs) => Math.floor((time - today.from) / durationMs);
  const bucketMs = BUCKET_DURATIONS_MS.find(
    (durationMs) => getIndex(lastTime, durationMs) - getIndex(firstTime, durationMs) < BUCKET_COUNT,
  );
  const firstIndex = Math.min(
    getIndex(firstTime, bucketMs),
    getIndex(today.before, bucketMs) - BUCKET_COUNT,
  );
  return Array.from({ length: BUCKET_COUNT }, (_, offset) => {
    const from = addDuration(today.from, (firstIndex + offset) * bucketMs);
    return { from, before: addDuration(from, bucketMs) };
  });
}

/** Returns today's arrivals as `[{ from, count }]`, which is empty before the first one. */
export async function getTodayArrivals(context, { pointId }) {
  const values = { ...(await authorizeToday(context, pointId)), isArrival: true };
  const [[firstArrival], [lastArrival]] = await Promise.all(
    [arrivalsQuery, latestArrivalsQuery].map((definition) =>
      context.store.query(definition, values, { limit: 1 }),
    ),
  );
  if (!firstArrival || !lastArrival) return [];
  return Promise.all(
    planBuckets(values, firstArrival.createdAt, lastArrival.createdAt).map(async (bucket) => ({
      from: bucket.from,
      count: await countMatches(context, arrivalsQuery, { ...values, ...bucket }),
    })),
  );
}
