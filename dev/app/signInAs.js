import { signInWithToken } from '../../src/services/authService.js';

/** Makes this browser the registered phone of `login`. The previous login's device stays valid. */
export async function signInAs(login, adapters) {
  await adapters.deviceKey.saveKey(login.privateKey);
  await signInWithToken(login.token);
}
