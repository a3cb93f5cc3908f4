import { use, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { PortalElementsContext } from '../context/PortalContext.js';
import { getBarcodePayload } from '../utils/barcodePayload.js';
import { useAdapters } from './useAdapters.js';
import { useToast } from './useToast.js';

const REPEAT_INTERVAL_MS = 2_000;

/** Passes codes from the camera and from photos to `onScan(payload)`. */
export function useCodeReading(onScan, isCameraRunning) {
  const { t } = useTranslation('payment');
  const { scanner } = useAdapters();
  const { showToast } = useToast();
  const isCovered = use(PortalElementsContext).size > 0;
  const readAtByPayloadRef = useRef(new Map());
  useEffect(() => readAtByPayloadRef.current.clear(), [isCameraRunning]);

  // On the web, the camera keeps calling the handler that it was first given.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    // A code must not open a screen underneath a sheet.
    onScanRef.current = isCovered ? null : onScan;
  });

  // The camera reports each code in every frame for as long as it stays in view.
  const handleBarcode = useCallback((barcode) => {
    const payload = getBarcodePayload(barcode);
    const readAtByPayload = readAtByPayloadRef.current;
    if (Date.now() - (readAtByPayload.get(payload) ?? 0) < REPEAT_INTERVAL_MS) return;
    readAtByPayload.set(payload, Date.now());
    onScanRef.current?.(payload);
  }, []);

  async function pickPhoto() {
    const payloads = await scanner.pickCode().catch(() => []);
    if (payloads === null) return;
    // A bill often carries a web link's code beside the one to pay.
    const payload =
      payloads.find((text) => parseQrPayload(text).type !== 'unsupported') ?? payloads[0];
    if (payload) onScanRef.current?.(payload);
    else showToast(t('scan.noCodeInPhoto'), { tone: 'warning' });
  }

  return { handleBarcode, pickPhoto };
}
