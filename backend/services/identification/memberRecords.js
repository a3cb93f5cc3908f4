import { AppError } from '@tich/domain/errors';
import { createMemberIndexFields } from '@tich/domain/memberSearch';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import { getOrAssignUserId } from '../userDirectory.js';
import { getPointPath } from './pointAccess.js';

// `memberKeys/{key}` maps an account or a member code to `{ memberId }`. It keeps both unique at a
// point, and finds a member without a query. A key is a keyed hash, so the `accountKey` that an
// administrator reads says nothing about the account, nor whether there is one.

// Firestore's range filters skip null, so "no end" and "never" are stored as extreme day keys.
const LAST_DAY = '9999-12-31';
export const NO_ATTENDANCE_DAY = '';

export function getMemberPath(pointId, memberId) {
  return `${getPointPath(pointId)}/members/${memberId}`;
}

export function getMemberKeyPath(pointId, key) {
  return `${getPointPath(pointId)}/memberKeys/${key}`;
}

function createMemberKey(context, ...parts) {
  return computeKeyedHash(context, 'memberKey', ...parts).toString('hex', 0, 16);
}

export function createAccountKey(context, pointId, userId) {
  return createMemberKey(context, pointId, 'account', userId);
}

function createCodeKey(context, pointId, memberCode) {
  return memberCode ? createMemberKey(context, pointId, 'code', memberCode.toUpperCase()) : null;
}

export async function getMember(reader, pointId, memberId) {
  const member = await reader.get(getMemberPath(pointId, memberId));
  if (!member) throw new AppError('memberNotFound', `memberId ${memberId} is not at the point`);
  return member;
}

/** A number binds to a uid when it is entered. While it stays, a later holder inherits nothing. */
async function resolveAccountKey(context, transaction, { pointId, existingMember, fields }) {
  if (!fields.phone) return null;
  if (fields.phone === existingMember?.phone) return existingMember.accountKey;
  const userId = await getOrAssignUserId(context, transaction, fields.phone);
  return createAccountKey(context, pointId, userId);
}

async function replaceKey(transaction, { pointId, memberId }, { oldKey, newKey, errorCode }) {
  if (newKey === oldKey) return;
  if (oldKey) transaction.delete(getMemberKeyPath(pointId, oldKey));
  if (!newKey) return;
  const holder = await transaction.get(getMemberKeyPath(pointId, newKey));
  if (holder) throw new AppError(errorCode, `the value belongs to memberId ${holder.memberId}`);
  transaction.create(getMemberKeyPath(pointId, newKey), { memberId });
}

/**
 * Writes a member with its keys, and returns it. `change` is `{ pointId, memberId, existingMember,
 * fields }`. `serviceLevels` and `endDay` keep their values when `fields` lacks them.
 */
export async function writeMember(context, transaction, change) {
  const { pointId, memberId, existingMember, fields } = change;
  const accountKey = await resolveAccountKey(context, transaction, change);
  await replaceKey(transaction, change, {
    oldKey: createCodeKey(context, pointId, existingMember?.memberCode),
    newKey: createCodeKey(context, pointId, fields.memberCode),
    errorCode: 'memberCodeTaken',
  });
  await replaceKey(transaction, change, {
    oldKey: existingMember?.accountKey ?? null,
    newKey: accountKey,
    errorCode: 'memberPhoneTaken',
  });

  const { id = memberId, ...member } = {
    serviceLevels: [],
    endDay: null,
    card: null,
    attendanceDay: NO_ATTENDANCE_DAY,
    createdAt: context.clock.now(),
    ...existingMember,
    ...fields,
    ...createMemberIndexFields(fields),
    accountKey,
  };
  const validThroughDay = member.endDay ?? LAST_DAY;
  transaction.set(getMemberPath(pointId, id), { ...member, validThroughDay });
  return { ...member, validThroughDay, id };
}

export function deleteMember(context, transaction, pointId, member) {
  const keys = [member.accountKey, createCodeKey(context, pointId, member.memberCode)];
  for (const key of keys.filter(Boolean)) transaction.delete(getMemberKeyPath(pointId, key));
  transaction.delete(member.path);
}
