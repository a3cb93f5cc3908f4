import { resolvePointSettings, tracksOccupancy } from '@tich/domain/identification';
import { createPointIndexFields } from '@tich/domain/points';
import { createId } from '../../utils/ids.js';
import { recountOccupancy } from './occupancyCounter.js';
import { getAdministeredPoint, getPointPath } from './pointAccess.js';
import { writeLiveCodeSecret, writePosterCode } from './pointCodeService.js';

function buildPointFields(fields, status) {
  const { acceptsPoster, isListed: isListedWhenActive } = resolvePointSettings(fields);
  return {
    ...fields,
    ...createPointIndexFields(fields),
    capacity: tracksOccupancy(fields.purpose) ? fields.capacity : null,
    acceptsPoster,
    requiresMatch: fields.requiresMatch ?? false,
    isListedWhenActive,
    isListed: isListedWhenActive && status === 'active',
    status,
  };
}

export async function createIdentificationPoint({ store, user, clock }, fields) {
  const id = createId();
  const point = {
    ...buildPointFields(fields, 'active'),
    adminIds: [user.id],
    createdAt: clock.now(),
  };
  await store.writeBatch((batch) => {
    batch.create(getPointPath(id), point);
    writePosterCode(batch, id);
    writeLiveCodeSecret(batch, id);
  });
  return { ...point, id };
}

export function updateIdentificationPoint(context, { pointId, ...fields }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getAdministeredPoint(context, transaction, pointId);
    const changes = buildPointFields(fields, point.status);
    if (changes.capacity && !point.capacity) await recountOccupancy(transaction, pointId);
    transaction.update(point.path, changes);
    return { ...point, ...changes };
  });
}

export function setIdentificationPointStatus(context, { pointId, status }) {
  return context.store.runTransaction(async (transaction) => {
    const point = await getAdministeredPoint(context, transaction, pointId);
    transaction.update(point.path, {
      status,
      isListed: point.isListedWhenActive && status === 'active',
    });
  });
}
