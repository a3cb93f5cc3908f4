// The phone's half of `test/functions/storedFormats.test.js`.
import { p256 } from '@noble/curves/nist.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { renderHook, waitFor } from '@testing-library/react-native';
import { getI18n } from 'react-i18next';
import { createDeviceKeyAdapter } from '../../src/adapters/deviceKeyAdapter.js';
import { SessionContext } from '../../src/context/SessionContext.js';
import { useLatestTransactions } from '../../src/hooks/useLatestTransactions.js';
import { useSpeechPreference } from '../../src/hooks/useSpeechPreference.js';
import { useWallets } from '../../src/hooks/useWallets.js';
import { restoreLanguage } from '../../src/i18n/i18n.js';
import { watchClaims } from '../../src/services/authService.js';
import { getFirebase } from '../../src/services/firebase.js';
import { createPersistOptions, createQueryClient } from '../../src/services/queryCache.js';
import { createRequestJournal } from '../../src/services/requests/requestJournal.js';
import documents from '../fixtures/version1/firestore.json';
import phone from '../fixtures/version1/phone.json';
import users from '../fixtures/version1/users.json';

jest.mock('firebase/auth', () => ({
  onIdTokenChanged: (auth, onChange) => onChange(auth.currentUser),
}));
jest.mock('../../src/services/firebase.js', () => ({ getFirebase: jest.fn() }));
jest.mock('../../src/services/firestoreService.js', () => ({}));
jest.mock('../../src/services/functionsService.js', () => ({}));

const { uid, token } = users.payer.auth;

function renderOffline(useValue) {
  onlineManager.setOnline(false);
  const providerProps = { client: createQueryClient(), persistOptions: createPersistOptions(uid) };
  const wrapper = ({ children }) => (
    <PersistQueryClientProvider {...providerProps}>
      <SessionContext value={{ user: { id: uid } }}>{children}</SessionContext>
    </PersistQueryClientProvider>
  );
  return renderHook(useValue, { wrapper }).result;
}

beforeEach(() => AsyncStorage.multiSet(Object.entries(phone.asyncStorage)));

test('starts offline from the claims of version 1', async () => {
  const currentUser = { uid, getIdTokenResult: () => Promise.reject(new Error('offline')) };
  getFirebase.mockReturnValue({ auth: { currentUser } });
  expect(await new Promise(watchClaims)).toEqual({ uid, ...token });
});

test('shows the wallets and the transactions in an offline copy of version 1', async () => {
  const result = renderOffline(() => ({
    balances: useWallets().data?.map(({ balance }) => balance),
    amounts: useLatestTransactions().data?.map(({ amount }) => amount),
  }));
  await waitFor(() =>
    expect(result.current).toEqual({ balances: [449_995, 0], amounts: [50_000] }),
  );
});

test('lists the unanswered request in a journal of version 1', async () => {
  const { clientRequestId } = users.payment.request;
  expect(await createRequestJournal(uid).listEntries()).toEqual([
    { clientRequestId, action: 'pay' },
  ]);
});

test('keeps the language and the preferences of version 1', async () => {
  await getI18n().changeLanguage('en');
  await restoreLanguage();
  expect(getI18n().language).toBe('vi');
  const result = renderOffline(useSpeechPreference);
  await waitFor(() => expect(result.current[0]).toBe(false));
});

test('signs with the device key of version 1', async () => {
  const getItemAsync = async (name, { keychainService }) =>
    name.endsWith('.secret') === (keychainService === 'deviceKey') ? phone.secureStore[name] : null;
  const { publicKey } = documents[`users/${uid}`].devices[token.deviceId];
  const message = Uint8Array.of(1, 2, 3);
  const adapter = createDeviceKeyAdapter({ secureStore: { getItemAsync } });
  const { signature } = await adapter.signMessage({ publicKey, message });
  expect(p256.verify(hexToBytes(signature), message, hexToBytes(publicKey))).toBe(true);
});
