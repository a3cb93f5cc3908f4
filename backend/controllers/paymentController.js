import {
  createWalletSchema,
  payParamsSchema,
  resolvePayeeSchema,
} from '@tich/domain/schemas/payment';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { defineCallable } from '../middleware/endpoint.js';
import { paymentSteps, resolvePayee } from '../services/paymentService.js';
import { createWallet } from '../services/walletService.js';

// A cold start takes longer than a whole payment may.
const options = { minInstances: 1 };

export const paymentController = {
  createWallet: defineCallable({ schema: createWalletSchema, handle: createWallet }),
  resolvePayee: defineCallable({
    schema: resolvePayeeSchema,
    rateLimit: 'nameEnquiry',
    options,
    handle: resolvePayee,
  }),
  pay: defineRequest({ schema: payParamsSchema, options, ...paymentSteps }),
};
