import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

let clients;

/** Creates and returns the SDK clients. An entry point calls it once, before it renders App. */
export function initializeFirebase({ firebaseOptions, functionsUrl }, authPersistence) {
  const app = initializeApp(firebaseOptions);
  clients = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
    functionsUrl,
  };
  return clients;
}

export function getFirebase() {
  return clients;
}
