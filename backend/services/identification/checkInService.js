import { AppError } from '@tich/domain/errors';
import { listAllowedServiceLevels, tracksOccupancy } from '@tich/domain/identification';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { idSchema } from '@tich/domain/schemas/common';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { acceptRequest, refuseRequest } from '../requestService.js';
import { checkAdmission } from './admissionChecks.js';
import { recordCheckIn } from './checkInLog.js';
import { issueTicket, verifyTicketSignature } from './checkInTicket.js';
import { identifyPerson, listPersonPaths } from './personLookup.js';
import { getAdministeredPoint, getPointPath, requireActivePoint } from './pointAccess.js';
import { verifyPointCode } from './pointCodeService.js';
import { RULES_BY_PURPOSE } from './purposeRules.js';
import { isInside, writeVisit } from './visitRecords.js';

function chooseDirection(point, visit, requestedDirection) {
  if (!tracksOccupancy(point.purpose)) return null;
  return requestedDirection ?? (isInside(visit) ? 'out' : 'in');
}

/** Returns what Confirm Check-in shows, and the ticket that gives the user time to confirm. */
export async function resolveCheckIn(context, { payload }) {
  const code = parseQrPayload(payload);
  if (code.type !== 'checkIn' || !idSchema.safeParse(code.pointId).success) {
    throw new AppError('unsupportedCode', `payload must be a check-in code, received ${code.type}`);
  }
  const point = await verifyPointCode(context, code);
  const { id, name, address, purpose, requiresMatch } = point;
  const identity = { userId: context.user.id };
  const { member, visit } = await identifyPerson(context, context.store, id, identity);
  const direction = chooseDirection(point, visit);
  return {
    point: { id, name, address, purpose, requiresMatch },
    serviceLevels: listAllowedServiceLevels(point, member),
    direction,
    enteredAt: direction === 'out' ? visit.createdAt : null,
    ticket: issueTicket(context, id, member?.id),
  };
}

/** Returns the point, if the caller scanned its code in person or reads cards as its admin. */
async function authorizePoint(context, transaction, { params, identity, authMethod }) {
  const { pointId, ticket } = params;
  if (ticket ? identity.userId !== context.user.id : !identity.card) {
    throw new AppError(
      'methodNotAllowed',
      `a ${authMethod} proof must name the caller with a ticket, or a card without one`,
    );
  }
  if (!ticket) return getAdministeredPoint(context, transaction, pointId);
  verifyTicketSignature(context, pointId, ticket);
  return transaction.get(getPointPath(pointId));
}

/** Returns the fields of a new admission, or null if the person's last one still stands. */
function decideAdmission(transaction, attempt) {
  const { point, member, visit } = attempt;
  const rules = RULES_BY_PURPOSE[point.purpose];
  checkAdmission(attempt);
  const isRepeat =
    visit?.result === 'admitted' &&
    visit.purpose === point.purpose &&
    visit.memberId === (member?.id ?? null) &&
    rules.isRepeat(attempt);
  return isRepeat ? null : rules.admit(transaction, attempt);
}

async function executeCheckIn(context, transaction, request) {
  const { params, authMethod, identity } = request;
  const point = await authorizePoint(context, transaction, request);
  requireActivePoint(point);
  const person = await identifyPerson(context, transaction, point.id, identity);
  const choices = {
    authMethod,
    serviceLevel: params.serviceLevel ?? listAllowedServiceLevels(point, person.member)[0] ?? null,
    direction: chooseDirection(point, person.visit, params.direction),
  };
  const logOutcome = (outcome) =>
    recordCheckIn(context, transaction, point, {
      ...person.identityFields,
      ...choices,
      ...outcome,
    });

  const now = context.clock.now();
  const { value: admission, error } = await captureRefusal(() =>
    decideAdmission(transaction, { ...person, ...choices, point, params, now }),
  );
  if (error) {
    return refuseRequest(error, { checkIn: logOutcome({ result: 'refused', reason: error.code }) });
  }
  if (!admission) {
    return acceptRequest({
      checkIn: { ...person.visit, id: person.visit.checkInId, isRepeat: true },
    });
  }
  const checkIn = logOutcome({ ...admission, result: 'admitted' });
  writeVisit(transaction, person, checkIn);
  return acceptRequest({ checkIn });
}

/** The steps of the `checkIn` request, as `defineRequest` takes them. */
export const checkInSteps = {
  getReadPaths: (context, { params: { pointId, ticket } }) => [
    getPointPath(pointId),
    ...listPersonPaths(context, pointId, ticket ? { ...ticket, userId: context.caller.uid } : {}),
  ],

  execute: executeCheckIn,
};
