import { createDeviceKey } from './createAccountClient.js';

const DEVICE_ID = 'devBrowser';

/**
 * Registers the browser as a second phone of user `uid`, and returns its login. Signing out there
 * leaves the seed's own phone registered.
 */
export async function createBrowserLogin({ store, clock, call }, uid) {
  const user = await store.get(`users/${uid}`);
  if (user?.status !== 'active') {
    throw new Error('This account has been deleted. Restart npm run dev to get it back.');
  }
  const { privateKey, publicKey } = createDeviceKey();
  await store.update(user.path, {
    [`devices.${DEVICE_ID}`]: { name: 'Browser', publicKey, createdAt: clock.now() },
  });
  const session = await call('renewSession', {}, { uid, token: { deviceId: DEVICE_ID } });
  return { ...session, privateKey };
}
