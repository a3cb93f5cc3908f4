import { signOut } from 'firebase/auth';
import { httpsCallableFromURL } from 'firebase/functions';
import { getFirebase } from './firebase.js';
import { isSessionEndingError, runRemoteCall } from './serviceError.js';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Calls a Cloud Function. An answer that the device or the account is gone also signs out. */
export async function callFunction(name, data = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const { auth, functions, functionsUrl } = getFirebase();
  const caller = auth.currentUser;
  const call = httpsCallableFromURL(functions, `${functionsUrl}/${name}`, { timeout: timeoutMs });
  try {
    return await runRemoteCall(async () => {
      // The SDK would ignore a failed token refresh and send the call as signed out.
      await caller?.getIdToken();
      return (await call(data)).data;
    });
  } catch (error) {
    if (isSessionEndingError(error) && auth.currentUser === caller) await signOut(auth);
    throw error;
  }
}
