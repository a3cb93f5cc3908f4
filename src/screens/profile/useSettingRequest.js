import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useToast } from '../../hooks/useToast.js';

/** A request that has no result screen. `applySetting` shows a refusal, and resolves to the result or null. */
export function useSettingRequest(action) {
  const { showError } = useToast();
  const { submit, isSubmitting } = useAuthorizedRequest(action);

  async function applySetting(params, options) {
    const { state, result, refusal } = await submit(params, options);
    if (state === 'refused') showError(refusal);
    return state === 'succeeded' ? result : null;
  }

  return { applySetting, isSubmitting };
}
