import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { SetRequestPromptContext } from '../context/RequestPromptContext.js';
import { createPhoneProofSource } from '../services/requests/phoneProof.js';
import { useAdapters } from './useAdapters.js';
import { useSession } from './useSession.js';

/** Returns a function that connects a request to this phone's biometric prompt and PIN sheet. */
export function usePhoneProof() {
  const { t } = useTranslation('account');
  const { deviceKey } = useAdapters();
  const { publicKey } = useSession();
  const setPrompt = useContext(SetRequestPromptContext);

  return (request, { summary, requiresPin }) => {
    const signMessage = (message) =>
      deviceKey.signMessage({
        publicKey,
        message,
        promptMessage: summary ?? t('request.biometricPrompt'),
        cancelLabel: t('request.usePin'),
      });
    return createPhoneProofSource(request, {
      signMessage: publicKey && !requiresPin ? signMessage : null,
      askForPin: (state) =>
        new Promise((resolve) => setPrompt({ type: 'pin', ...state, summary, resolve })),
    });
  };
}
