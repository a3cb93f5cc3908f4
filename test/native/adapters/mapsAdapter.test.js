import { Linking, Platform } from 'react-native';
import { mapsAdapter } from '../../../src/adapters/mapsAdapter.js';

const POINT = { name: 'Phở & Bún (số 1)?#', lat: 21.0341, lng: 105.8525 };

const EXPECTED_URL_BY_PLATFORM = {
  ios: 'maps://?daddr=21.0341,105.8525',
  android: 'geo:0,0?q=21.0341,105.8525(Ph%E1%BB%9F%20%26%20B%C3%BAn%20s%E1%BB%91%201%3F%23)',
};

test("opens the platform's maps URL, with the name as plain text", async () => {
  await mapsAdapter.openDirections(POINT);
  expect(Linking.openURL).toHaveBeenCalledWith(EXPECTED_URL_BY_PLATFORM[Platform.OS]);
});

test('rejects when no installed app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));
  await expect(mapsAdapter.openDirections(POINT)).rejects.toThrow('Could not open URL');
});
