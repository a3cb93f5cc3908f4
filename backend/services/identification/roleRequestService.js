import { AppError } from '@tich/domain/errors';
import { grantRole, revokeRole } from '../roleService.js';
import { getUserByPhone } from '../userDirectory.js';

// A request's status is pending, granted, declined or revoked. `isRevoked` outlasts a new request,
// so that only the operator, and no colleague, can give the role back.

export function getRoleRequestPath(userId) {
  return `roleRequests/${userId}`;
}

export async function requestAdminRole({ store, user, clock }, { organization }) {
  if (user.roles.includes('pointAdmin')) {
    throw new AppError('alreadyPointAdmin', 'user.roles already includes pointAdmin');
  }
  await store.merge(getRoleRequestPath(user.id), {
    organization,
    status: 'pending',
    reason: null,
    createdAt: clock.now(),
    decidedAt: null,
  });
}

/** Grants or revokes `role` on the operator's word, and returns the user. */
export function setRoleByPhone(context, { phone, role, isGranted, reason = null }) {
  return context.store.runTransaction(async (transaction) => {
    const user = await getUserByPhone(context, transaction, phone);
    (isGranted ? grantRole : revokeRole)(transaction, user.id, role);
    if (role === 'pointAdmin') {
      transaction.merge(getRoleRequestPath(user.id), {
        status: isGranted ? 'granted' : 'revoked',
        isRevoked: !isGranted,
        reason,
        decidedAt: context.clock.now(),
      });
    }
    return user;
  });
}

export function declineRoleRequest(context, { phone, reason = null }) {
  return context.store.runTransaction(async (transaction) => {
    const user = await getUserByPhone(context, transaction, phone);
    const request = await transaction.get(getRoleRequestPath(user.id));
    if (request?.status !== 'pending') {
      throw new AppError('notFound', 'phone must belong to a user with a pending request');
    }
    const decidedAt = context.clock.now();
    transaction.update(request.path, { status: 'declined', reason, decidedAt });
    return user;
  });
}
