import { AppError } from '@tich/domain/errors';
import { MAX_ADMIN_COUNT } from '@tich/domain/identification';
import { arrayRemove, arrayUnion } from '../../store/documents.js';
import { grantRole } from '../roleService.js';
import { findUserByPhone } from '../userDirectory.js';
import { getAdministeredPoint } from './pointAccess.js';
import { writeLiveCodeSecret } from './pointCodeService.js';
import { getRoleRequestPath } from './roleRequestService.js';

/** Returns the administrators of `point` whose accounts are active. */
export async function readAdmins(reader, point) {
  const users = await reader.getAll(point.adminIds.map((userId) => `users/${userId}`));
  return users
    .filter((user) => user?.status === 'active')
    .map(({ id, fullName, phone, roles }) => ({
      id,
      fullName,
      phone,
      isRevoked: !roles.includes('pointAdmin'),
    }));
}

/** A colleague whose role was revoked cannot run the point, and so does not count. */
export async function hasOtherAdmin(reader, point, userId) {
  const admins = await readAdmins(reader, point);
  return admins.some(({ id, isRevoked }) => id !== userId && !isRevoked);
}

export async function listPointAdmins(context, { pointId }) {
  return readAdmins(context.store, await getAdministeredPoint(context, context.store, pointId));
}

export function addPointAdmin(context, { pointId, phone }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getAdministeredPoint(context, transaction, pointId);
    if (point.adminIds.length >= MAX_ADMIN_COUNT) {
      throw new AppError('tooManyAdmins', `point.adminIds holds at most ${MAX_ADMIN_COUNT} ids`, {
        maxCount: MAX_ADMIN_COUNT,
      });
    }
    const colleague = await findUserByPhone(context, transaction, phone);
    const request = colleague && (await transaction.get(getRoleRequestPath(colleague.id)));
    if (colleague?.status !== 'active' || request?.isRevoked) {
      throw new AppError(
        'colleagueNotEligible',
        'phone must belong to an active user whose pointAdmin role was not revoked',
      );
    }
    transaction.update(point.path, { adminIds: arrayUnion(colleague.id) });
    grantRole(transaction, colleague.id, 'pointAdmin');
    if (request?.status === 'pending') {
      transaction.update(request.path, { status: 'granted', decidedAt: context.clock.now() });
    }
    return { fullName: colleague.fullName };
  });
}

export function removePointAdmin(context, { pointId, userId }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getAdministeredPoint(context, transaction, pointId);
    if (!point.adminIds.includes(userId)) return;
    if (!(await hasOtherAdmin(transaction, point, userId))) {
      throw new AppError('lastAdmin', 'userId must not be the last administrator of the point');
    }
    transaction.update(point.path, { adminIds: arrayRemove(userId) });
    // Voids the live codes that the removed administrator's phone fetched in advance.
    writeLiveCodeSecret(transaction, pointId);
  });
}
