import { useMutation } from '@tanstack/react-query';
import { signInThroughFunction } from '../services/authService.js';
import { callFunction } from '../services/functionsService.js';
import { useAdapters } from './useAdapters.js';
import { useLanguage } from './useLanguage.js';

const MAX_DEVICE_NAME_LENGTH = 80;
const MAX_RESEND_DELAY_MS = 30_000;

/** Sends a one-time code to a phone number, and resolves to `{ resendAt }` on this phone's clock. */
export function useCodeRequest(options) {
  const { language } = useLanguage();
  return useMutation({
    async mutationFn(phone) {
      try {
        const { resendDelayMs } = await callFunction('requestCode', { phone, language });
        return { resendAt: Date.now() + resendDelayMs };
      } catch (error) {
        // The code that was sent moments ago is still valid.
        if (error.code !== 'resendTooSoon') throw error;
        return { resendAt: Math.min(error.details.retryAt, Date.now() + MAX_RESEND_DELAY_MS) };
      }
    },
    meta: { isReadOnly: true },
    ...options,
  });
}

/** Proves `{ phone, code }`, and resolves to `{ isRegistered }`. */
export function useCodeVerification(options) {
  return useMutation({
    mutationFn: (input) => signInThroughFunction('verifyCode', input),
    ...options,
  });
}

/** Calls `registerAccount` or `registerDevice` for this phone. Its success ends the sign-in. */
export function useRegistration(functionName, options) {
  const name = useAdapters().deviceName.slice(0, MAX_DEVICE_NAME_LENGTH);
  return useMutation({
    mutationFn: ({ publicKey, ...input }) =>
      signInThroughFunction(functionName, { ...input, device: { name, publicKey } }),
    meta: { isReadOnly: true },
    ...options,
  });
}
