import {
  absentMembersQuery,
  dayVisitsQuery,
  occupantsQuery,
  pointCheckInsQuery,
} from '@tich/domain/queries/identification';
import { MINUTE_MS, getDayBounds } from '@tich/domain/time';
import { useCallableQuery } from './useCallableQuery.js';
import { useRefreshOnCheckIn } from './useCheckIns.js';
import { usePagedQuery } from './usePagedQuery.js';

// Also picks up the change of day, and a colleague's changes to the roster.
const TODAY_OPTIONS = { pollMs: MINUTE_MS };

const QUERY_FACTORY_BY_LIST = {
  latest: (day) => [pointCheckInsQuery, getDayBounds(day)],
  refused: (day) => [pointCheckInsQuery, { ...getDayBounds(day), result: 'refused' }],
  present: (day) => [dayVisitsQuery, { day, result: 'admitted' }],
  excused: (day) => [dayVisitsQuery, { day, result: 'excused' }],
  absent: (day) => [absentMembersQuery, { unmarkedOn: day, validOn: day }],
  inside: () => [occupantsQuery, { direction: 'in' }],
};

/** The server's `day` key and the counts of `getTodaySummary`, kept current. */
export function useTodaySummary(pointId) {
  const query = useCallableQuery('getTodaySummary', { pointId }, TODAY_OPTIONS);
  return useRefreshOnCheckIn(pointId, query);
}

export function useMemberCount(pointId) {
  return useCallableQuery('getTodaySummary', { pointId }).data?.memberCount;
}

export function useTodayArrivals(pointId) {
  const query = useCallableQuery('getTodayArrivals', { pointId }, TODAY_OPTIONS);
  return useRefreshOnCheckIn(pointId, query);
}

/** Pages through one of the day's lists. `absent` lists members, and the others check-ins. */
export function useTodayList(pointId, listName, day) {
  const [definition, values] = QUERY_FACTORY_BY_LIST[listName](day);
  const query = usePagedQuery(
    definition,
    { pointId, ...values },
    { ...TODAY_OPTIONS, pageSize: 50 },
  );
  return useRefreshOnCheckIn(pointId, query);
}
