import { PHONE_AUTH_METHODS } from '@tich/domain/proofs';
import {
  createWalletSchema,
  payParamsSchema,
  resolvePayeeSchema,
} from '@tich/domain/schemas/payment';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { WARM_OPTIONS, defineCallable } from '../middleware/endpoint.js';
import { BIOMETRIC_ENDPOINT } from '../services/biometric/endpointSettings.js';
import { paymentSteps, resolvePayee } from '../services/paymentService.js';
import { createWallet } from '../services/walletService.js';

export const paymentController = {
  createWallet: defineCallable({ schema: createWalletSchema, handle: createWallet }),
  resolvePayee: defineCallable({
    schema: resolvePayeeSchema,
    rateLimit: 'nameEnquiry',
    options: WARM_OPTIONS,
    handle: resolvePayee,
  }),
  pay: defineRequest({
    schema: payParamsSchema,
    authMethods: [...PHONE_AUTH_METHODS, 'cardBiometric'],
    ...BIOMETRIC_ENDPOINT,
    options: { ...BIOMETRIC_ENDPOINT.options, ...WARM_OPTIONS },
    ...paymentSteps,
  }),
};
