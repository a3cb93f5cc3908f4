import express from 'express';
import { hasValidSignature } from '../../../backend/gateways/bank/bankSignature.js';
import { BankRefusal } from './BankRefusal.js';
import { getStatement, listEvents } from './feeds.js';
import { confirmLink, requestLink, revokeLink } from './links.js';
import { enquireName } from './lookups.js';
import { parseJsonBody } from './parseJsonBody.js';
import { createQuote } from './quotes.js';
import { NO_ANSWER, submitTransfer } from './transfers.js';

// Each handler is named after its `operationId` in docs/partner-bank.openapi.yaml.
const OPERATIONS = [
  ['post', '/v1/name-enquiries', enquireName],
  ['post', '/v1/quotes', createQuote],
  ['put', '/v1/transfers/:reference', submitTransfer],
  ['post', '/v1/links', requestLink],
  ['put', '/v1/links/:linkId/consent', confirmLink],
  ['delete', '/v1/links/:linkId/consent', revokeLink],
  ['get', '/v1/events', listEvents],
  ['get', '/v1/statements/:day', getStatement],
];

function authenticate({ settings, secrets }, { method, originalUrl, headers, rawBody = '' }) {
  const message = { scope: `${method} ${originalUrl}`, body: rawBody };
  if (
    headers['x-partner-id'] !== settings.bankPartnerId ||
    !hasValidSignature(secrets.bankApiSecret, message, headers)
  ) {
    throw new BankRefusal('unauthenticated', 401);
  }
}

async function runOperation(bank, handle, request) {
  try {
    authenticate(bank.configuration, request);
    return { status: 200, answer: await handle(bank, request) };
  } catch (error) {
    if (!(error instanceof BankRefusal)) throw error;
    return { status: error.status, answer: { code: error.code } };
  }
}

/** Serves the partner contract. */
export function createPartnerApi(bank) {
  const router = express.Router();
  for (const [method, path, handle] of OPERATIONS) {
    router[method](path, parseJsonBody, async (request, response) => {
      const { status, answer } = await runOperation(bank, handle, request);
      if (answer === NO_ANSWER) {
        // With timers the caller runs into its own timeout. Without, it is spared the wait.
        if (!bank.usesTimers) request.socket.destroy();
        return;
      }
      const { headers, body, params, query } = request;
      bank.onExchange({
        ...{ operationId: handle.name, method, path, headers, body, status },
        parameters: { ...params, ...query },
        answer: structuredClone(answer),
      });
      response.status(status).json(answer);
    });
  }
  return router;
}
