import { getDayKey } from '@tich/domain/time';
import { decrementOccupancy } from './occupancyCounter.js';
import { getPointPath } from './pointAccess.js';

// A visit is a person's state at a point: a copy of their latest check-in that was not refused.
// Its id is the memberId, so a member's phone and card are one person, or else the uid.

// Firestore's range filters skip null, so "never" is stored as the lowest day key.
export const NO_ATTENDANCE_DAY = '';

export function getVisitPath(pointId, visitId) {
  return `${getPointPath(pointId)}/visits/${visitId}`;
}

export function isInside(visit) {
  return visit?.direction === 'in';
}

/** Makes `checkIn` the state of `person`. */
export function writeVisit(transaction, { member, visit }, checkIn) {
  const { id: checkInId, ...fields } = checkIn;
  const day = getDayKey(checkIn.createdAt);
  const path = getVisitPath(checkIn.idPointId, checkIn.memberId ?? checkIn.userId);
  // A visitor who has since become a member.
  if (visit && visit.path !== path) transaction.delete(visit.path);
  transaction.set(path, { ...fields, checkInId, day });
  if (member) {
    const attendanceDay = checkIn.result === 'absent' ? NO_ATTENDANCE_DAY : day;
    if (attendanceDay !== member.attendanceDay) transaction.update(member.path, { attendanceDay });
  }
}

/**
 * Gives `member` the visit that `userId` made as a visitor, with its check-in, if it is today's or
 * still open. Returns the fields of the member that change.
 */
export async function transferVisitorVisit({ clock }, transaction, { pointId, userId, member }) {
  const visit = await transaction.get(getVisitPath(pointId, userId));
  if (!isInside(visit) && visit?.day !== getDayKey(clock.now())) return {};

  const path = getVisitPath(pointId, member.id);
  const [point, memberVisit] = await transaction.getAll([getPointPath(pointId), path]);
  const isLatest = !memberVisit || memberVisit.createdAt <= visit.createdAt;
  if (isInside(isLatest ? memberVisit : visit)) decrementOccupancy(transaction, point);
  const { id: memberId, memberCode, fullName } = member;
  transaction.update(`checkIns/${visit.checkInId}`, { memberId, memberCode, fullName });
  transaction.delete(visit.path);
  if (!isLatest) return {};

  const { id: _visitId, ...fields } = visit;
  transaction.set(path, { ...fields, memberId, memberCode, fullName });
  return { attendanceDay: visit.day };
}

/** Drops a removed member's state. One who is still inside stays listed, and can leave. */
export async function detachMemberVisit(transaction, pointId, memberId) {
  const visit = await transaction.get(getVisitPath(pointId, memberId));
  if (!visit || (isInside(visit) && !visit.userId)) return;
  transaction.delete(visit.path);
  if (isInside(visit)) {
    const { id: _visitId, ...fields } = visit;
    transaction.set(getVisitPath(pointId, visit.userId), { ...fields, memberId: null });
  }
}
