import { AppError } from '@tich/domain/errors';
import { Linking, Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';
import { waitForDuration } from '../utils/waitForDuration.js';

// NfcA reports a sticker too, which would otherwise get no answer at all.
const TECHNOLOGIES = [NfcTech.IsoDep, NfcTech.NfcA];
const TRANSCEIVE_TIMEOUT_MS = 5_000;
// A scan that begins while iOS is still dismissing the last one's sheet fails, or never answers.
const IOS_COOLDOWN_MS = 3_500;

const ANDROID_READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
  // A presence check during the round trip to the server would abort the authentication.
  readerModeDelay: 5_000,
};

function convertWaitError(error) {
  const message = `requestTechnology failed with ${error.constructor.name} ${error.message}`;
  if (error instanceof NfcError.UserCancel) return new AppError('cardWaitCancelled', message);
  if (error instanceof NfcError.Timeout) return new AppError('cardWaitTimedOut', message);
  if (error instanceof NfcError.RadioDisabled) return new AppError('nfcDisabled', message);
  return new AppError('nfcBusy', message);
}

/** iOS may have ended the scan, at its time limit, while the last card was being handled. */
function restartIosScan() {
  return NfcManager.restartTechnologyRequestIOS().catch((error) => {
    throw error.message === 'No active registration' ? new NfcError.Timeout() : error;
  });
}

/**
 * The phone's NFC radio. A wait or an exchange that fails rejects with an AppError.
 *
 * - `getAvailability()` resolves to `ready`, `disabled` or `unsupported`.
 * - `waitForCard({ prompt })` lets go of the previous card and resolves to the next one's UID, as
 *   hex. A card that stays on the phone is reported again. iOS shows `prompt`.
 * - `transceive(apdu)` resolves to the response, with its status word.
 * - `cancel()` ends a wait or a connection, and turns the radio off.
 */
export function createNfcAdapter() {
  let isSessionOpen = false;
  let technology = null;
  let cancellation = Promise.resolve();
  let cooldown = Promise.resolve();

  async function requestNextCard(prompt) {
    const earlierCancellation = cancellation;
    const isCancelled = () => cancellation !== earlierCancellation;
    const handleScanError = (error) => {
      // iOS has closed its session by now. Android's stays open until it is cancelled.
      if (Platform.OS === 'ios' && !isCancelled()) {
        isSessionOpen = false;
        cooldown = waitForDuration(IOS_COOLDOWN_MS);
      }
      throw error;
    };

    await Promise.all([earlierCancellation, cooldown]);
    // Android would look for the next card only after its next presence check.
    if (isSessionOpen && Platform.OS === 'android') {
      await NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 });
    }
    if (isCancelled()) throw new NfcError.UserCancel();
    if (isSessionOpen && Platform.OS === 'ios') return restartIosScan().catch(handleScanError);
    isSessionOpen = true;
    const options = { ...ANDROID_READER_OPTIONS, alertMessage: prompt };
    return NfcManager.requestTechnology(TECHNOLOGIES, options).catch(handleScanError);
  }

  async function runCardOperation(operation) {
    try {
      return await operation();
    } catch (error) {
      throw new AppError(
        'cardRemoved',
        `the tag did not answer: ${error.constructor.name} ${error.message}`,
      );
    }
  }

  return {
    async getAvailability() {
      if (!(await NfcManager.isSupported())) return 'unsupported';
      await NfcManager.start();
      return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
    },

    openSettings: () =>
      Platform.OS === 'android' ? NfcManager.goToNfcSetting() : Linking.openSettings(),

    async waitForCard({ prompt }) {
      technology = await requestNextCard(prompt).catch((error) => {
        throw convertWaitError(error);
      });
      return runCardOperation(async () => {
        if (!technology) throw new Error('the connection failed');
        if (Platform.OS === 'android') await NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS);
        return (await NfcManager.getTag({ readNdef: false })).id.toLowerCase();
      });
    },

    async transceive(apdu) {
      if (technology !== NfcTech.IsoDep) {
        throw new AppError('foreignTag', `technology must be IsoDep, received ${technology}`);
      }
      return Uint8Array.from(
        await runCardOperation(() => NfcManager.isoDepHandler.transceive([...apdu])),
      );
    },

    cancel() {
      const endSession = isSessionOpen ? NfcManager.cancelTechnologyRequest() : null;
      isSessionOpen = false;
      cancellation = Promise.all([cancellation, endSession]).then(() => undefined);
    },
  };
}
