import { scannerAdapter } from '../../../src/adapters/scannerAdapter.js';
import { setStandIn } from './standInState.js';

/** The production scanner. A browser has no system settings, so a visit to them grants the camera. */
export function createScannerStandIn() {
  return { ...scannerAdapter, openSettings: async () => setStandIn('camera', 'granted') };
}
