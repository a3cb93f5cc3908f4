import { z } from 'zod';
import { MAX_FOREIGN_AMOUNT } from '../foreignExchange.js';
import { amountSchema, createTextSchema, idSchema } from './common.js';

export const MAX_NOTE_LENGTH = 100;

const targetSchema = z.discriminatedUnion('type', [
  // parseQrPayload bounds the payload's length, so that an oversized code is "unsupported".
  z.object({ type: z.literal('code'), payload: z.string() }),
  z.object({ type: z.literal('point'), pointId: idSchema }),
  z.object({ type: z.literal('order'), orderId: idSchema }),
  z.object({ type: z.literal('wallet'), walletId: idSchema }),
  z.object({
    type: z.literal('quote'),
    quoteId: idSchema,
    foreignAmount: z.int().min(1).max(MAX_FOREIGN_AMOUNT),
  }),
]);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const createWalletSchema = z.object({ kind: z.enum(['phone', 'business']) });

export const resolvePayeeSchema = z.object({ target: targetSchema });

export const payParamsSchema = z.object({
  walletId: idSchema,
  target: targetSchema,
  amount: amountSchema,
  // The total with fee that the user saw. The server computes its own and refuses a difference.
  total: z.int(),
  note: noteSchema.nullish(),
});
