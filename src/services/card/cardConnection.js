import { AppError } from '@tich/domain/errors';
import { waitForDuration } from '../../utils/waitForDuration.js';

// `nfc` is the NFC adapter, and `signal` an AbortSignal that ends the work and turns the radio off.

const AVAILABILITY_POLL_MS = 1_000;
const REPORT_INTERVAL_MS = 200;
/** A card that is reported again within this time has not left the phone. */
const PRESENCE_GAP_MS = 1_500;
/** iOS ends a scan after a minute, and takes seconds to start the next. */
const SCAN_RESTART_MS = 6_000;

/** A card that is still there after one of these errors is tried again, after this delay. */
const RETRY_DELAY_MS_BY_CODE = {
  cardRemoved: 0,
  cardResponseInvalid: 1_000,
  tapExpired: 1_000,
  noConnection: 2_000,
};

const ERROR_CODE_BY_AVAILABILITY = { disabled: 'nfcDisabled', unsupported: 'nfcUnsupported' };

/** Resolves once the user has turned NFC on, or `signal` has aborted. */
export async function waitUntilEnabled(nfc, signal) {
  do await waitForDuration(AVAILABILITY_POLL_MS);
  while (!signal.aborted && (await nfc.getAvailability()) !== 'ready');
}

/** Runs `work` with the radio, which must be available, and turns it off afterwards. */
async function runWithRadio(nfc, signal, work) {
  const availability = await nfc.getAvailability();
  if (signal.aborted) throw new AppError('cardWaitCancelled', 'signal has aborted');
  if (availability !== 'ready') {
    throw new AppError(
      ERROR_CODE_BY_AVAILABILITY[availability],
      `NFC must be ready, received ${availability}`,
    );
  }
  signal.addEventListener('abort', nfc.cancel);
  try {
    return await work();
  } finally {
    signal.removeEventListener('abort', nfc.cancel);
    // After an abort, the radio may already serve another screen.
    if (!signal.aborted) nfc.cancel();
  }
}

/** Waits up to `timeoutMs` for a card, and returns the value of `handleCard(nfcUid)`. */
export function readOneCard(nfc, { prompt, timeoutMs, signal, handleCard }) {
  return runWithRadio(nfc, signal, async () => {
    let timer;
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new AppError('cardWaitTimedOut', `no card came in ${timeoutMs} ms`)),
        timeoutMs,
      );
    });
    const nfcUid = await Promise.race([nfc.waitForCard({ prompt }), timeout]).finally(() =>
      clearTimeout(timer),
    );
    return handleCard(nfcUid);
  });
}

/**
 * Calls `handleCard(nfcUid)` for card after card, once for each touch however long it lasts, and
 * `onError` for each that fails. Rejects when the radio stops.
 */
export function readCards(nfc, { prompt, signal, handleCard, onError }) {
  let presence = { nfcUid: null, endsAt: 0 };

  async function waitForNextCard() {
    try {
      return await nfc.waitForCard({ prompt });
    } catch (error) {
      if (!['cardWaitTimedOut', 'cardRemoved'].includes(error.code)) throw error;
      if (Date.now() < presence.endsAt) presence.endsAt = Date.now() + SCAN_RESTART_MS;
      return null;
    }
  }

  /** Returns the delay before the same card may be tried again, if it may. */
  async function handleTouch(nfcUid) {
    try {
      await handleCard(nfcUid);
      return undefined;
    } catch (error) {
      if (!signal.aborted) onError(error);
      return RETRY_DELAY_MS_BY_CODE[error.code];
    }
  }

  return runWithRadio(nfc, signal, async () => {
    while (!signal.aborted) {
      const nfcUid = await waitForNextCard();
      if (nfcUid && (nfcUid !== presence.nfcUid || Date.now() >= presence.endsAt)) {
        const retryDelayMs = await handleTouch(nfcUid);
        const endsAt = Date.now() + (retryDelayMs ?? PRESENCE_GAP_MS);
        presence = { nfcUid, endsAt, isCounted: retryDelayMs === undefined };
      } else {
        await waitForDuration(REPORT_INTERVAL_MS);
        if (nfcUid && presence.isCounted) presence.endsAt = Date.now() + PRESENCE_GAP_MS;
      }
    }
  });
}
