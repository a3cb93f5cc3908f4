import { createId } from '../../utils/ids.js';

const OPTIONAL_FIELD_NAMES = [
  'userId',
  'memberId',
  'memberCode',
  'fullName',
  'cardLast4',
  'authMethod',
  'serviceLevel',
  'direction',
  'durationMs',
  'queueNumber',
  'reason',
  'markedById',
  'markedByName',
];

function buildCheckIn({ clock }, point, fields) {
  return {
    ...Object.fromEntries(OPTIONAL_FIELD_NAMES.map((name) => [name, fields[name] ?? null])),
    idPointId: point.id,
    pointName: point.name,
    purpose: point.purpose,
    result: fields.result,
    isArrival: fields.result === 'admitted' && fields.direction !== 'out' && !fields.markedById,
    createdAt: clock.now(),
  };
}

/** Appends a check-in to the log, and returns it. */
export function recordCheckIn(context, transaction, point, fields) {
  const id = createId();
  const checkIn = buildCheckIn(context, point, fields);
  transaction.create(`checkIns/${id}`, checkIn);
  return { ...checkIn, id };
}

/** Logs a card that was refused before `checkIn` could run. `reason` is an error code. */
export function recordRefusedCheckIn(context, writer, { point, ...fields }) {
  const checkIn = buildCheckIn(context, point, { ...fields, result: 'refused' });
  return writer.create(`checkIns/${createId()}`, checkIn);
}
