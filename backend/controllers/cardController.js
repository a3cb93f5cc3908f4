import {
  assignCardSchema,
  cardCodeSchema,
  cardReferenceSchema,
  checkCardTapSchema,
  commitCardWriteSchema,
  linkCardSchema,
  personaliseCardSchema,
  setCardLimitsSchema,
  startCardTapSchema,
} from '@tich/domain/schemas/card';
import { memberReferenceSchema, pointReferenceSchema } from '@tich/domain/schemas/point';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { WARM_OPTIONS, defineCallable } from '../middleware/endpoint.js';
import { resolveCardCode } from '../services/card/cardDirectory.js';
import { setCardLimits } from '../services/card/cardLimitService.js';
import { blockCard, linkCard, unblockCard, unlinkCard } from '../services/card/cardLinkService.js';
import { commitCardWrite } from '../services/card/cardWriteService.js';
import { personaliseCard } from '../services/card/issuingService.js';
import {
  assignCard,
  blockMemberCard,
  unassignCard,
  unblockMemberCard,
} from '../services/card/memberCardService.js';
import { checkCardTap, startCardTap } from '../services/card/tapService.js';
import { acceptRequest } from '../services/requestService.js';

const MEMBER_ENDPOINT = { role: 'pointAdmin', schema: memberReferenceSchema };

export const cardController = {
  personaliseCard: defineCallable({
    role: 'cardIssuer',
    schema: personaliseCardSchema,
    handle: personaliseCard,
  }),

  startCardTap: defineCallable({
    schema: startCardTapSchema,
    options: WARM_OPTIONS,
    handle: startCardTap,
  }),
  checkCardTap: defineCallable({ schema: checkCardTapSchema, handle: checkCardTap }),
  commitCardWrite: defineCallable({
    schema: commitCardWriteSchema,
    options: WARM_OPTIONS,
    handle: commitCardWrite,
  }),
  resolveCardCode: defineCallable({
    schema: cardCodeSchema,
    rateLimit: 'cardChallenge',
    handle: resolveCardCode,
  }),

  linkCard: defineRequest({ schema: linkCardSchema, execute: linkCard }),
  blockCard: defineCallable({ schema: cardReferenceSchema, handle: blockCard }),
  unblockCard: defineRequest({ schema: cardReferenceSchema, execute: unblockCard }),
  unlinkCard: defineRequest({ schema: cardReferenceSchema, execute: unlinkCard }),
  setCardLimits: defineRequest({ schema: setCardLimitsSchema, execute: setCardLimits }),

  assignCard: defineCallable({ ...MEMBER_ENDPOINT, schema: assignCardSchema, handle: assignCard }),
  unassignCard: defineCallable({ ...MEMBER_ENDPOINT, handle: unassignCard }),
  blockMemberCard: defineCallable({ ...MEMBER_ENDPOINT, handle: blockMemberCard }),
  unblockMemberCard: defineRequest({ ...MEMBER_ENDPOINT, execute: unblockMemberCard }),

  // The proof is the whole effect. It needs no role, so that a former administrator can leave too.
  leaveReaderMode: defineRequest({ schema: pointReferenceSchema, execute: () => acceptRequest() }),
};
