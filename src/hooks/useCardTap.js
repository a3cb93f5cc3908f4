import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@tich/domain/time';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readOneCard, waitUntilEnabled } from '../services/card/cardConnection.js';
import { relayOwnCard, relayTap, relayWrite } from '../services/card/cardRelay.js';
import { createTapProof } from '../services/card/tapProof.js';
import { callFunction } from '../services/functionsService.js';
import { useAdapters } from './useAdapters.js';

const WAIT_TIMEOUT_MS = 30 * SECOND_MS;
const IDLE_STATE = { phase: 'idle' };

/**
 * Asks for one touch of a card. `CardTapSheet` or `CardTapView` shows `state`, whose `phase` is
 * `idle`, `waiting` (until `endsAt`), `reading` or `failed` (with `error` and `retry`).
 *
 * `readTap`, `selectOwnCard` and `writeCard` run the relays of `cardRelay.js`, and `runExchange` any
 * `exchange(relay)`. None rejects: each resolves once a touch succeeds, or to null if the user
 * cancels or leaves the screen.
 */
export function useCardTap() {
  const { nfc, feedback } = useAdapters();
  const { t } = useTranslation('card');
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  function attemptExchange(exchange, signal) {
    setState({ phase: 'waiting', endsAt: Date.now() + WAIT_TIMEOUT_MS });
    return readOneCard(nfc, {
      prompt: t('tap.waiting'),
      timeoutMs: WAIT_TIMEOUT_MS,
      signal,
      handleCard(nfcUid) {
        setState({ phase: 'reading' });
        return exchange({ nfcUid, transceive: nfc.transceive, callFunction });
      },
    });
  }

  function waitForRetry(error, signal) {
    return new Promise((retry) => {
      setState({ phase: 'failed', error, retry });
      signal.addEventListener('abort', retry);
      if (error.code === 'nfcDisabled') waitUntilEnabled(nfc, signal).then(retry, retry);
    });
  }

  async function runExchange(exchange) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    while (!signal.aborted) {
      try {
        const result = await attemptExchange(exchange, signal);
        if (signal.aborted) break;
        feedback.vibrate('success');
        cancel();
        return result;
      } catch (error) {
        if (signal.aborted) break;
        feedback.vibrate('error');
        await waitForRetry(error, signal);
      }
    }
    return null;
  }

  const readTap = (scope, options) => runExchange((relay) => relayTap(relay, scope, options));

  return {
    state,
    cancel,
    runExchange,
    readTap,
    createTapProof: (reading, scope) => createTapProof(reading, () => readTap(scope)),
    selectOwnCard: () => runExchange(relayOwnCard),
    writeCard: (startWrite) => runExchange((relay) => relayWrite(relay, startWrite)),
  };
}
