import { NearbyPointScreen } from './NearbyPointScreen.js';
import { NearbyScreen } from './NearbyScreen.js';

export const nearbyRoutes = [
  { name: 'Nearby', component: NearbyScreen },
  { name: 'NearbyPoint', component: NearbyPointScreen },
];
