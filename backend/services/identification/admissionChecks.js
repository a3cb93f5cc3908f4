import { AppError } from '@tich/domain/errors';
import { listAllowedServiceLevels } from '@tich/domain/identification';
import { getDayKey } from '@tich/domain/time';

function checkMembership({ point, member, now }) {
  if (!point.isMembersOnly) return;
  if (!member) throw new AppError('notMember', 'point.isMembersOnly requires a membership');
  if (member.validThroughDay < getDayKey(now)) {
    throw new AppError('membershipEnded', `member.endDay ${member.endDay} has passed`);
  }
}

function checkServiceLevel({ point, member, serviceLevel }) {
  const isAllowed = serviceLevel
    ? listAllowedServiceLevels(point, member).includes(serviceLevel)
    : point.serviceLevels.length === 0;
  if (!isAllowed) {
    throw new AppError(
      'serviceLevelNotAllowed',
      'serviceLevel must be in point.serviceLevels and in member.serviceLevels',
    );
  }
}

/** Throws the AppError that refuses an authenticated person, if there is one. */
export function checkAdmission(attempt) {
  const { point, params, authMethod, direction, now } = attempt;
  if (params.ticket && params.ticket.expiresAt < now) {
    throw new AppError('confirmationExpired', `ticket expired at ${params.ticket.expiresAt}`);
  }
  if (point.requiresMatch && authMethod === 'cardTap') {
    throw new AppError('matchRequired', 'point.requiresMatch excludes authMethod cardTap');
  }
  // Whoever is inside may leave, even if their membership has ended meanwhile.
  if (direction === 'out') return;
  checkMembership(attempt);
  checkServiceLevel(attempt);
}
