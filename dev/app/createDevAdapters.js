import { createConnectivityAdapter } from '../../src/adapters/connectivityAdapter.js';
import { createCaptureStandIn } from './standIns/captureStandIn.js';
import { createDeviceKeyStandIn } from './standIns/deviceKeyStandIn.js';
import { createDocumentsStandIn } from './standIns/documentsStandIn.js';
import { createFeedbackStandIn } from './standIns/feedbackStandIn.js';
import { createLocationStandIn } from './standIns/locationStandIn.js';
import { createMapsStandIn } from './standIns/mapsStandIn.js';
import { createNfcStandIn } from './standIns/nfcStandIn.js';
import { createScannerStandIn } from './standIns/scannerStandIn.js';
import { createScreenCaptureStandIn } from './standIns/screenCaptureStandIn.js';
import { createSharingStandIn } from './standIns/sharingStandIn.js';

/** The counterpart of the `adapters` in the production entry. */
export function createDevAdapters(config) {
  return {
    capture: createCaptureStandIn(),
    connectivity: createConnectivityAdapter(config),
    deviceKey: createDeviceKeyStandIn(),
    deviceName: 'Browser',
    documents: createDocumentsStandIn(),
    feedback: createFeedbackStandIn(),
    location: createLocationStandIn(),
    maps: createMapsStandIn(),
    nfc: createNfcStandIn(),
    scanner: createScannerStandIn(),
    screenCapture: createScreenCaptureStandIn(),
    sharing: createSharingStandIn(),
  };
}
