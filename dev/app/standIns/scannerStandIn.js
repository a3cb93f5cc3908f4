import { createScannerAdapter } from '../../../src/adapters/scannerAdapter.js';
import { setStandIn } from './standInState.js';

/** The production scanner. A browser has no system settings, so a visit to them grants the camera. */
export function createScannerStandIn() {
  return {
    ...createScannerAdapter({ deleteFile: (uri) => URL.revokeObjectURL(uri) }),
    openSettings: async () => setStandIn('camera', 'granted'),
  };
}
