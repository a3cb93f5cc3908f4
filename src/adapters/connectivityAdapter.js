import NetInfo from '@react-native-community/netinfo';

export function createConnectivityAdapter({ functionsUrl }) {
  // NetInfo's default probe asks a Google host. Any answer from Tích's own backend will do.
  NetInfo.configure({ reachabilityUrl: functionsUrl, reachabilityTest: async () => true });

  return {
    /** Calls `listener(isOnline)` now and at each change. An undetermined state counts as online. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
