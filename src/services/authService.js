import AsyncStorage from '@react-native-async-storage/async-storage';
import { onIdTokenChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getFirebase } from './firebase.js';
import { callFunction } from './functionsService.js';
import { runRemoteCall } from './serviceError.js';

const CLAIMS_STORAGE_KEY = 'sessionClaims';

async function readClaims(firebaseUser) {
  const { uid } = firebaseUser;
  try {
    const { deviceId, roles } = (await firebaseUser.getIdTokenResult()).claims;
    return deviceId ? { uid, deviceId, roles } : null;
  } catch {
    // An expired token cannot be refreshed offline, and the SDK then withholds its claims.
    const storedClaims = JSON.parse(await AsyncStorage.getItem(CLAIMS_STORAGE_KEY));
    return storedClaims?.uid === uid ? storedClaims : null;
  }
}

/** Reports `{ uid, deviceId, roles }`, or null while no token names a registered device. */
export function watchClaims(onClaims) {
  const { auth } = getFirebase();
  return onIdTokenChanged(auth, async (firebaseUser) => {
    const claims = firebaseUser && (await readClaims(firebaseUser));
    if (auth.currentUser !== firebaseUser) return;
    onClaims(claims);
    await AsyncStorage.setItem(CLAIMS_STORAGE_KEY, JSON.stringify(claims));
  });
}

export async function signInWithToken(token) {
  await runRemoteCall(() => signInWithCustomToken(getFirebase().auth, token));
}

/** Calls a function that answers with a `token`, signs in with it, and returns the other fields. */
export async function signInThroughFunction(name, data) {
  const { token, ...fields } = await callFunction(name, data);
  await signInWithToken(token);
  return fields;
}

export function discardToken() {
  return signOut(getFirebase().auth);
}
