import { z } from 'zod';
import { idSchema } from './common.js';

export const pointReferenceSchema = z.object({ pointId: idSchema });

export const memberReferenceSchema = pointReferenceSchema.extend({ memberId: idSchema });

export const setPointStatusSchema = pointReferenceSchema.extend({
  status: z.enum(['active', 'archived']),
});
