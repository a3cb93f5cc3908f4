import * as Location from 'expo-location';
import { locationAdapter } from '../../../src/adapters/locationAdapter.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])(
  'reads the status %s with canAskAgain %s as %s',
  async (status, canAskAgain, expectedPermission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await locationAdapter.getPermission()).toBe(expectedPermission);
  },
);

test('reports a refused prompt as denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: true,
  });
  expect(await locationAdapter.requestPermission()).toBe('denied');
});

test('returns the position, or null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 21, longitude: 105 },
  });
  expect(await locationAdapter.getPosition()).toEqual({ lat: 21, lng: 105 });
  Location.getCurrentPositionAsync.mockRejectedValueOnce(
    new Error('Location services are disabled'),
  );
  expect(await locationAdapter.getPosition()).toBeNull();
});

test('returns null when no fix comes within 15 seconds', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const position = locationAdapter.getPosition();
  jest.advanceTimersByTime(15_000);
  expect(await position).toBeNull();
});
