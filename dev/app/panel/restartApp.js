import { getStandIn, setStandIn } from '../standIns/standInState.js';

/** Sets `standIns`, then reloads the app's frame. */
export function restartApp(standIns = {}) {
  for (const [key, value] of Object.entries(standIns)) setStandIn(key, value);
  setStandIn('launchCount', getStandIn('launchCount', 0) + 1);
}

export function restartAppAs(login, standIns) {
  restartApp({ pendingLogin: login, network: 'online', ...standIns });
}
