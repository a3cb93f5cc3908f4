import { z } from 'zod';
import { amountSchema, createTextSchema, idSchema } from './common.js';

export const bankAccountSchema = z.object({
  bankBin: z.string('bankRequired').regex(/^\d{6}$/, 'bankRequired'),
  accountNumber: z
    .string('invalidAccountNumber')
    .overwrite((text) => text.replace(/[\s.-]/g, ''))
    .regex(/^[A-Za-z0-9]{4,19}$/, 'invalidAccountNumber'),
});

export const confirmBankLinkSchema = z.object({
  linkRequestId: idSchema,
  code: z.string().regex(/^\d{6}$/),
});

export const deleteBankAccountSchema = z.object({ bankAccountId: idSchema });

/** The params of `deposit` and `withdraw`. */
export const fundingParamsSchema = z.object({
  walletId: idSchema,
  bankAccountId: idSchema,
  amount: amountSchema,
});

export const MAX_CODE_NOTE_LENGTH = 25;

/** What a user may put into their own code. */
export const receiveTermsSchema = z.object({
  amount: amountSchema.nullable(),
  note: createTextSchema(MAX_CODE_NOTE_LENGTH),
});
