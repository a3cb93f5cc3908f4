import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { DEV_SERVER_URL } from '../devServer.js';
import { getStandIn, subscribeToStandIn } from '../standIns/standInState.js';

const isOnline = () => getStandIn('network', 'online') === 'online';

// The bundle, its assets and the stand-ins' data are on the phone, so they need no connection.
function isOnDevice(resource) {
  const { protocol, origin } = new URL(resource.url ?? resource, window.location.href);
  return protocol !== 'http:' || [window.location.origin, DEV_SERVER_URL].includes(origin);
}

/** Disconnects the page from the backend while the stand-in `network` is `offline`. */
export function installVirtualNetwork(firestore) {
  Object.defineProperty(navigator, 'onLine', { get: isOnline });

  const fetchOnline = window.fetch.bind(window);
  window.fetch = (resource, options) =>
    isOnline() || isOnDevice(resource)
      ? fetchOnline(resource, options)
      : Promise.reject(new TypeError('Failed to fetch'));

  if (!isOnline()) disableNetwork(firestore);
  subscribeToStandIn('network', () => {
    (isOnline() ? enableNetwork : disableNetwork)(firestore);
    window.dispatchEvent(new Event(isOnline() ? 'online' : 'offline'));
    navigator.connection?.dispatchEvent(new Event('change'));
  });
}
