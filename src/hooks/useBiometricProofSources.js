import { useCallback, useState } from 'react';
import { useCardTap } from './useCardTap.js';
import {
  createCardProofSource,
  createServerProofSource,
} from '../services/requests/biometricProof.js';
import { ServiceError } from '../services/serviceError.js';

/** The state behind `useBiometricProof`: the touch and the capture `request` that a proof waits for. */
export function useBiometricProofSources() {
  const cardTap = useCardTap();
  const [request, setRequest] = useState(null);
  const closePrompt = useCallback(() => setRequest(null), []);

  async function askForCapture(options) {
    let expiryTimer;
    const response = await new Promise((respond) => {
      setRequest({ ...options, respond, isSent: false });
      if (!options.expiresAt) return;
      expiryTimer = setTimeout(respond, options.expiresAt - Date.now(), { outcome: 'expired' });
    });
    clearTimeout(expiryTimer);
    setRequest((current) => (response.capture ? { ...current, isSent: true } : null));
    return response;
  }

  function readCard(scope) {
    closePrompt();
    // At a reader, the next touch may be the next person's, and starts a request of its own.
    if (scope.purpose === 'reader') throw new ServiceError('tapExpired');
    return cardTap.readTap(scope, { readsTemplates: true });
  }

  return {
    createCardProof: ({ scope, reading }) =>
      createCardProofSource({
        initialReading: reading,
        readCard: () => readCard(scope),
        askForCapture,
      }),
    createServerProof: (options) => createServerProofSource({ ...options, askForCapture }),
    cardTap,
    request,
    closePrompt,
  };
}
