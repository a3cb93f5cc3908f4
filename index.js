import { registerRootComponent } from 'expo';
import { modelName, osName } from 'expo-device';
import * as localAuthentication from 'expo-local-authentication';
import * as secureStore from 'expo-secure-store';
import { App } from './App.js';
import { captureAdapter } from './src/adapters/captureAdapter.js';
import { createConnectivityAdapter } from './src/adapters/connectivityAdapter.js';
import { createDeviceKeyAdapter } from './src/adapters/deviceKeyAdapter.js';
import { documentsAdapter } from './src/adapters/documentsAdapter.js';
import { feedbackAdapter } from './src/adapters/feedbackAdapter.js';
import { locationAdapter } from './src/adapters/locationAdapter.js';
import { createNfcAdapter } from './src/adapters/nfcAdapter.js';
import { mapsAdapter } from './src/adapters/mapsAdapter.js';
import { scannerAdapter } from './src/adapters/scannerAdapter.js';
import { screenCaptureAdapter } from './src/adapters/screenCaptureAdapter.js';
import { sharingAdapter } from './src/adapters/sharingAdapter.js';
import { loadConfig } from './src/config/loadConfig.js';
import { nativeAuthPersistence } from './src/services/authPersistence.js';
import { initializeFirebase } from './src/services/firebase.js';

const config = loadConfig();
initializeFirebase(config, nativeAuthPersistence);

const adapters = {
  capture: captureAdapter,
  connectivity: createConnectivityAdapter(config),
  deviceKey: createDeviceKeyAdapter({ secureStore, localAuthentication }),
  deviceName: modelName ?? osName,
  documents: documentsAdapter,
  feedback: feedbackAdapter,
  location: locationAdapter,
  maps: mapsAdapter,
  nfc: createNfcAdapter(),
  scanner: scannerAdapter,
  screenCapture: screenCaptureAdapter,
  sharing: sharingAdapter,
};

registerRootComponent(() => <App adapters={adapters} />);
