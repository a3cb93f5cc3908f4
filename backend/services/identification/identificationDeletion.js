import {
  administeredPointsQuery,
  markedCheckInsQuery,
  markedVisitsQuery,
  ownCheckInsQuery,
  userVisitsQuery,
} from '@tich/domain/queries/identification';
import { changeMatches } from '../../store/batches.js';
import { arrayRemove } from '../../store/documents.js';
import { decrementOccupancy } from './occupancyCounter.js';
import { getPointPath } from './pointAccess.js';
import { hasOtherAdmin, readAdmins } from './pointAdminService.js';
import { erasePointRecords } from './pointErasure.js';
import { getRoleRequestPath } from './roleRequestService.js';
import { isInside } from './visitRecords.js';

/** Lists the active points that would be left without an administrator. */
export async function listIdentificationDeletionBlockers(_context, reader, userId) {
  const blockers = [];
  for await (const point of reader.iterate(administeredPointsQuery, { adminId: userId })) {
    if (point.status === 'active' && !(await hasOtherAdmin(reader, point, userId))) {
      blockers.push({ kind: 'soleAdmin', pointId: point.id, name: point.name });
    }
  }
  return blockers;
}

function updateMatches(store, definition, values, getChanges) {
  return changeMatches(store, definition, values, (transaction, document) =>
    transaction.update(document.path, getChanges(document)),
  );
}

function removeVisit(store, path) {
  return store.runTransaction(async (transaction) => {
    const visit = await transaction.get(path);
    if (visit?.memberId) {
      transaction.update(path, { userId: null });
      return;
    }
    if (isInside(visit)) {
      decrementOccupancy(transaction, await transaction.get(getPointPath(visit.idPointId)));
    }
    transaction.delete(path);
  });
}

/** A colleague whose role was revoked can get it back, and so keeps a point's records. */
async function eraseOrphanedPoints(context, userId) {
  const { store } = context;
  for await (const point of store.iterate(administeredPointsQuery, { adminId: userId })) {
    const admins = await readAdmins(store, point);
    if (admins.every(({ id }) => id === userId)) await erasePointRecords(context, point.id);
  }
}

/**
 * Unlinks the user from every point. A roster entry, and the name that it gave to a check-in, are
 * the organisation's records and stay; the entry remains bound to the uid that is being retired.
 */
export async function removeIdentificationData(context, userId) {
  const { store } = context;
  await eraseOrphanedPoints(context, userId);
  await store.delete(getRoleRequestPath(userId));
  await updateMatches(store, administeredPointsQuery, { adminId: userId }, () => ({
    adminIds: arrayRemove(userId),
  }));
  await updateMatches(store, ownCheckInsQuery, { userId }, ({ memberId, fullName }) => ({
    userId: null,
    fullName: memberId ? fullName : null,
  }));
  for (const definition of [markedCheckInsQuery, markedVisitsQuery]) {
    await updateMatches(store, definition, { userId }, () => ({
      markedById: null,
      markedByName: null,
    }));
  }
  for await (const { path } of store.iterate(userVisitsQuery, { userId })) {
    await removeVisit(store, path);
  }
}
