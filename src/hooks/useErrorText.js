import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that gives the user's sentence for an error (`{ code, details }`), a refusal
 * (`{ code, ...details }`) or a bare error code.
 */
export function useErrorText() {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      const { code, details, ...refusal } = typeof error === 'string' ? { code: error } : error;
      return t([String(code), 'unknown'], { replace: { ...refusal, ...details } });
    },
    [t],
  );
}
