import { useEffect, useState } from 'react';

const DELAY_MS = 300;

/** Returns `value` once it has stopped changing, so that typing does not send a query per key. */
export function useDebouncedValue(value) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettledValue, DELAY_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue;
}
