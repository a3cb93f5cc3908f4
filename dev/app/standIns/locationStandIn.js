import { USER_LOCATION } from '../../seed/neighbourhood.js';
import { getStandIn, setStandIn } from './standInState.js';

/**
 * Puts the phone in the seeded neighbourhood, or at the stand-in `position`. The stand-in
 * `location` is `granted`, `undetermined`, `denied`, or `unavailable` for no signal.
 */
export function createLocationStandIn() {
  const getMode = () => getStandIn('location', 'granted');
  const getPermission = async () => (getMode() === 'unavailable' ? 'granted' : getMode());
  return {
    getPermission,
    requestPermission() {
      if (getMode() === 'undetermined') setStandIn('location', 'granted');
      return getPermission();
    },
    openSettings: async () => setStandIn('location', 'granted'),
    getPosition: async () =>
      getMode() === 'granted' ? getStandIn('position', USER_LOCATION) : null,
  };
}
