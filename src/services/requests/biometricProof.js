import { isCaptureAdvice } from '@tich/domain/biometrics';
import { ServiceError } from '../serviceError.js';

// `askForCapture({ modalities, expiresAt, refusal })` resolves to `{ outcome, capture }`, where
// `outcome` is `captured`, `cancelled` or `expired`.

const RETRYABLE_CODES = ['biometricMismatch', 'captureReused', 'imageUnreadable'];

/** Ends the request with `refusal`, if there is one, unless another capture could succeed. */
function requireRetryable(refusal) {
  if (!refusal) return;
  const { code, ...details } = refusal;
  if (details.remainingAttemptCount === 0) throw new ServiceError('tooManyAttempts');
  if (!isCaptureAdvice(code) && !RETRYABLE_CODES.includes(code)) {
    throw new ServiceError(code, { details });
  }
}

/** Returns the `createProof` of `serverBiometric`. `cardCode` names the person at a reader. */
export function createServerProofSource({ modalities, cardCode, askForCapture }) {
  return async ({ refusal }) => {
    requireRetryable(refusal);
    if (modalities.length === 0) throw new ServiceError('templateNotFound');
    const { capture } = await askForCapture({ modalities, refusal });
    return capture ? { method: 'serverBiometric', cardCode, ...capture } : null;
  };
}

/**
 * Returns the `createProof` of `cardBiometric`. One reading of the card serves every capture until
 * it expires. Then, or without an `initialReading`, `readCard()` resolves to one, or to null.
 */
export function createCardProofSource({ initialReading, readCard, askForCapture }) {
  let reading = initialReading?.expiresAt > Date.now() ? initialReading : null;

  return async function createProof({ refusal }) {
    if (refusal?.code === 'tapExpired') {
      reading = null;
      return createProof({});
    }
    requireRetryable(refusal);
    reading ??= await readCard();
    if (!reading) return null;

    const { tap, templates, expiresAt } = reading;
    if (templates.length === 0) throw new ServiceError('templateNotFound');
    const modalities = templates.map(({ modality }) => modality);
    const { outcome, capture } = await askForCapture({ modalities, expiresAt, refusal });
    if (outcome === 'expired') return createProof({ refusal: { code: 'tapExpired' } });
    return capture ? { method: 'cardBiometric', tap, ...capture } : null;
  };
}
