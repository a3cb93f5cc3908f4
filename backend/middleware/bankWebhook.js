import { WEBHOOK_SCOPE, hasValidSignature } from '../gateways/bank/bankSignature.js';
import { captureRefusal } from '../utils/captureRefusal.js';
import { defineWebhook } from './endpoint.js';

const MAX_BODY_BYTE_COUNT = 16 * 1024;

/**
 * Declares the endpoint that the bank posts signed events to. It answers 204 only after
 * `handleEvent(context, event)` has committed, and the bank sends the event again until then.
 */
export function defineBankWebhook(handleEvent) {
  return defineWebhook({
    async handle(context, { method, headers, rawBody = '', body }, response) {
      if (method !== 'POST') return response.set('allow', 'POST').sendStatus(405);
      if (rawBody.length > MAX_BODY_BYTE_COUNT) return response.sendStatus(413);
      const message = { scope: WEBHOOK_SCOPE, body: rawBody };
      if (!hasValidSignature(context.secrets.bankWebhookSecret, message, headers)) {
        return response.sendStatus(401);
      }
      const { error } = await captureRefusal(() => handleEvent(context, body));
      return error
        ? response.status(422).json({ code: error.code, message: error.message })
        : response.sendStatus(204);
    },
  });
}
