import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useToast } from '../../hooks/useToast.js';

/** A request whose outcome is a toast. `sendRequest` resolves to its result, or to null. */
export function useToastedRequest(action) {
  const { submit, isSubmitting } = useAuthorizedRequest(action);
  const { showToast, showError } = useToast();

  async function sendRequest(params, { summary, successMessage }) {
    const { state, result, refusal } = await submit(params, { summary });
    if (state === 'refused') showError(refusal);
    if (state !== 'succeeded') return null;
    if (successMessage) showToast(successMessage, { tone: 'success' });
    return result;
  }

  return { sendRequest, isSubmitting };
}
