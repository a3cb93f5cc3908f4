import { paymentPointSchema } from '@tich/domain/schemas/merchant';
import { defineCallable } from '../middleware/endpoint.js';
import { createPaymentPoint } from '../services/merchant/paymentPointService.js';

export const merchantController = {
  createPaymentPoint: defineCallable({
    role: 'merchant',
    schema: paymentPointSchema,
    rateLimit: 'pointCreation',
    handle: createPaymentPoint,
  }),
};
