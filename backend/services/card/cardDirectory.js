import { AppError } from '@tich/domain/errors';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { cardIdSchema } from '@tich/domain/schemas/card';
import { createId } from '../../utils/ids.js';
import { getPointPath } from '../identification/pointAccess.js';

const ERROR_CODE_BY_STATUS = {
  personalising: 'cardUnknown',
  issued: 'cardNotLinked',
  active: 'cardInUse',
  blocked: 'cardBlocked',
};

export function getCardPath(cardId) {
  return `cards/${cardId}`;
}

/** Returns a random id that names its card, so that the card is found without a query. */
export function createCardScopedId(cardId) {
  return `${cardId}_${createId()}`;
}

export function extractCardId(cardScopedId) {
  return cardScopedId.split('_')[0];
}

/** Returns `card`, which may be null, if it has one of `statuses`. The error says what it is. */
export function requireCardStatus(card, ...statuses) {
  if (!statuses.includes(card?.status)) {
    throw new AppError(
      ERROR_CODE_BY_STATUS[card?.status] ?? 'cardUnknown',
      `card.status must be ${statuses.join(' or ')}, received ${card?.status}`,
    );
  }
  return card;
}

export function requireCardOwner({ user }, card) {
  if (card?.ownerId !== user.id) {
    throw new AppError('cardNotOwned', `card.ownerId must be ${user.id}`);
  }
  return card;
}

export async function getOwnedCard(context, reader, cardId) {
  return requireCardOwner(context, await reader.get(getCardPath(cardId)));
}

/**
 * Returns whether the caller administers every point of the identity-only `card`. With fewer, their
 * changes to the card would admit people at a point that is not theirs.
 */
export async function isCardAdministrator({ user }, reader, card) {
  if (!user.roles.includes('pointAdmin')) return false;
  const pointIds = Object.keys(card.memberIdByPointId);
  const points = await reader.getAll(pointIds.map(getPointPath));
  return points.length > 0 && points.every((point) => point.adminIds.includes(user.id));
}

/** Returns `card`, which may be null, if the caller owns it or administers it. */
export async function requireCardManager(context, reader, card) {
  if (card && (await isCardAdministrator(context, reader, card))) return card;
  return requireCardOwner(context, card);
}

/** Returns the card on which `payload` is printed, in any status, or null. */
export async function findCardByPrintedCode(reader, payload) {
  const code = parseQrPayload(payload);
  if (code.type !== 'card') {
    throw new AppError('unsupportedCode', `payload must be a card's code, received ${code.type}`);
  }
  const { data: cardId } = cardIdSchema.safeParse(extractCardId(code.token));
  const card = cardId ? await reader.get(getCardPath(cardId)) : null;
  const isPrintedOnCard = card && parseQrPayload(card.printedQr).token === code.token;
  return isPrintedOnCard ? card : null;
}

/** Returns the active card on which `payload` is printed. The code authorises nothing. */
export async function getCardByPrintedCode(reader, payload) {
  return requireCardStatus(await findCardByPrintedCode(reader, payload), 'active');
}

/** Returns what the caller may know of `card`. Only its holder learns its wallet. */
export function describeCard({ user }, card) {
  const walletId = card.ownerId === user.id ? card.linkedAccount : null;
  return { id: card.id, last4: card.last4, walletId };
}

/** On the holder's phone, the printed code selects the card. Anyone else learns nothing of it. */
export async function resolveCardCode(context, { payload }) {
  const card = await getCardByPrintedCode(context.store, payload);
  return describeCard(context, requireCardOwner(context, card));
}
