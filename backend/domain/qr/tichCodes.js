import { QrFormatError } from './QrFormatError.js';

const PREFIX = 'tich://';
const CHECK_IN_PATTERN = /^tich:\/\/check-in\/([\w-]{1,128})\/([\w.-]{1,128})$/;
const CARD_PATTERN = /^tich:\/\/card\/([\w.-]{1,128})$/;

/** Returns the code that an identification point displays. */
export function createCheckInPayload({ pointId, token }) {
  return `${PREFIX}check-in/${pointId}/${token}`;
}

/** Returns the code that is printed on a card. */
export function createCardPayload({ token }) {
  return `${PREFIX}card/${token}`;
}

/** Parses a check-in code or a card's code. Returns null if `payload` has another URI scheme. */
export function parseTichCode(payload) {
  if (!payload.startsWith(PREFIX)) return null;
  const checkIn = CHECK_IN_PATTERN.exec(payload);
  if (checkIn) return { type: 'checkIn', pointId: checkIn[1], token: checkIn[2] };
  const card = CARD_PATTERN.exec(payload);
  if (card) return { type: 'card', token: card[1] };
  throw new QrFormatError('malformed');
}
