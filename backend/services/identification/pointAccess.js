import { AppError } from '@tich/domain/errors';

export function getPointPath(pointId) {
  return `identificationPoints/${pointId}`;
}

/** Returns the point if the caller administers it. A missing point gets the same refusal. */
export async function getAdministeredPoint({ user }, reader, pointId) {
  const point = await reader.get(getPointPath(pointId));
  if (!user.roles.includes('pointAdmin') || !point?.adminIds.includes(user.id)) {
    throw new AppError('permissionDenied', 'the caller must be a pointAdmin in point.adminIds');
  }
  return point;
}

export function requireActivePoint({ status }) {
  if (status !== 'active') {
    throw new AppError('checkInPointClosed', `point.status must be active, received ${status}`);
  }
}
