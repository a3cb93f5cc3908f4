import { browserLocalPersistence, onAuthStateChanged } from 'firebase/auth';
import { App } from '../../App.js';
import { initializeFirebase } from '../../src/services/firebase.js';
import { installDevDriver } from './browser/devDriver.js';
import { installVirtualCamera } from './browser/virtualCamera.js';
import { installVirtualClock } from './browser/virtualClock.js';
import { installVirtualNetwork } from './browser/virtualNetwork.js';
import { connectToEmulators } from './connectToEmulators.js';
import { createDevAdapters } from './createDevAdapters.js';
import { signInAs } from './signInAs.js';
import { getStandIn, setStandIn } from './standIns/standInState.js';

/** Returns the production App on the emulators, signed in as the stand-in `pendingLogin` if set. */
export async function createDevApp(settings) {
  installDevDriver();
  installVirtualClock();
  installVirtualCamera();
  const clients = initializeFirebase(settings.config, browserLocalPersistence);
  connectToEmulators(clients, settings);
  installVirtualNetwork(clients.firestore);
  onAuthStateChanged(clients.auth, (user) => setStandIn('signedInUid', user?.uid));
  const adapters = createDevAdapters(settings.config);

  const login = getStandIn('pendingLogin');
  if (login) {
    setStandIn('pendingLogin', null);
    await signInAs(login, adapters);
  }
  return function DevApp() {
    return <App adapters={adapters} />;
  };
}
