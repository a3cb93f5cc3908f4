import { createConnectivityAdapter } from '../../src/adapters/connectivityAdapter.js';

const standInModules = require.context('./standIns', false, /StandIn\.js$/);

export function createDevAdapters(config) {
  const adapters = { connectivity: createConnectivityAdapter(config), deviceName: 'Browser' };
  for (const fileName of standInModules.keys()) {
    const [, initial, rest] = fileName.match(/(\w)(\w+)StandIn/);
    const createStandIn = standInModules(fileName)[`create${initial.toUpperCase()}${rest}StandIn`];
    adapters[initial + rest] = createStandIn();
  }
  return adapters;
}
