import { MINUTE_MS, formatVietnamTime, getDayKey, listDayKeys } from '@tich/domain/time';
import { getMethodText, getOutcome, getPersonName, getReasonText } from './checkInText.js';

const GRID_OUTCOMES = ['present', 'excused', 'absent'];

const CELL_GETTER_BY_COLUMN = {
  date: ({ createdAt }) => getDayKey(createdAt),
  time: ({ createdAt }) => formatVietnamTime(createdAt, 'HH:mm:ss'),
  memberCode: ({ memberCode }) => memberCode,
  fullName: getPersonName,
  result: (checkIn, t) => t(`outcomes.${getOutcome(checkIn)}`),
  reason: getReasonText,
  serviceLevel: ({ serviceLevel }) => serviceLevel,
  queueNumber: ({ queueNumber }) => queueNumber,
  stayMinutes: ({ durationMs }) => durationMs && Math.round(durationMs / MINUTE_MS),
  method: getMethodText,
};

/** Returns a header row, then one row per check-in. */
export function buildStatementRows(checkIns, t) {
  const columns = Object.entries(CELL_GETTER_BY_COLUMN);
  return [
    columns.map(([name]) => t(`export.columns.${name}`)),
    ...checkIns.map((checkIn) => columns.map(([, getCell]) => getCell(checkIn, t) ?? '')),
  ];
}

/** Returns the members, then the visitors and former members, each with an outcome by day. */
function collectAttendance(members, records) {
  const peopleById = new Map(
    members.map((member) => [member.id, { ...member, isMember: true, outcomeByDay: {} }]),
  );
  // A member's days as a visitor belong in the same row.
  const memberIdByUserId = new Map(
    records
      .filter(({ userId, memberId }) => userId && memberId)
      .map(({ userId, memberId }) => [userId, memberId]),
  );
  for (const record of records) {
    const { id, userId, memberId } = record;
    const personId = memberId ?? memberIdByUserId.get(userId) ?? userId ?? id;
    if (!peopleById.has(personId)) peopleById.set(personId, { ...record, outcomeByDay: {} });
    peopleById.get(personId).outcomeByDay[getDayKey(record.createdAt)] =
      record.result === 'admitted' ? 'present' : record.result;
  }
  return [...peopleById.values()];
}

function isExpectedOn(person, day) {
  return person.isMember && getDayKey(person.createdAt) <= day && day <= person.validThroughDay;
}

/**
 * Returns a grid of people by days, with totals. `checkIns` are oldest first, and a person's last
 * record of a day decides. Nobody is absent on a day without any record, such as a Sunday.
 */
export function buildAttendanceGrid({ members, checkIns, range }, t) {
  const days = listDayKeys(range.fromDay, range.toDay);
  const records = checkIns.filter(({ result }) => result !== 'refused');
  const sessionDays = new Set(records.map(({ createdAt }) => getDayKey(createdAt)));
  const labels = Object.fromEntries(GRID_OUTCOMES.map((name) => [name, t(`outcomes.${name}`)]));

  const rows = collectAttendance(members, records).map((person) => {
    const outcomes = days.map(
      (day) =>
        person.outcomeByDay[day] ??
        (sessionDays.has(day) && isExpectedOn(person, day) ? 'absent' : null),
    );
    return [
      person.memberCode ?? '',
      getPersonName(person, t),
      ...outcomes.map((outcome) => labels[outcome] ?? ''),
      ...GRID_OUTCOMES.map((name) => outcomes.filter((outcome) => outcome === name).length),
    ];
  });
  const nameHeadings = [t('export.columns.memberCode'), t('export.columns.fullName')];
  return [[...nameHeadings, ...days, ...Object.values(labels)], ...rows];
}
