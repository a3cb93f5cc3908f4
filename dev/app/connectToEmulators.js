import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';

/** Points the app's Firebase `clients` at the emulators, before their first use. */
export function connectToEmulators(clients, { authUrl, firestore: { host, port } }) {
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, port);
  connectFirestoreLiteEmulator(clients.firestoreLite, host, port);
}
