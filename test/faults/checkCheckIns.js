import { getDayKey } from '@tich/domain/time';
import { countBy, readCollection } from './collections.js';

function checkUnique(checkIns, describe) {
  return [...countBy(checkIns, describe)].map(([subject, actualCount]) => ({
    subject,
    expectedCount: 1,
    actualCount,
  }));
}

async function checkOccupancy(backend, { id, capacity }) {
  const visits = await readCollection(backend, `identificationPoints/${id}/visits`);
  const counter = await backend.store.get(`identificationPoints/${id}/counters/occupancy`);
  return {
    subject: 'people inside the car park',
    expectedCount: Math.min(counter?.count ?? 0, capacity),
    actualCount: visits.filter(({ direction }) => direction === 'in').length,
  };
}

/** Each answer that logs a check-in has its one record, and each record has its answer. */
export async function checkCheckIns(backend, world, requests) {
  const records = (await readCollection(backend, 'checkIns')).filter(
    ({ markedById }) => !markedById,
  );
  const recordIds = new Set(records.map(({ id }) => id));
  const answeredIds = new Set(
    requests
      .map(({ finalAnswer }) => finalAnswer.result?.checkIn)
      .filter((checkIn) => checkIn && !checkIn.isRepeat)
      .map(({ id }) => id),
  );
  const listAdmissions = (purpose) =>
    records.filter((record) => record.purpose === purpose && record.result === 'admitted');

  return [
    ...[...new Set([...answeredIds, ...recordIds])].map((id) => ({
      subject: `records of the check-in ${id}`,
      expectedCount: Number(answeredIds.has(id)),
      actualCount: Number(recordIds.has(id)),
    })),
    ...checkUnique(
      listAdmissions('attendance'),
      ({ userId, createdAt }) => `attendances of ${userId} on ${getDayKey(createdAt)}`,
    ),
    ...checkUnique(
      listAdmissions('service'),
      ({ queueNumber, createdAt }) => `holders of number ${queueNumber} on ${getDayKey(createdAt)}`,
    ),
    await checkOccupancy(backend, world.points.parking),
  ];
}
