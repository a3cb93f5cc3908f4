import { SECOND_MS } from '../time.js';

// A tap's challenge is made for one scope, and proves nothing in another.

export const TAP_LIFETIME_MS = 30 * SECOND_MS;

/** A user links an issued card. */
export const LINK_SCOPE = { purpose: 'link', targetId: null };

/** Holders pay or check in with their card on their own phone. */
export const OWN_PHONE_SCOPE = { purpose: 'ownPhone', targetId: null };

/** An administrator assigns a card to a member of the point. */
export function createAssignScope(pointId) {
  return { purpose: 'assign', targetId: pointId };
}

/** An administrator's phone checks holders in at the point. */
export function createReaderScope(pointId) {
  return { purpose: 'reader', targetId: pointId };
}

/** A merchant's phone takes a card payment for the order. */
export function createTillScope(orderId) {
  return { purpose: 'till', targetId: orderId };
}
