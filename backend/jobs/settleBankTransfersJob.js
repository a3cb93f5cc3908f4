import * as logger from 'firebase-functions/logger';
import { defineJob } from '../middleware/endpoint.js';
import { replayBankEvents } from '../services/banking/bankEventService.js';
import { checkDueTransfers } from '../services/banking/transferDispatch.js';
import { captureRefusal } from '../utils/captureRefusal.js';

/** Brings Tích up to date with the bank, whatever answers and webhooks were lost. */
export const settleBankTransfersJob = defineJob({
  schedule: 'every 1 minutes',
  options: { timeoutSeconds: 540 },

  async handle(context) {
    const errors = await checkDueTransfers(context);
    const { value: rejectedEvents = [], error } = await captureRefusal(() =>
      replayBankEvents(context),
    );
    if (error) errors.push(error);
    if (errors.length > 0) {
      logger.warn(`${errors.length} requests to the bank failed; the first: ${errors[0].message}`);
    }
    for (const { eventId, message } of rejectedEvents) {
      logger.error(`bank event ${eventId} breaks the contract: ${message}`);
    }
  },
});
