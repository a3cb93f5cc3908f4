import { CARD_CHALLENGE } from './cardRows.js';
import { OWN_DATA, PHONE_PROOFS, allowOwner, allowOwnerWithRole } from './expectations.js';

const createChallenge = (card) => ({ nfcUid: card.uid, cardChallenge: CARD_CHALLENGE });
const expected = allowOwner('cardNotOwned');

export const biometricRows = [
  {
    name: 'checkBiometricCaptures',
    input: ({ enrollmentParams: { modality, images } }) => ({ modality, images: [images[0]] }),
    rateLimits: ['biometricEnrollment'],
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'enrollBiometric',
    proofs: PHONE_PROOFS,
    input: ({ enrollmentParams }) => enrollmentParams,
    rateLimits: ['biometricEnrollment'],
    expected,
  },
  {
    name: 'startTemplateWrite',
    input: ({ card, enrollment }) => ({ ...enrollment, ...createChallenge(card) }),
    rateLimits: ['cardChallenge'],
    expected,
  },
  { name: 'finishTemplateWrite', input: ({ writeReceipt }) => writeReceipt, expected },
  {
    name: 'removeBiometric',
    variant: 'from a card',
    input: ({ card }) => ({ modality: 'face', cardId: card.uid }),
    expected,
  },
  {
    name: 'removeBiometric',
    variant: 'from the server',
    input: () => ({ modality: 'face' }),
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'startTemplateErasure',
    input: ({ card }) => ({ cardId: card.uid, ...createChallenge(card) }),
    rateLimits: ['cardChallenge'],
    expected,
  },
  { name: 'listCardTemplates', input: ({ card }) => ({ cardId: card.uid }), expected },
  {
    name: 'listPrintedCodeModalities',
    input: ({ classroom, customer }) => ({ pointId: classroom.id, payload: customer.printedQr }),
    rateLimits: ['cardChallenge'],
    expected: allowOwnerWithRole(),
  },
];
