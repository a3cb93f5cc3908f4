import { deleteField } from '../../store/documents.js';
import { importDeviceKey } from '../deviceService.js';
import { hashPin, writePinHash } from '../pinService.js';
import { acceptRequest } from '../requestService.js';

/** The steps of the `changePin` request. A user who can authenticate has no use for a reset. */
export const pinChangeSteps = {
  prepare: (context, { params }) => hashPin(context, context.user.id, params.newPin),

  execute({ user }, transaction, { prepared: pinHash }) {
    writePinHash(transaction, user.id, pinHash);
    transaction.update(user.path, { pinReset: null });
    return acceptRequest();
  },
};

export function setDeviceKey({ user, caller }, transaction, { params: { publicKey } }) {
  importDeviceKey(publicKey);
  transaction.update(user.path, { [`devices.${caller.deviceId}.publicKey`]: publicKey });
  return acceptRequest();
}

export function removeDeviceKey({ store, user, caller }) {
  return store.runTransaction(async (transaction) => {
    // An unconditional write would recreate the entry of a device that has just been revoked.
    const { devices } = await transaction.get(user.path);
    if (!Object.hasOwn(devices, caller.deviceId)) return;
    transaction.update(user.path, { [`devices.${caller.deviceId}.publicKey`]: null });
  });
}

function removeDevice(writer, user, deviceId) {
  return writer.update(user.path, { [`devices.${deviceId}`]: deleteField() });
}

export function revokeDevice({ user }, transaction, { params }) {
  removeDevice(transaction, user, params.deviceId);
  return acceptRequest();
}

export function signOutDevice({ store, user, caller }) {
  return removeDevice(store, user, caller.deviceId);
}
