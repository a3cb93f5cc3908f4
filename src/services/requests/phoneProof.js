import { MAX_FAILED_ATTEMPT_COUNT, createProofMessage, hashParams } from '@tich/domain/proofs';
import { ServiceError } from '../serviceError.js';

const COUNTED_FAILURE_CODES = ['phoneBiometricFailed', 'wrongPin', 'invalidProof'];

const FAILURE_BY_STATUS = {
  failed: { code: 'phoneBiometricFailed' },
  unavailable: { code: 'phoneBiometricUnavailable' },
};

/** The server never sees a failure at the phone's own prompt, so the app counts all three kinds. */
function countFailure(request, failure) {
  if (!COUNTED_FAILURE_CODES.includes(failure?.code)) return failure;
  request.failedAttemptCount += 1;
  const remainingAttemptCount = Math.min(
    MAX_FAILED_ATTEMPT_COUNT - request.failedAttemptCount,
    failure.remainingAttemptCount ?? Infinity,
  );
  if (remainingAttemptCount === 0) throw new ServiceError('tooManyAttempts');
  return { ...failure, remainingAttemptCount };
}

/**
 * Returns the `createProof` of the user's own phone: the biometric prompt first, then the PIN.
 *
 * - `signMessage(message)` resolves to `{ status, signature }`. It is null without a device key.
 * - `askForPin({ failure, canUseBiometric })` resolves to a `pin` proof, to
 *   `{ method: 'phoneBiometric' }` for another prompt, or to null if the user leaves.
 */
export function createPhoneProofSource(request, { signMessage, askForPin }) {
  let canUseBiometric = Boolean(signMessage);

  return async ({ action, clientRequestId, params, refusal }) => {
    const message = createProofMessage({ action, clientRequestId, paramsHash: hashParams(params) });
    const askAfter = (failure) =>
      askForPin({ failure: countFailure(request, failure), canUseBiometric });

    let choice =
      canUseBiometric && !refusal ? { method: 'phoneBiometric' } : await askAfter(refusal);
    while (choice?.method === 'phoneBiometric') {
      const { status, signature } = await signMessage(message);
      if (status === 'signed') return { method: 'phoneBiometric', signature };
      canUseBiometric = status !== 'unavailable';
      choice = await askAfter(FAILURE_BY_STATUS[status]);
    }
    return choice;
  };
}
