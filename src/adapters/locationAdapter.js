import * as Location from 'expo-location';
import { Linking } from 'react-native';

// getCurrentPositionAsync has no timeout, and indoors a fix may never come.
const POSITION_TIMEOUT_MS = 15_000;

function convertPermission({ status, canAskAgain }) {
  // After one refusal Android still shows its prompt, so the settings are not needed yet.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

/** A permission is `'granted'`, `'undetermined'` (the system can still ask) or `'denied'`. */
export const locationAdapter = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  openSettings: () => Linking.openSettings(),

  /** Resolves to `{ lat, lng }`, or to null when the phone cannot tell where it is. */
  getPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
