import { Directory, File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { sharingAdapter } from '../../../src/adapters/sharingAdapter.js';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  Object.assign(Entry.prototype, {
    exists: true,
    create: jest.fn(),
    delete: jest.fn(),
    write: jest.fn(),
  });
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

test('shares text from a cache file that replaces the previous one', async () => {
  await sharingAdapter.shareFile({ fileName: 'sao-ke.csv', mimeType: 'text/csv', text: 'Tên' });
  expect(Directory.prototype.delete).toHaveBeenCalled();
  expect(File.prototype.write).toHaveBeenLastCalledWith('Tên', { encoding: 'utf8' });
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/sao-ke.csv', {
    mimeType: 'text/csv',
  });
});

test('shares an image as decoded bytes', async () => {
  await sharingAdapter.shareImage({ fileName: 'ma-qr.png', base64: 'AAEC' });
  expect(File.prototype.write).toHaveBeenLastCalledWith('AAEC', { encoding: 'base64' });
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/ma-qr.png', {
    mimeType: 'image/png',
  });
});

test('removes the directory of shared files', async () => {
  Directory.prototype.delete.mockClear();
  await sharingAdapter.removeSharedFiles();
  const deletedUris = Directory.prototype.delete.mock.contexts.map(({ uri }) => uri);
  expect(deletedUris).toEqual(['file:///cache/shared']);
});

test('treats a closed print window as no error, and reports a failed job', async () => {
  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await sharingAdapter.printImage({ base64: 'AAEC' });
  expect(Print.printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('data:image/png;base64,AAEC'),
  });

  const failure = { code: 'ERR_PRINTING_JOB_FAILED' };
  Print.printAsync.mockRejectedValueOnce(failure);
  await expect(sharingAdapter.printImage({ base64: 'AAEC' })).rejects.toBe(failure);
});
