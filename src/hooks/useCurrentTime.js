import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the time in epoch milliseconds, rounded down to `stepMs`, and renders at each step. */
export function useCurrentTime(stepMs) {
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(Date.now() / stepMs) * stepMs);
}
