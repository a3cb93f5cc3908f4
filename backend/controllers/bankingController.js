import {
  bankAccountSchema,
  confirmBankLinkSchema,
  deleteBankAccountSchema,
  fundingParamsSchema,
} from '@tich/domain/schemas/banking';
import { settleBankTransfersJob } from '../jobs/settleBankTransfersJob.js';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { defineBankWebhook } from '../middleware/bankWebhook.js';
import { defineCallable, defineJob } from '../middleware/endpoint.js';
import {
  deleteBankAccount,
  revokeQueuedBankLinks,
} from '../services/banking/bankAccountService.js';
import { applyBankEvent } from '../services/banking/bankEventService.js';
import {
  confirmBankLink,
  lookUpBankAccount,
  requestBankLink,
} from '../services/banking/bankLinkService.js';
import { depositSteps, withdrawalSteps } from '../services/banking/fundingService.js';
import { collectReceivables } from '../services/banking/receivableService.js';

const FUNDING_ENDPOINT = { schema: fundingParamsSchema, rateLimit: 'bankTransfer' };

export const bankingController = {
  lookUpBankAccount: defineCallable({
    schema: bankAccountSchema,
    rateLimit: 'nameEnquiry',
    handle: lookUpBankAccount,
  }),
  requestBankLink: defineCallable({
    schema: bankAccountSchema,
    rateLimit: 'bankLink',
    handle: requestBankLink,
  }),
  confirmBankLink: defineCallable({
    schema: confirmBankLinkSchema,
    rateLimit: 'bankLinkCode',
    handle: confirmBankLink,
  }),
  deleteBankAccount: defineCallable({ schema: deleteBankAccountSchema, handle: deleteBankAccount }),
  deposit: defineRequest({ ...FUNDING_ENDPOINT, ...depositSteps }),
  withdraw: defineRequest({ ...FUNDING_ENDPOINT, ...withdrawalSteps }),
  bankWebhook: defineBankWebhook(applyBankEvent),
  settleBankTransfers: settleBankTransfersJob,
  collectReceivables: defineJob({ schedule: 'every 5 minutes', handle: collectReceivables }),
  revokeBankLinks: defineJob({ schedule: 'every 15 minutes', handle: revokeQueuedBankLinks }),
};
