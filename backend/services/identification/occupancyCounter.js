import { AppError } from '@tich/domain/errors';
import { occupantsQuery } from '@tich/domain/queries/identification';
import { increment } from '../../store/documents.js';
import { getPointPath } from './pointAccess.js';

// The counter is kept only while a point has a capacity: elsewhere arrivals share no document.

function getCounterPath(pointId) {
  return `${getPointPath(pointId)}/counters/occupancy`;
}

async function countOccupants(reader, pointId) {
  return (await reader.aggregate(occupantsQuery, { pointId, direction: 'in' })).count;
}

export async function recountOccupancy(transaction, pointId) {
  transaction.set(getCounterPath(pointId), { count: await countOccupants(transaction, pointId) });
}

export async function incrementOccupancy(transaction, { id, capacity }) {
  if (!capacity) return;
  await transaction.compareAndSet(getCounterPath(id), (counter) => {
    const count = counter?.count ?? 0;
    if (count >= capacity) {
      throw new AppError('pointFull', `occupancy must be below ${capacity}, received ${count}`);
    }
    return { count: count + 1 };
  });
}

export function decrementOccupancy(transaction, { id, capacity }) {
  if (capacity) transaction.update(getCounterPath(id), { count: increment(-1) });
}
