import { useAuthorizedRequest } from './useAuthorizedRequest.js';
import { useToast } from './useToast.js';

/**
 * A request with no result screen: a refusal, and `options.successMessage` if given, show as a
 * toast. `sendRequest` takes the arguments of `submit`, and resolves to the result or to null.
 */
export function useToastedRequest(action) {
  const { submit, isSubmitting } = useAuthorizedRequest(action);
  const { showToast, showError } = useToast();

  async function sendRequest(params, { successMessage, ...options }) {
    const { state, result, refusal } = await submit(params, options);
    if (state === 'refused') showError(refusal);
    if (state !== 'succeeded') return null;
    if (successMessage) showToast(successMessage);
    return result;
  }

  return { sendRequest, isSubmitting };
}
