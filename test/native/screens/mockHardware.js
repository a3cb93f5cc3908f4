// A phone with every permission granted, NFC on and no card near it. jest-expo's own mocks of these
// calls resolve to undefined.

const mockGrant = async () => ({ status: 'granted', granted: true, canAskAgain: true });

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { getCameraPermissionsAsync: mockGrant },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGrant,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 21.0328, longitude: 105.8515 } }),
}));
jest.mock('expo-local-authentication', () => ({ isEnrolledAsync: async () => true }));
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = require('node:crypto');
  return { getRandomValues, randomUUID };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ play() {}, async seekTo() {} }),
}));
jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  NfcAdapter: {},
  NfcTech: {},
  default: {
    start: async () => {},
    isSupported: async () => true,
    isEnabled: async () => true,
    requestTechnology: () => new Promise(() => {}),
    cancelTechnologyRequest: async () => {},
  },
}));
