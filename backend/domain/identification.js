import { MINUTE_MS, SECOND_MS } from './time.js';

export const POINT_PURPOSES = ['attendance', 'entry', 'service', 'parking'];

/** A person is admitted or refused. The last two results come from an administrator's mark. */
export const CHECK_IN_RESULTS = ['admitted', 'refused', 'excused', 'absent'];

export const LIVE_CODE_INTERVAL_MS = 15 * SECOND_MS;
export const LIVE_CODE_LIFETIME_MS = 45 * SECOND_MS;
export const CONFIRMATION_TIMEOUT_MS = 2 * MINUTE_MS;

export const MAX_ADMIN_COUNT = 50;
export const MAX_SERVICE_LEVEL_COUNT = 12;
export const MAX_SERVICE_LEVEL_LENGTH = 40;
export const MAX_ROSTER_ROW_COUNT = 20_000;
export const MAX_ROSTER_BYTE_COUNT = 5 * 1024 * 1024;
export const IMPORT_BATCH_SIZE = 250;
export const MAX_EXPORT_CHECK_IN_COUNT = 100_000;

/** Entry and parking record who goes in and out, and can have a capacity. */
export function tracksOccupancy(purpose) {
  return purpose === 'entry' || purpose === 'parking';
}

/** Returns the settings whose defaults follow from the point's purpose and audience. */
export function resolvePointSettings({ purpose, isMembersOnly, acceptsPoster, isListed }) {
  return {
    // A photo of a poster can be forwarded to someone who is not in the room.
    acceptsPoster: acceptsPoster ?? purpose !== 'attendance',
    isListed: isListed ?? !isMembersOnly,
  };
}

/** Returns the point's levels that a member may use. No member, or no restriction, means all. */
export function listAllowedServiceLevels(point, member) {
  if (!member?.serviceLevels.length) return point.serviceLevels;
  return point.serviceLevels.filter((level) => member.serviceLevels.includes(level));
}
