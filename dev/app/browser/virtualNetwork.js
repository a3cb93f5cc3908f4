import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { DEV_SERVER_URL } from '../devServer.js';
import { getStandIn, setStandIn, subscribeToStandIn } from '../standIns/standInState.js';

const getMode = () => getStandIn('network', 'online');
const isOnline = () => getMode() !== 'offline';

// The bundle, its assets and the stand-ins' data are on the phone, so they need no connection.
function isOnDevice(resource) {
  const { protocol, origin } = new URL(resource.url ?? resource, window.location.href);
  return protocol !== 'http:' || [window.location.origin, DEV_SERVER_URL].includes(origin);
}

function isAuthorizedRequest(options) {
  return typeof options?.body === 'string' && options.body.includes('"authProof"');
}

function wrapFetch(sendRequest) {
  return async (resource, options) => {
    if (!isOnline() && !isOnDevice(resource)) throw new TypeError('Failed to fetch');
    const response = await sendRequest(resource, options);
    if (!isAuthorizedRequest(options)) return response;
    if (getMode() === 'losingResponses') throw new TypeError('Failed to fetch');
    return getMode() === 'duplicating' ? sendRequest(resource, options) : response;
  };
}

/**
 * Applies the stand-in `network`: `online`, `offline`, `offlineAfterScan`, or, for requests that
 * carry a proof, `duplicating` or `losingResponses`.
 */
export function installVirtualNetwork(firestore) {
  Object.defineProperty(navigator, 'onLine', { get: isOnline });
  window.fetch = wrapFetch(window.fetch.bind(window));

  if (!isOnline()) disableNetwork(firestore);
  subscribeToStandIn('network', () => {
    (isOnline() ? enableNetwork : disableNetwork)(firestore);
    window.dispatchEvent(new Event(isOnline() ? 'online' : 'offline'));
    navigator.connection?.dispatchEvent(new Event('change'));
  });
  subscribeToStandIn('cameraCode', (payload) => {
    if (!payload && getMode() === 'offlineAfterScan') setStandIn('network', 'offline');
  });
}
