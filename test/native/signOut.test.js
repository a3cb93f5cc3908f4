import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { AdaptersContext } from '../../src/context/AdaptersContext.js';
import { useClaims } from '../../src/hooks/useClaims.js';
import { watchClaims } from '../../src/services/authService.js';

jest.mock('../../src/services/authService.js', () => ({ watchClaims: jest.fn() }));

test('the end of a session removes the offline copy and the last shared file', async () => {
  const adapters = { sharing: { removeSharedFiles: jest.fn() } };
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  renderHook(useClaims, { wrapper });
  const [reportClaims] = watchClaims.mock.lastCall;
  await AsyncStorage.setItem('queryCache', '{}');

  await act(async () => reportClaims({ uid: 'user-1', deviceId: 'device-1', roles: ['payer'] }));
  expect(adapters.sharing.removeSharedFiles).not.toHaveBeenCalled();
  expect(await AsyncStorage.getItem('queryCache')).toBe('{}');

  await act(async () => reportClaims(null));
  expect(adapters.sharing.removeSharedFiles).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});
