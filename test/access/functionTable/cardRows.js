import * as scopes from '@tich/domain/card/tapScopes';
import { ALLOWED, OWN_DATA, PHONE_PROOFS, allowOwner, allowOwnerWithRole } from './expectations.js';

export const CARD_CHALLENGE = '5a'.repeat(16);

const HOLDER_ROW = {
  input: ({ card }) => ({ cardId: card.uid }),
  expected: allowOwner('cardNotOwned'),
};
const MEMBER_ROW = { input: ({ pupil }) => pupil.reference, expected: allowOwnerWithRole() };

function createTapRow(variant, selectTap, expected) {
  const input = (resources) => {
    const [card, scope] = selectTap(resources);
    return { nfcUid: card.uid, cardChallenge: CARD_CHALLENGE, scope, readsTemplates: true };
  };
  return { name: 'startCardTap', variant, input, rateLimits: ['cardChallenge'], expected };
}

export const cardRows = [
  {
    name: 'personaliseCard',
    input: () => ({ nfcUid: '04a1b2c3d4e5f6', sessionId: null, responses: [] }),
    rateLimits: ['cardPersonalisation'],
    expected: allowOwnerWithRole({ cardIssuer: OWN_DATA }),
  },

  createTapRow(
    'to link an unused card',
    ({ spareCard }) => [spareCard, scopes.LINK_SCOPE],
    allowOwner(OWN_DATA),
  ),
  createTapRow(
    "on the holder's phone",
    ({ card }) => [card, scopes.OWN_PHONE_SCOPE],
    allowOwner('cardNotOwned'),
  ),
  createTapRow(
    'to assign a card',
    ({ spareCard, classroom }) => [spareCard, scopes.createAssignScope(classroom.id)],
    allowOwnerWithRole(),
  ),
  createTapRow(
    'at a reader',
    ({ pupil, classroom }) => [pupil.card, scopes.createReaderScope(classroom.id)],
    allowOwnerWithRole(),
  ),
  // Any merchant may challenge a card. `chargeCard` then checks whose order it is.
  createTapRow(
    'at a till',
    ({ customer, orderId }) => [customer.card, scopes.createTillScope(orderId)],
    allowOwnerWithRole({ merchant: ALLOWED }),
  ),
  {
    name: 'checkCardTap',
    input: ({ ownPhoneProof }) => ({ tap: ownPhoneProof.tap, scope: scopes.OWN_PHONE_SCOPE }),
    expected: allowOwner('tapExpired'),
  },
  {
    name: 'commitCardWrite',
    input: ({ writeReceipt: { writeId }, writeResponse }) => ({
      writeId,
      cardResponse: writeResponse,
    }),
    expected: allowOwner('tapExpired'),
  },
  {
    ...HOLDER_ROW,
    name: 'resolveCardCode',
    input: ({ printedQr }) => ({ payload: printedQr }),
    rateLimits: ['cardChallenge'],
  },

  {
    name: 'linkCard',
    proofs: PHONE_PROOFS,
    input: ({ linkTap, card }) => ({ tap: linkTap, replacedCardId: card.uid }),
    expected: allowOwner('tapExpired'),
  },
  {
    name: 'linkCard',
    variant: "that the stranger tapped, to replace the owner's",
    proofs: PHONE_PROOFS,
    input: ({ strangerLinkTap, card }) => ({ tap: strangerLinkTap, replacedCardId: card.uid }),
    expected: allowOwner('tapExpired', {
      stranger: 'cardNotOwned',
      owner: 'tapExpired',
      revokedRole: 'tapExpired',
    }),
  },
  { ...HOLDER_ROW, name: 'blockCard' },
  { ...HOLDER_ROW, name: 'unblockCard', proofs: PHONE_PROOFS },
  { ...HOLDER_ROW, name: 'unlinkCard', proofs: PHONE_PROOFS },
  {
    ...HOLDER_ROW,
    name: 'setCardLimits',
    proofs: PHONE_PROOFS,
    input: ({ card }) => ({ cardId: card.uid, limits: { perPayment: 50_000, perDay: 90_000 } }),
  },

  {
    ...MEMBER_ROW,
    name: 'assignCard',
    input: ({ pupil, assignTap }) => ({ ...pupil.reference, tap: assignTap }),
  },
  { ...MEMBER_ROW, name: 'unassignCard' },
  { ...MEMBER_ROW, name: 'blockMemberCard' },
  { ...MEMBER_ROW, name: 'unblockMemberCard', proofs: PHONE_PROOFS },
  {
    name: 'leaveReaderMode',
    proofs: PHONE_PROOFS,
    input: ({ classroom }) => ({ pointId: classroom.id }),
    expected: allowOwner(OWN_DATA),
  },
];
