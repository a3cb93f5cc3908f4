import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { documentsAdapter } from '../../../src/adapters/documentsAdapter.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const CACHED_URI = 'file:///cache/DocumentPicker/1f0c.xlsx';

function mockPickedFile({ size, base64 = jest.fn().mockResolvedValue('UEsDBA==') }) {
  const file = { size, base64, delete: jest.fn() };
  const assets = [{ name: 'Lớp 10A1.xlsx', uri: CACHED_URI }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  File.mockImplementation(() => file);
  return file;
}

const pickDocument = () => documentsAdapter.pickDocument({ maxByteCount: 100 });

test('reads the picked file and deletes its cached copy', async () => {
  const file = mockPickedFile({ size: 100 });
  expect(await pickDocument()).toEqual({ fileName: 'Lớp 10A1.xlsx', base64: 'UEsDBA==' });
  expect(File).toHaveBeenCalledWith(CACHED_URI);
  expect(file.delete).toHaveBeenCalled();
});

test('does not read a file past maxByteCount', async () => {
  const file = mockPickedFile({ size: 101 });
  expect((await pickDocument()).base64).toBeNull();
  expect(file.base64).not.toHaveBeenCalled();
});

test('deletes the cached copy when reading fails', async () => {
  const file = mockPickedFile({ size: 1, base64: () => Promise.reject(new Error('EACCES')) });
  await expect(pickDocument()).rejects.toThrow('EACCES');
  expect(file.delete).toHaveBeenCalled();
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});
