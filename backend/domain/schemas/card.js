import { z } from 'zod';
import { MAX_RESPONSE_BYTE_COUNT } from '../card/apdu.js';
import { CARD_FILES } from '../card/layout.js';
import { amountSchema, createHexSchema, idSchema } from './common.js';
import { memberReferenceSchema } from './point.js';

const MAX_BATCH_APDU_COUNT = 16;

function createBytesSchema(maxByteCount) {
  return z
    .hex()
    .max(maxByteCount * 2)
    .refine((hex) => hex.length % 2 === 0);
}

const responseSchema = createBytesSchema(MAX_RESPONSE_BYTE_COUNT);

/** A card's id is its 7-byte UID. */
export const cardIdSchema = z.string().regex(/^[0-9a-f]{14}$/);

/** The id of a challenge or a write starts with its card's, so that both are read at once. */
const exchangeIdSchema = z.string().regex(/^[0-9a-f]{14}_[A-Za-z0-9]{20}$/);

const scopeSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.enum(['link', 'ownPhone']), targetId: z.null().default(null) }),
  z.object({ purpose: z.enum(['assign', 'reader', 'till']), targetId: idSchema }),
]);

export const cardChallengeSchema = z.object({
  nfcUid: cardIdSchema,
  cardChallenge: createHexSchema(16),
});

// A card without the application has no cardChallenge, and one without the key no cardResponse.
export const startCardTapSchema = z.object({
  nfcUid: cardIdSchema,
  cardChallenge: createHexSchema(16).nullish(),
  scope: scopeSchema,
  readsTemplates: z.boolean().nullish(),
});

export const tapSchema = z.object({
  challengeId: exchangeIdSchema,
  cardResponse: createHexSchema(32).nullish(),
  files: z.object(
    Object.fromEntries(
      Object.entries(CARD_FILES).map(([fileName, { byteCount }]) => [
        fileName,
        createBytesSchema(byteCount).nullish(),
      ]),
    ),
  ),
});

export const checkCardTapSchema = z.object({ tap: tapSchema, scope: scopeSchema });

export const commitCardWriteSchema = z.object({
  writeId: exchangeIdSchema,
  cardResponse: createHexSchema(32),
});

export const cardWriteReceiptSchema = z.object({
  writeId: exchangeIdSchema,
  commitResponse: responseSchema,
});

export const personaliseCardSchema = z.object({
  nfcUid: cardIdSchema,
  sessionId: idSchema.nullish(),
  responses: z.array(responseSchema).max(MAX_BATCH_APDU_COUNT).default([]),
});

export const cardCodeSchema = z.object({ payload: z.string() });

export const cardReferenceSchema = z.object({ cardId: cardIdSchema });

export const linkCardSchema = z.object({ tap: tapSchema, replacedCardId: cardIdSchema.nullish() });

export const cardLimitsSchema = z
  .object({ perPayment: amountSchema, perDay: amountSchema })
  .refine(({ perPayment, perDay }) => perPayment <= perDay, {
    path: ['perDay'],
    error: 'dailyLimitTooLow',
  });

export const setCardLimitsSchema = cardReferenceSchema.extend({ limits: cardLimitsSchema });

export const assignCardSchema = memberReferenceSchema.extend({ tap: tapSchema });
