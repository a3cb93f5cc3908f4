import { AppError } from '@tich/domain/errors';
import { addDevice } from './deviceService.js';
import { consumeOneTimeCode } from './oneTimeCodeService.js';
import { hashPin, verifyPin, writePinHash } from './pinService.js';
import { getOpenAccount, getOrAssignUserId } from './userDirectory.js';

async function createSession({ auth }, { id, roles }, deviceId) {
  return { deviceId, token: await auth.createCustomToken(id, { deviceId, roles }) };
}

/** Returns a token that proves the phone number. It names no device, so it reads nothing. */
export async function verifyCode(context, { phone, code }) {
  await consumeOneTimeCode(context, { phone, code });
  const userId = await context.store.runTransaction((transaction) =>
    getOrAssignUserId(context, transaction, phone),
  );
  const claims = { verifiedPhone: phone, verifiedAtMs: context.clock.now().getTime() };
  const [token, user] = await Promise.all([
    context.auth.createCustomToken(userId, claims),
    context.store.get(`users/${userId}`),
  ]);
  return { token, isRegistered: user !== null };
}

export async function registerAccount(context, { fullName, pin, language, device }) {
  const { uid, verifiedPhone } = context.caller;
  const { deviceId, devices } = addDevice(context, {}, device);
  const pinHash = await hashPin(context, uid, pin);
  const user = {
    phone: verifiedPhone,
    fullName,
    language,
    roles: ['payer'],
    status: 'active',
    devices,
    createdAt: context.clock.now(),
    deletionRequestedAt: null,
  };
  await context.store.runTransaction(async (transaction) => {
    if (await transaction.get(`users/${uid}`)) {
      throw new AppError('alreadyRegistered', `users/${uid} exists`);
    }
    transaction.create(`users/${uid}`, user);
    writePinHash(transaction, uid, pinHash);
  });
  return createSession(context, { ...user, id: uid }, deviceId);
}

export async function registerDevice(context, { pin, device }) {
  const { store, caller } = context;
  await getOpenAccount(store, caller.uid);
  await verifyPin(context, caller.uid, pin);
  const { user, deviceId } = await store.runTransaction(async (transaction) => {
    const account = await getOpenAccount(transaction, caller.uid);
    const registration = addDevice(context, account.devices, device);
    transaction.update(account.path, { devices: registration.devices });
    return { user: account, deviceId: registration.deviceId };
  });
  return createSession(context, user, deviceId);
}

/** Returns a token with the current roles. The app asks when its profile and its token differ. */
export function renewSession(context) {
  return createSession(context, context.user, context.caller.deviceId);
}
