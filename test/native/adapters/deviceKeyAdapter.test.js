import { p256 } from '@noble/curves/nist.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { createDeviceKeyAdapter } from '../../../src/adapters/deviceKeyAdapter.js';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

const MESSAGE = new Uint8Array([1, 2, 3]);

/** `readProtectedItem(value)` stands for the keystore's own prompt. */
function createPhone({ isStrong }) {
  const items = new Map();
  const readProtectedItem = jest.fn(async (value) => value);
  const getSlot = (name, options) => `${options.keychainService}/${name}`;
  const secureStore = {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    canUseBiometricAuthentication: () => isStrong,
    setItemAsync: jest.fn(async (name, value, options) =>
      items.set(getSlot(name, options), { value, options }),
    ),
    deleteItemAsync: async (name, options) => items.delete(getSlot(name, options)),
    async getItemAsync(name, options) {
      const item = items.get(getSlot(name, options));
      return item?.options.requireAuthentication
        ? readProtectedItem(item.value)
        : (item?.value ?? null);
    },
  };
  const authenticateAsync = jest.fn(async () => ({ success: true }));
  const adapter = createDeviceKeyAdapter({
    secureStore,
    localAuthentication: { authenticateAsync },
  });
  return { adapter, items, secureStore, readProtectedItem, authenticateAsync };
}

async function createEnrolledPhone(options) {
  const phone = createPhone(options);
  const secretKey = phone.adapter.generateKey();
  const publicKey = await phone.adapter.saveKey(secretKey, 'Confirm');
  const signMessage = () =>
    phone.adapter.signMessage({ publicKey, message: MESSAGE, promptMessage: 'Pay' });
  return { ...phone, secretKey, publicKey, signMessage };
}

test.each([true, false])(
  'signs after exactly one prompt, with strong biometrics: %s',
  async (isStrong) => {
    const phone = await createEnrolledPhone({ isStrong });
    const { signature } = await phone.signMessage();
    expect(p256.verify(hexToBytes(signature), MESSAGE, hexToBytes(phone.publicKey))).toBe(true);
    expect(phone.readProtectedItem).toHaveBeenCalledTimes(isStrong ? 1 : 0);
    expect(phone.authenticateAsync.mock.calls).toEqual(
      isStrong ? [] : [[{ promptMessage: 'Pay', disableDeviceFallback: true }]],
    );
  },
);

test('keeps the key out of backups, and deletes all of it', async () => {
  const { adapter, items, secretKey, publicKey } = await createEnrolledPhone({ isStrong: true });
  const { options } = [...items.values()].find(({ value }) => value === secretKey);
  expect(options).toMatchObject({
    keychainAccessible: 'thisDeviceOnly',
    requireAuthentication: true,
  });
  await adapter.deleteKey(publicKey);
  expect(items.size).toBe(0);
});

test.each([
  ['User canceled the operation.', 'cancelled'],
  ['Could not Authenticate the user: User canceled the authentication. Hủy', 'cancelled'],
  ['Could not Authenticate the user: Unknown error (code: 5). Đã hủy xác thực', 'cancelled'],
  ['Could not Authenticate the user: Timeout. Đã hết thời gian chờ', 'cancelled'],
  ['Cannot display biometric prompt when the app is not in the foreground', 'cancelled'],
  ['User interaction is not allowed.', 'cancelled'],
  ['Authentication failed. Provided passphrase/PIN is incorrect', 'failed'],
  ['Could not Authenticate the user: Lockout. Too many attempts', 'failed'],
  ['Could not Authenticate the user: No biometrics are currently enrolled', 'unavailable'],
])('reads the keystore\'s "%s" as %s', async (message, status) => {
  const phone = await createEnrolledPhone({ isStrong: true });
  phone.readProtectedItem.mockRejectedValue(new Error(message));
  expect(await phone.signMessage()).toEqual({ status });
});

test('a key that new biometrics have invalidated is unavailable', async () => {
  const phone = await createEnrolledPhone({ isStrong: true });
  phone.readProtectedItem.mockResolvedValue(null);
  expect(await phone.signMessage()).toEqual({ status: 'unavailable' });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_enrolled', 'unavailable'],
])("reads the prompt's %s as %s", async (error, status) => {
  const phone = await createEnrolledPhone({ isStrong: false });
  phone.authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await phone.signMessage()).toEqual({ status });
});

test('saves nothing if the user cancels the prompt for storing the key', async () => {
  const { adapter, items, secureStore } = createPhone({ isStrong: true });
  secureStore.setItemAsync.mockRejectedValueOnce(new Error('User canceled the authentication'));
  expect(await adapter.saveKey(adapter.generateKey(), 'Confirm')).toBeNull();
  expect(items.size).toBe(0);
});
