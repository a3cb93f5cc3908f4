import { browserLocalPersistence, connectAuthEmulator, onAuthStateChanged } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { App } from '../../App.js';
import { initializeFirebase } from '../../src/services/firebase.js';
import { installDevDriver } from './browser/devDriver.js';
import { installVirtualCamera } from './browser/virtualCamera.js';
import { installVirtualClock } from './browser/virtualClock.js';
import { installVirtualNetwork } from './browser/virtualNetwork.js';
import { createDevAdapters } from './createDevAdapters.js';
import { signInAs } from './signInAs.js';
import { getStandIn, setStandIn } from './standIns/standInState.js';

function connectToEmulators({ config, authUrl, firestore: { host, port } }) {
  const clients = initializeFirebase(config, browserLocalPersistence);
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, port);
  connectFirestoreLiteEmulator(clients.firestoreLite, host, port);
  return clients;
}

/** Returns the production App on the emulators, signed in as the stand-in `pendingLogin` if set. */
export async function createDevApp(settings) {
  installDevDriver();
  installVirtualClock();
  installVirtualCamera();
  const { auth, firestore } = connectToEmulators(settings);
  installVirtualNetwork(firestore);
  onAuthStateChanged(auth, (user) => setStandIn('signedInUid', user?.uid));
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
