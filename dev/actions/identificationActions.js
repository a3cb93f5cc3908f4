import { roleHoldersQuery, roleRequestsQuery } from '@tich/domain/queries/identification';
import {
  declineRoleRequest,
  setRoleByPhone,
} from '../../backend/services/identification/roleRequestService.js';

const LIST_OPTIONS = { limit: 50 };

/** Returns what `roles.js requests` and `roles.js list pointAdmin` print. */
export async function listPointAdminRoles({ store }) {
  const requests = await store.query(roleRequestsQuery, { status: 'pending' }, LIST_OPTIONS);
  const applicants = await store.getAll(requests.map(({ id }) => `users/${id}`));
  const holders = await store.query(roleHoldersQuery, { role: 'pointAdmin' }, LIST_OPTIONS);
  return {
    requests: applicants.map(({ fullName, phone }, index) => ({
      fullName,
      phone,
      organization: requests[index].organization,
    })),
    holders: holders.map(({ fullName, phone }) => ({ fullName, phone })),
  };
}

export async function setPointAdminRole({ context }, { phone, isGranted }) {
  await setRoleByPhone(context, { phone, role: 'pointAdmin', isGranted });
}

export async function declinePointAdminRequest({ context }, { phone }) {
  await declineRoleRequest(context, { phone });
}
