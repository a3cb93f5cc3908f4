import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { useAdapters } from './useAdapters.js';
import { useToast } from './useToast.js';

const REPEAT_INTERVAL_MS = 2_000;

/** Passes codes from the camera and from photos to `onScan(payload)`. */
export function useCodeReading(onScan, isCameraRunning) {
  const { t } = useTranslation('payment');
  const { scanner } = useAdapters();
  const { showToast } = useToast();
  const lastReadingRef = useRef(null);
  useEffect(() => {
    lastReadingRef.current = null;
  }, [isCameraRunning]);

  // On the web, the camera keeps calling the handler that it was first given.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  // The camera reports a code in every frame for as long as it stays in view.
  const handleBarcode = useCallback(({ data: payload }) => {
    const lastReading = lastReadingRef.current;
    const timeMs = Date.now();
    if (lastReading?.payload === payload && timeMs - lastReading.timeMs < REPEAT_INTERVAL_MS)
      return;
    lastReadingRef.current = { payload, timeMs };
    onScanRef.current(payload);
  }, []);

  async function pickPhoto() {
    const payloads = await scanner.pickCode().catch(() => []);
    if (payloads === null) return;
    // A bill often carries a web link's code beside the one to pay.
    const payload =
      payloads.find((text) => parseQrPayload(text).type !== 'unsupported') ?? payloads[0];
    if (payload) onScanRef.current(payload);
    else showToast(t('scan.noCodeInPhoto'), { tone: 'warning' });
  }

  return { handleBarcode, pickPhoto };
}
