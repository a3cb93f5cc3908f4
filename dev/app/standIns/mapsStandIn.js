import { setStandIn } from './standInState.js';

/** A browser has no maps app, so the workbench shows the stand-in `directions` over the phone. */
export function createMapsStandIn() {
  return {
    openDirections: async ({ name, lat, lng }) => setStandIn('directions', { name, lat, lng }),
  };
}
