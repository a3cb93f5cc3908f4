import { z } from 'zod';
import { PAYMENT_POINT_CATEGORIES } from '../points.js';
import { pointFieldsSchema } from './common.js';

export const paymentPointSchema = pointFieldsSchema.extend({
  category: z.enum(PAYMENT_POINT_CATEGORIES, 'required'),
});
