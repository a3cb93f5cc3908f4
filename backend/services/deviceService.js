import { createPublicKey } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { createId } from '../utils/ids.js';

const MAX_DEVICE_COUNT = 10;

/** Imports an uncompressed P-256 point from hexadecimal. */
export function importDeviceKey(publicKey) {
  const point = Buffer.from(publicKey, 'hex');
  const x = point.toString('base64url', 1, 33);
  const y = point.toString('base64url', 33);
  try {
    return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  } catch {
    throw new AppError('invalidInput', 'publicKey must be a point on P-256', {
      field: 'publicKey',
    });
  }
}

/** Returns `devices` with one more. Past the limit, the oldest device is signed out. */
export function addDevice({ clock }, devices, { name, publicKey }) {
  if (publicKey) importDeviceKey(publicKey);
  const deviceId = createId();
  const keptEntries = Object.entries(devices)
    .sort(([, first], [, second]) => second.createdAt - first.createdAt)
    .slice(0, MAX_DEVICE_COUNT - 1);
  const device = { name, publicKey, createdAt: clock.now() };
  return { deviceId, devices: Object.fromEntries([...keptEntries, [deviceId, device]]) };
}
