import { AppError } from '@tich/domain/errors';
import { getDayKey } from '@tich/domain/time';
import { recordCheckIn } from './checkInLog.js';
import { getMember } from './memberRecords.js';
import { getAdministeredPoint, requireActivePoint } from './pointAccess.js';
import { RULES_BY_PURPOSE } from './purposeRules.js';
import { getVisitPath, writeVisit } from './visitRecords.js';

function recordMark(context, transaction, { point, person }, fields) {
  const { id: markedById, fullName: markedByName } = context.user;
  const mark = recordCheckIn(context, transaction, point, { ...fields, markedById, markedByName });
  writeVisit(transaction, person, mark);
}

/** Sets a member's attendance for today. Earlier records stay in the log. */
export function markAttendance(context, { pointId, memberId, result }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getAdministeredPoint(context, transaction, pointId);
    requireActivePoint(point);
    if (point.purpose !== 'attendance') {
      throw new AppError(
        'notAttendancePoint',
        `point.purpose must be attendance, received ${point.purpose}`,
      );
    }
    const [member, visit] = await Promise.all([
      getMember(transaction, pointId, memberId),
      transaction.get(getVisitPath(pointId, memberId)),
    ]);
    const isMarkedToday = visit?.day === getDayKey(context.clock.now());
    if (result === (isMarkedToday ? visit.result : 'absent')) return;
    const { fullName, memberCode } = member;
    const fields = { memberId, memberCode, fullName, result };
    recordMark(context, transaction, { point, person: { member, visit } }, fields);
  });
}

/** Ends the stay of someone who left without checking out, which frees their space. */
export function recordExit(context, { pointId, visitId }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getAdministeredPoint(context, transaction, pointId);
    const visit = await transaction.get(getVisitPath(pointId, visitId));
    const attempt = { point, visit, direction: 'out', now: context.clock.now() };
    const exit = await RULES_BY_PURPOSE.entry.admit(transaction, attempt);
    const { userId, memberId, memberCode, fullName } = visit;
    recordMark(
      context,
      transaction,
      { point, person: { visit } },
      { ...exit, userId, memberId, memberCode, fullName, direction: 'out', result: 'admitted' },
    );
  });
}
