import { Linking, Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { createNfcAdapter } from '../../../src/adapters/nfcAdapter.js';
import { waitForDuration } from '../../../src/utils/waitForDuration.js';

jest.mock('../../../src/utils/waitForDuration.js');
jest.mock('react-native-nfc-manager', () => {
  const errorNames = ['UserCancel', 'Timeout', 'RadioDisabled', 'SystemBusy', 'TagConnectionLost'];
  return {
    __esModule: true,
    default: { isoDepHandler: {} },
    NfcTech: { IsoDep: 'IsoDep', NfcA: 'NfcA' },
    NfcError: Object.fromEntries(errorNames.map((name) => [name, class extends Error {}])),
    NfcAdapter: {
      FLAG_READER_NFC_A: 0x1,
      FLAG_READER_NFC_B: 0x2,
      FLAG_READER_SKIP_NDEF_CHECK: 0x80,
      FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
    },
  };
});

const isAndroid = Platform.OS === 'android';
const WAIT_OPTIONS = { prompt: 'Hold your card to the phone' };

let nfc;
beforeEach(() => {
  const createMethod = (value) => jest.fn().mockResolvedValue(value);
  Object.assign(NfcManager, {
    isSupported: createMethod(true),
    isEnabled: createMethod(true),
    start: createMethod(),
    goToNfcSetting: createMethod(true),
    requestTechnology: createMethod('IsoDep'),
    restartTechnologyRequestIOS: createMethod('IsoDep'),
    cancelTechnologyRequest: createMethod(),
    setTimeout: createMethod(),
    getTag: createMethod({ id: '04AABBCCDDEEFF' }),
    isoDepHandler: { transceive: createMethod([0x91, 0x00]) },
  });
  nfc = createNfcAdapter();
});

test('reports a radio that is ready, off or absent', async () => {
  expect(await nfc.getAvailability()).toBe('ready');
  NfcManager.isEnabled.mockResolvedValue(false);
  expect(await nfc.getAvailability()).toBe('disabled');
  NfcManager.isSupported.mockResolvedValue(false);
  NfcManager.start.mockRejectedValue(new Error('no nfc support'));
  expect(await nfc.getAvailability()).toBe('unsupported');
});

test("opens the platform's settings", async () => {
  await nfc.openSettings();
  expect(isAndroid ? NfcManager.goToNfcSetting : Linking.openSettings).toHaveBeenCalled();
});

test('returns the UID in lower case, and exchanges plain arrays with the library', async () => {
  expect(await nfc.waitForCard(WAIT_OPTIONS)).toBe('04aabbccddeeff');
  expect(NfcManager.requestTechnology).toHaveBeenCalledWith(
    ['IsoDep', 'NfcA'],
    expect.objectContaining({
      alertMessage: WAIT_OPTIONS.prompt,
      isReaderModeEnabled: true,
      readerModeFlags: 0x183,
      readerModeDelay: 5000,
    }),
  );
  expect(NfcManager.getTag).toHaveBeenCalledWith({ readNdef: false });
  expect(NfcManager.setTimeout.mock.calls).toEqual(isAndroid ? [[5000]] : []);

  expect(await nfc.transceive(Uint8Array.of(0x90, 0x60))).toEqual(Uint8Array.of(0x91, 0x00));
  expect(NfcManager.isoDepHandler.transceive.mock.calls).toStrictEqual([[[0x90, 0x60]]]);
});

test.each([
  ['UserCancel', 'cardWaitCancelled'],
  ['Timeout', 'cardWaitTimedOut'],
  ['RadioDisabled', 'nfcDisabled'],
  ['SystemBusy', 'nfcBusy'],
])('converts %s to %s, and can wait again', async (errorName, code) => {
  NfcManager.requestTechnology.mockRejectedValueOnce(new NfcError[errorName]());
  await expect(nfc.waitForCard(WAIT_OPTIONS)).rejects.toMatchObject({ code });
  await nfc.waitForCard(WAIT_OPTIONS);
  expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(2);
});

test('calls a tag without IsoDep foreign', async () => {
  NfcManager.requestTechnology.mockResolvedValue(isAndroid ? 'NfcA' : 'mifare');
  await nfc.waitForCard(WAIT_OPTIONS);
  await expect(nfc.transceive(Uint8Array.of(0x90))).rejects.toMatchObject({ code: 'foreignTag' });
});

test('reports a card that leaves while connecting or exchanging', async () => {
  await nfc.waitForCard(WAIT_OPTIONS);
  NfcManager.isoDepHandler.transceive.mockRejectedValue(new NfcError.TagConnectionLost());
  await expect(nfc.transceive(Uint8Array.of(0x90))).rejects.toMatchObject({ code: 'cardRemoved' });
  nfc.cancel();
  NfcManager.requestTechnology.mockResolvedValue(null);
  await expect(nfc.waitForCard(WAIT_OPTIONS)).rejects.toMatchObject({ code: 'cardRemoved' });
});

test('restarts discovery for the next card without a delay', async () => {
  await nfc.waitForCard(WAIT_OPTIONS);
  await nfc.waitForCard(WAIT_OPTIONS);
  expect(NfcManager.cancelTechnologyRequest.mock.calls).toEqual(
    isAndroid ? [[{ delayMsAndroid: 0 }]] : [],
  );
  expect(NfcManager.restartTechnologyRequestIOS).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

(isAndroid ? test.skip : test)(
  'reports a scan that iOS ended between two cards as a timeout',
  async () => {
    await nfc.waitForCard(WAIT_OPTIONS);
    NfcManager.restartTechnologyRequestIOS.mockRejectedValue(new Error('No active registration'));
    await expect(nfc.waitForCard(WAIT_OPTIONS)).rejects.toMatchObject({ code: 'cardWaitTimedOut' });
    expect(await nfc.waitForCard(WAIT_OPTIONS)).toBe('04aabbccddeeff');
  },
);

(isAndroid ? test.skip : test)(
  'starts no scan until iOS has dismissed one that timed out',
  async () => {
    let endCooldown;
    waitForDuration.mockReturnValueOnce(new Promise((resolve) => (endCooldown = resolve)));
    NfcManager.requestTechnology.mockRejectedValueOnce(new NfcError.Timeout());
    await expect(nfc.waitForCard(WAIT_OPTIONS)).rejects.toMatchObject({ code: 'cardWaitTimedOut' });

    const cancelledWait = nfc.waitForCard(WAIT_OPTIONS);
    nfc.cancel();
    const wait = nfc.waitForCard(WAIT_OPTIONS);
    await new Promise((resolve) => setTimeout(resolve));
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);

    endCooldown();
    await expect(cancelledWait).rejects.toMatchObject({ code: 'cardWaitCancelled' });
    expect(await wait).toBe('04aabbccddeeff');
    nfc.cancel();
    expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  },
);

test('cancels an open session once, and opens none for a wait that was cancelled first', async () => {
  await nfc.waitForCard(WAIT_OPTIONS);
  nfc.cancel();
  const wait = nfc.waitForCard(WAIT_OPTIONS);
  nfc.cancel();
  await expect(wait).rejects.toMatchObject({ code: 'cardWaitCancelled' });
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
});
