import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createImagePage } from '../utils/printPage.js';

// iOS rejects with this code when the user closes the print window.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

const getOutputDirectory = () => new Directory(Paths.cache, 'shared');

async function removeSharedFiles() {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) outputDirectory.delete();
}

/**
 * The receiving app may read the file after the share sheet closes, so each share removes the
 * previous file and keeps its own.
 */
async function shareContent({ fileName, mimeType, content, encoding }) {
  await removeSharedFiles();
  const outputDirectory = getOutputDirectory();
  outputDirectory.create();
  const file = new File(outputDirectory, fileName);
  file.write(content, { encoding });
  await Sharing.shareAsync(file.uri, { mimeType });
}

/** The system's share sheet and print window. Images are base64-encoded PNG. */
export const sharingAdapter = {
  shareFile: ({ fileName, mimeType, text }) =>
    shareContent({ fileName, mimeType, content: text, encoding: 'utf8' }),

  shareImage: ({ fileName, base64 }) =>
    shareContent({ fileName, mimeType: 'image/png', content: base64, encoding: 'base64' }),

  removeSharedFiles,

  async printImage({ base64 }) {
    try {
      await Print.printAsync({ html: createImagePage(base64) });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
