import { tapSchema } from '@tich/domain/schemas/card';
import { z } from 'zod';
import { getTapReadPaths, verifyTap } from '../card/tapService.js';

export const cardTapVerifier = {
  schema: z.object({ method: z.literal('cardTap'), tap: tapSchema }),
  failureCodes: ['cardNotAuthentic'],
  getReadPaths: (_context, { authProof }) => getTapReadPaths(authProof.tap),
  verify: (context, transaction, { authProof, scope }) =>
    verifyTap(context, transaction, authProof.tap, scope),
};
