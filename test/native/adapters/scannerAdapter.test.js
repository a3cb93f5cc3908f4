import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { scannerAdapter } from '../../../src/adapters/scannerAdapter.js';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function mockPickedPhoto() {
  const deletedUris = [];
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///bill.jpg' }],
  });
  return { deletedUris };
}

test('a cancelled photo picker gives null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await scannerAdapter.pickCode()).toBeNull();
});

test.each([[[]], [['first', 'second']]])(
  'a photo gives the payloads of its codes: %j',
  async (payloads) => {
    mockPickedPhoto();
    scanFromURLAsync.mockResolvedValue(payloads.map((data) => ({ type: 'qr', data })));
    expect(await scannerAdapter.pickCode()).toEqual(payloads);
    expect(scanFromURLAsync).toHaveBeenLastCalledWith('file:///bill.jpg', ['qr']);
  },
);

test('a photo gives the whole text of a code whose display value Android has shortened', async () => {
  mockPickedPhoto();
  scanFromURLAsync.mockResolvedValue([{ data: 'BCD', raw: 'BCD\n002\n1\nSCT' }]);
  expect(await scannerAdapter.pickCode()).toEqual(['BCD\n002\n1\nSCT']);
});

test("the picker's copy of the photo is deleted, also if it is unreadable", async () => {
  const { deletedUris } = mockPickedPhoto();
  scanFromURLAsync.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('failed to load'));
  await scannerAdapter.pickCode();
  await expect(scannerAdapter.pickCode()).rejects.toThrow('failed to load');
  expect(deletedUris).toEqual(['file:///bill.jpg', 'file:///bill.jpg']);
});
