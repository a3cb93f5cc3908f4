import NetInfo from '@react-native-community/netinfo';
import { createConnectivityAdapter } from '../../../src/adapters/connectivityAdapter.js';

const CONFIG = { functionsUrl: 'https://functions.example' };

test("probes the app's own backend, where any response counts", async () => {
  createConnectivityAdapter(CONFIG);
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe(CONFIG.functionsUrl);
  expect(await reachabilityTest({ status: 404 })).toBe(true);
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, false, false],
])(
  'isConnected %s and isInternetReachable %s give isOnline %s',
  (isConnected, isInternetReachable, isOnline) => {
    const listener = jest.fn();
    createConnectivityAdapter(CONFIG).subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener.mock.calls).toEqual([[isOnline]]);
  },
);
