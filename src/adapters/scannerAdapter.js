import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { getBarcodePayload } from '../utils/barcodePayload.js';

export function createScannerAdapter({ deleteFile }) {
  return {
    CameraView,
    getPermission: () => Camera.getCameraPermissionsAsync(),
    requestPermission: () => Camera.requestCameraPermissionsAsync(),
    openSettings: () => Linking.openSettings(),

    /**
     * Opens the system's photo picker, which needs no permission. Resolves to the payloads of the QR
     * codes in the chosen picture, or to null if the user chose none.
     */
    async pickCode() {
      const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      if (canceled) return null;
      const [{ uri }] = assets;
      try {
        return (await scanFromURLAsync(uri, ['qr'])).map(getBarcodePayload);
      } finally {
        // The picker has copied the photo into the app's cache.
        deleteFile(uri);
      }
    },
  };
}

export const scannerAdapter = createScannerAdapter({ deleteFile: (uri) => new File(uri).delete() });
