import { z } from 'zod';
import { idSchema } from './common.js';

export const TRANSACTION_TYPES = [
  'payment',
  'transfer',
  'receive',
  'deposit',
  'withdraw',
  'refund',
  'reversal',
];

const instantSchema = z.iso.datetime('invalidDate').transform((text) => new Date(text));

/** The optional values of `transactionsQuery`. */
export const statementFilterSchema = z.object({
  walletId: idSchema.nullish(),
  pointId: idSchema.nullish(),
  type: z.enum(TRANSACTION_TYPES).nullish(),
  from: instantSchema.nullish(),
  before: instantSchema.nullish(),
});
