import { AppError } from '@tich/domain/errors';
import { createId } from '../utils/ids.js';
import { computeKeyedHash } from '../utils/keyedHash.js';

/** The document that maps an E.164 number to `{ userId }`. Deleting it frees the number. */
export function getPhoneNumberPath(context, phone) {
  return `phoneNumbers/${computeKeyedHash(context, 'phone', phone).toString('hex')}`;
}

/**
 * Returns the uid that the number's holder has, or will get on registering. A uid is random and
 * never derived from the number, so a recycled number inherits nothing.
 */
export async function getOrAssignUserId(context, transaction, phone) {
  const path = getPhoneNumberPath(context, phone);
  const entry = await transaction.get(path);
  if (entry) return entry.userId;
  const userId = createId();
  transaction.create(path, { userId });
  return userId;
}

/** Returns the registered user with this E.164 number, or null. */
export async function findUserByPhone(context, reader, phone) {
  const entry = await reader.get(getPhoneNumberPath(context, phone));
  return entry && reader.get(`users/${entry.userId}`);
}

export async function getUserByPhone(context, reader, phone) {
  const user = await findUserByPhone(context, reader, phone);
  if (!user) throw new AppError('notFound', 'phone must belong to a registered user');
  return user;
}

export async function getOpenAccount(reader, userId) {
  const user = await reader.get(`users/${userId}`);
  if (user?.status !== 'active') {
    throw new AppError('accountClosed', `user.status must be active, received ${user?.status}`);
  }
  return user;
}
