import { createBankHttpClient } from './bankHttpClient.js';
import {
  acknowledgementSchema,
  eventPageSchema,
  linkSchema,
  nameEnquirySchema,
  quoteSchema,
  statementPageSchema,
  transferSchema,
} from './bankMessages.js';

const appendCursor = (path, afterId) => (afterId ? `${path}?after=${afterId}` : path);

/** The partner bank's API: one method per operation of docs/partner-bank.openapi.yaml. */
export function createHttpBankGateway(configuration) {
  const sendRequest = createBankHttpClient(configuration);

  return {
    enquireName: (beneficiary) =>
      sendRequest('POST', '/v1/name-enquiries', {
        body: { beneficiary },
        schema: nameEnquirySchema,
        errorDetails: { scheme: beneficiary.scheme },
      }),

    createQuote: ({ beneficiary, currency }) =>
      sendRequest('POST', '/v1/quotes', {
        body: { beneficiary, currency },
        schema: quoteSchema,
        errorDetails: { scheme: beneficiary.scheme },
      }),

    /** Idempotent: a repeat moves no money and returns the transfer's current status. */
    submitTransfer: (reference, instruction) =>
      sendRequest('PUT', `/v1/transfers/${reference}`, {
        body: instruction,
        schema: transferSchema,
      }),

    requestLink: (body) => sendRequest('POST', '/v1/links', { body, schema: linkSchema }),

    confirmLink: (linkId, code) =>
      sendRequest('PUT', `/v1/links/${linkId}/consent`, {
        body: { code },
        schema: acknowledgementSchema,
      }),

    revokeLink: (linkId) =>
      sendRequest('DELETE', `/v1/links/${linkId}/consent`, { schema: acknowledgementSchema }),

    listEvents: (afterEventId) =>
      sendRequest('GET', appendCursor('/v1/events', afterEventId), { schema: eventPageSchema }),

    getStatement: (dayKey, afterEntryId) =>
      sendRequest('GET', appendCursor(`/v1/statements/${dayKey}`, afterEntryId), {
        schema: statementPageSchema,
      }),
  };
}
