import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCountdown } from '../../hooks/useCountdown.js';

const expiryByQuote = new WeakMap();

/** The phone's clock may be wrong, so a quote's lifetime runs from when it is first shown. */
function getLocalExpiry(quote) {
  if (!expiryByQuote.has(quote)) {
    expiryByQuote.set(quote, Date.now() + (quote.expiresAt - quote.quotedAt));
  }
  return expiryByQuote.get(quote);
}

/** Counts `quote` down, and calls `onRenew` once when it has expired and `isPaused` is false. */
export function useQuoteExpiry(quote, { onRenew, isPaused }) {
  const isFocused = useIsFocused();
  const remainingSeconds = useCountdown(getLocalExpiry(quote));
  const [firstQuoteId] = useState(quote.id);
  const renewedQuoteIdRef = useRef(null);

  const renewOnce = useEffectEvent(() => {
    if (renewedQuoteIdRef.current === quote.id) return;
    renewedQuoteIdRef.current = quote.id;
    onRenew();
  });
  const isDue = remainingSeconds === 0 && isFocused && !isPaused;
  useEffect(() => {
    if (isDue) renewOnce();
  }, [isDue]);

  return { remainingSeconds, isRenewed: quote.id !== firstQuoteId };
}
