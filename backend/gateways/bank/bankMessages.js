import { RATE_PATTERN } from '@tich/domain/foreignExchange';
import { createRequiredTextSchema, createTextSchema, idSchema } from '@tich/domain/schemas/common';
import { z } from 'zod';

// The fields that Tích reads from the bank's messages. docs/partner-bank.openapi.yaml defines them.

const MAX_CREDIT_TEXT_LENGTH = 210;

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const nameSchema = createRequiredTextSchema(140);
// A credit has arrived whatever its texts are, so they are shortened and never refused.
const creditTextSchema = createTextSchema(Infinity)
  .transform((text) => [...text].slice(0, MAX_CREDIT_TEXT_LENGTH).join(''))
  .catch('');

const BOOKED_STATUSES = ['succeeded', 'reversed'];

function hasBookingTimes({ status, bookedAt, reversedAt }) {
  return (!BOOKED_STATUSES.includes(status) || bookedAt) && (status !== 'reversed' || reversedAt);
}

const movementShape = {
  amount: z.int().positive(),
  bookedAt: timeSchema.optional(),
  reversedAt: timeSchema.optional(),
};

export const transferSchema = z
  .object({
    ...movementShape,
    reference: idSchema,
    status: z.enum(['pending', 'failed', ...BOOKED_STATUSES]),
    reason: z.string().optional(),
  })
  .refine(hasBookingTimes, 'a booking time is missing');

const creditSchema = z
  .object({
    ...movementShape,
    creditId: idSchema,
    status: z.enum(BOOKED_STATUSES),
    accountNumber: idSchema,
    sender: z.object({ name: creditTextSchema, bankBin: z.string(), accountNumber: z.string() }),
    note: creditTextSchema,
  })
  .refine(hasBookingTimes, 'a booking time is missing');

export const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('transfer.updated'), data: transferSchema }),
  z.object({ type: z.literal('credit.updated'), data: creditSchema }),
]);

// Each event is parsed when it is applied, so that a malformed one does not block those after it.
export const eventPageSchema = z.object({
  events: z.array(z.looseObject({ eventId: idSchema })),
  hasMore: z.boolean(),
});

export const nameEnquirySchema = z.object({ holderName: nameSchema });

export const linkSchema = z.object({
  linkId: idSchema,
  holderName: nameSchema,
  phoneSuffix: z.string().regex(/^\d{3}$/),
  expiresAt: timeSchema,
});

export const quoteSchema = z.object({
  quoteId: idSchema,
  holderName: nameSchema,
  rate: z.string().regex(RATE_PATTERN),
  expiresAt: timeSchema,
});

export const statementPageSchema = z.object({
  entries: z.array(z.object({ entryId: idSchema, reference: idSchema, amount: z.int() })),
  hasMore: z.boolean(),
});

export const acknowledgementSchema = z.object({});
