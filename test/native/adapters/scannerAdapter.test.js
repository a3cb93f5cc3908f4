import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { scannerAdapter } from '../../../src/adapters/scannerAdapter.js';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('a cancelled photo picker gives null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await scannerAdapter.pickCode()).toBeNull();
});

test.each([[[]], [['first', 'second']]])(
  'a photo gives the payloads of its codes: %j',
  async (payloads) => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///bill.jpg' }],
    });
    scanFromURLAsync.mockResolvedValue(payloads.map((data) => ({ type: 'qr', data })));
    expect(await scannerAdapter.pickCode()).toEqual(payloads);
    expect(scanFromURLAsync).toHaveBeenLastCalledWith('file:///bill.jpg', ['qr']);
  },
);
