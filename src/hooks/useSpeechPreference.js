import { usePreference } from './usePreference.js';

/** Returns `[isSpeechOn, setIsSpeechOn]`: whether this phone speaks incoming payments aloud. */
export function useSpeechPreference() {
  return usePreference('isSpeechOn', true);
}
