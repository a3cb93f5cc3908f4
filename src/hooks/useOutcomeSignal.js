import { useAdapters } from './useAdapters.js';

/** Returns a function that signals `success` or `error` to someone who is not looking. */
export function useOutcomeSignal({ isMuted = false } = {}) {
  const { feedback } = useAdapters();
  return (kind) => {
    feedback.vibrate(kind);
    if (!isMuted) feedback.playSound(kind);
  };
}
