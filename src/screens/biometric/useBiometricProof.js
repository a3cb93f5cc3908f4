import { useBiometricProofSources } from '../../hooks/useBiometricProofSources.js';
import { CardTapSheet } from '../card/CardTapSheet.js';
import { BiometricPrompt } from './BiometricPrompt.js';

/**
 * Returns a `prompt` to render, and two factories of `useAuthorizedRequest`'s `createProof`:
 *
 * - `createCardProof({ scope, reading })`: a tap and a capture. `reading`, optional, is the value of
 *   `readTap(scope, { readsTemplates: true })`.
 * - `createServerProof({ modalities, cardCode })`: a capture alone.
 */
export function useBiometricProof() {
  const { cardTap, request, closePrompt, ...factories } = useBiometricProofSources();
  const prompt = (
    <>
      <CardTapSheet cardTap={cardTap} />
      {request && <BiometricPrompt request={request} onSettled={closePrompt} />}
    </>
  );
  return { ...factories, prompt };
}
