import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@tich/domain/time';

const SIGNATURE_LIFETIME_MS = 5 * MINUTE_MS;

/** A webhook's URL depends on the deployment, so its signature covers this text in its place. */
export const WEBHOOK_SCOPE = 'WEBHOOK';

function computeSignature(secret, { scope, body }, timestamp) {
  return createHmac('sha256', secret).update(`${timestamp}\n${scope}\n`).update(body).digest();
}

/** `message.scope` is `METHOD /path?query` for a request to the bank, or WEBHOOK_SCOPE. */
export function createSignatureHeaders(secret, message, timestampMs = Date.now()) {
  return {
    'x-timestamp': String(timestampMs),
    'x-signature': computeSignature(secret, message, timestampMs).toString('hex'),
  };
}

export function hasValidSignature(secret, message, headers) {
  const { 'x-timestamp': timestamp, 'x-signature': signature } = headers;
  return (
    Math.abs(Date.now() - Number(timestamp)) <= SIGNATURE_LIFETIME_MS &&
    /^[0-9a-f]{64}$/.test(signature) &&
    timingSafeEqual(Buffer.from(signature, 'hex'), computeSignature(secret, message, timestamp))
  );
}
