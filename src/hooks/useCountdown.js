import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '@tich/domain/time';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds left until `endsAtMs`: 0 once it has passed, or when it is null. */
export function useCountdown(endsAtMs) {
  const subscribe = useCallback(
    (onTick) => {
      const timer = setInterval(() => {
        if (!(endsAtMs > Date.now())) clearInterval(timer);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [endsAtMs],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((endsAtMs ?? 0) - Date.now()) / SECOND_MS)),
  );
}
