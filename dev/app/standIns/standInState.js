// The state of the simulated phone. The panel and the app run in two frames of one origin, so
// values are JSON in localStorage, where they also survive a reload.
import { useCallback, useMemo, useSyncExternalStore } from 'react';

const KEY_PREFIX = 'standIn:';

const localEvents = new EventTarget();
const otherFrames = new BroadcastChannel('standIns');

function dispatchLocally({ name, detail }) {
  localEvents.dispatchEvent(new CustomEvent(name, { detail }));
}

otherFrames.addEventListener('message', ({ data }) => dispatchLocally(data));
window.addEventListener('storage', ({ key, newValue }) => {
  if (key?.startsWith(KEY_PREFIX)) dispatchLocally({ name: key, detail: JSON.parse(newValue) });
});

export function emitStandInEvent(name, detail) {
  dispatchLocally({ name, detail });
  otherFrames.postMessage({ name, detail });
}

/** Calls `listener(detail)` for each event `name` of any frame. Returns the unsubscribe function. */
export function onStandInEvent(name, listener) {
  const handleEvent = ({ detail }) => listener(detail);
  localEvents.addEventListener(name, handleEvent);
  return () => localEvents.removeEventListener(name, handleEvent);
}

export function getStandIn(key, defaultValue = null) {
  return JSON.parse(localStorage.getItem(KEY_PREFIX + key)) ?? defaultValue;
}

export function setStandIn(key, value = null) {
  localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
  dispatchLocally({ name: KEY_PREFIX + key, detail: value });
}

/** Calls `listener(value)` after each change of `key`. Returns the unsubscribe function. */
export function subscribeToStandIn(key, listener) {
  return onStandInEvent(KEY_PREFIX + key, listener);
}

/** Returns the current value of `key`. */
export function useStandIn(key, defaultValue = null) {
  const subscribe = useCallback((listener) => subscribeToStandIn(key, listener), [key]);
  const json = useSyncExternalStore(subscribe, () => localStorage.getItem(KEY_PREFIX + key));
  return useMemo(() => JSON.parse(json), [json]) ?? defaultValue;
}
