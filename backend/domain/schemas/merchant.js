import { z } from 'zod';
import { calculateOrderTotal } from '../orders.js';
import { PAYMENT_POINT_CATEGORIES } from '../points.js';
import { countDays } from '../time.js';
import { tapSchema } from './card.js';
import {
  MAX_AMOUNT,
  MIN_AMOUNT,
  amountSchema,
  createRequiredTextSchema,
  dayKeySchema,
  idSchema,
  pointFieldsSchema,
} from './common.js';
import { noteSchema } from './payment.js';

export const MAX_ORDER_LINE_COUNT = 100;
export const MAX_QUANTITY = 9_999;
export const MAX_STATEMENT_DAY_COUNT = 92;
export const MAX_TAKINGS_POINT_COUNT = 200;
const MAX_PRODUCT_LENGTH = 80;

export const paymentPointSchema = pointFieldsSchema.extend({
  category: z.enum(PAYMENT_POINT_CATEGORIES, 'required'),
});

const orderLineSchema = z.object({
  product: createRequiredTextSchema(MAX_PRODUCT_LENGTH),
  qty: z.int('invalidQuantity').min(1, 'invalidQuantity').max(MAX_QUANTITY, 'invalidQuantity'),
  unitPrice: z.int('invalidPrice').min(0, 'invalidPrice').max(MAX_AMOUNT, 'amountTooLarge'),
});

// A total means nothing while a line is invalid.
const createTotalCheck = (error) => ({ error, when: ({ issues }) => issues.length === 0 });

export const orderLinesSchema = z
  .array(orderLineSchema)
  .min(1, 'noOrderLines')
  .max(MAX_ORDER_LINE_COUNT, 'tooManyOrderLines')
  .refine((lines) => calculateOrderTotal(lines) >= MIN_AMOUNT, createTotalCheck('amountTooSmall'))
  .refine((lines) => calculateOrderTotal(lines) <= MAX_AMOUNT, createTotalCheck('amountTooLarge'));

export const createOrderSchema = z
  .object({ pointId: idSchema, lines: orderLinesSchema.nullish(), amount: amountSchema.nullish() })
  .refine(
    ({ lines, amount }) => !lines !== !amount,
    'exactly one of lines and amount must be given',
  );

export const orderIdSchema = z.object({ orderId: idSchema });

export const startCardPaymentSchema = orderIdSchema
  .extend({ tap: tapSchema.nullish(), payload: z.string().nullish() })
  .refine(({ tap, payload }) => !tap !== !payload, 'exactly one of tap and payload must be given');

export const paymentRequestIdSchema = z.object({ paymentRequestId: idSchema });

export const approvalIdSchema = z.object({ approvalId: idSchema });

// `total` is the amount with the payer's fee, as the screen showed it.
export const chargeCardParamsSchema = orderIdSchema.extend({ total: z.int() });
export const approvalParamsSchema = paymentRequestIdSchema.extend({ total: z.int() });

export const refundFieldsSchema = z.object({
  amount: z
    .number('amountNotNumeric')
    .min(0, 'amountNegative')
    .refine(Number.isInteger, 'amountNotInteger')
    .min(1, 'amountTooSmall'),
  note: noteSchema.nullish(),
});

export const refundParamsSchema = refundFieldsSchema.extend({ transactionId: idSchema });

export const totalTakingsSchema = z.object({ day: dayKeySchema });

export const takingsSchema = totalTakingsSchema.extend({
  pointIds: z.array(idSchema).max(MAX_TAKINGS_POINT_COUNT),
});

export const pointSummarySchema = z
  .object({ pointId: idSchema, fromDay: dayKeySchema, toDay: dayKeySchema })
  .refine(
    ({ fromDay, toDay }) =>
      fromDay <= toDay && countDays(fromDay, toDay) <= MAX_STATEMENT_DAY_COUNT,
    `fromDay to toDay must span 1 to ${MAX_STATEMENT_DAY_COUNT} days`,
  );
