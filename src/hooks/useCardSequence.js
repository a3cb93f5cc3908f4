import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCards, waitUntilEnabled } from '../services/card/cardConnection.js';
import { callFunction } from '../services/functionsService.js';
import { useAdapters } from './useAdapters.js';

/**
 * Keeps the phone awake and runs `exchange(relay)` for card after card, with no button between
 * them. `onError` gets the error of a card that fails. If the radio itself stops, `failure` is
 * `{ error, retry }`.
 */
export function useCardSequence({ exchange, onError, isEnabled = true }) {
  const { nfc } = useAdapters();
  const { t } = useTranslation('card');
  const [isReading, setIsReading] = useState(false);
  const [radioError, setRadioError] = useState(null);
  const isActive = useIsFocused() && isEnabled;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const getPrompt = useEffectEvent(() => t('tap.waiting'));
  const handleError = useEffectEvent(onError);
  const handleCard = useEffectEvent(async (nfcUid) => {
    setIsReading(true);
    await exchange({ nfcUid, transceive: nfc.transceive, callFunction }).finally(() =>
      setIsReading(false),
    );
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const updateRadioError = (error = null) => signal.aborted || setRadioError(error);
    if (!radioError) {
      readCards(nfc, {
        prompt: getPrompt(),
        signal,
        handleCard: (nfcUid) => handleCard(nfcUid),
        onError: (error) => handleError(error),
      }).catch(updateRadioError);
    } else if (radioError.code === 'nfcDisabled') {
      waitUntilEnabled(nfc, signal).then(updateRadioError, updateRadioError);
    }
    return () => controller.abort();
  }, [nfc, isActive, radioError]);

  return {
    isReading,
    failure: radioError && { error: radioError, retry: () => setRadioError(null) },
  };
}
