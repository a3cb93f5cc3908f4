import { pinSchema } from '@tich/domain/schemas/common';
import { z } from 'zod';
import { verifyPin } from '../pinService.js';

export const pinVerifier = {
  schema: z.object({ method: z.literal('pin'), pin: pinSchema }),
  failureCodes: ['wrongPin'],
  prepare: (context, { authProof }) => verifyPin(context, context.user.id, authProof.pin),
  verify: ({ user }) => ({ userId: user.id }),
};
