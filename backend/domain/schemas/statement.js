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

const instantSchema = z.iso.datetime('invalidDate').pipe(z.coerce.date().min(0, 'invalidDate'));

/** The optional values of `transactionsQuery`. */
export const statementFilterSchema = z.object({
  walletId: idSchema.nullish(),
  pointId: idSchema.nullish(),
  type: z.enum(TRANSACTION_TYPES).nullish(),
  from: instantSchema.nullish(),
  before: instantSchema.nullish(),
});
