import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

export const scannerAdapter = {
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
    return (await scanFromURLAsync(assets[0].uri, ['qr'])).map(({ data }) => data);
  },
};
