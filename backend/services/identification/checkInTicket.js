import { timingSafeEqual } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { CONFIRMATION_TIMEOUT_MS } from '@tich/domain/identification';
import { computeKeyedHash } from '../../utils/keyedHash.js';

// A ticket proves that one user scanned a point's code in time. It is signed, so it is stored
// nowhere. Its `memberId` only lets `checkIn` read everything in one round trip.

function signTicket(context, pointId, { expiresAt, memberId }) {
  const { uid } = context.caller;
  return computeKeyedHash(context, 'checkInTicket', uid, pointId, expiresAt, memberId ?? null);
}

export function issueTicket(context, pointId, memberId) {
  const ticket = { expiresAt: context.clock.now().getTime() + CONFIRMATION_TIMEOUT_MS, memberId };
  return { ...ticket, signature: signTicket(context, pointId, ticket).toString('hex') };
}

export function verifyTicketSignature(context, pointId, ticket) {
  if (
    !timingSafeEqual(Buffer.from(ticket.signature, 'hex'), signTicket(context, pointId, ticket))
  ) {
    throw new AppError('checkInCodeInvalid', 'ticket must be issued to the caller for pointId');
  }
}
