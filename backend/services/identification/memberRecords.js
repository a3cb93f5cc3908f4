import { AppError } from '@tich/domain/errors';
import { createMemberIndexFields } from '@tich/domain/memberSearch';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import { getOrAssignUserId } from '../userDirectory.js';
import { getAdministeredPoint, getPointPath } from './pointAccess.js';
import { NO_ATTENDANCE_DAY, transferVisitorVisit } from './visitRecords.js';

// `memberKeys/{key}` maps an account or a member code to `{ memberId }`. It keeps both unique at a
// point, and finds a member without a query. A key is a keyed hash, so the `accountKey` that an
// administrator reads says nothing about the account, nor whether there is one.

// Firestore's range filters skip null, so "no end" is stored as the highest day key.
const LAST_DAY = '9999-12-31';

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

/** Returns the member if the caller administers the point. */
export async function getAdministeredMember(context, reader, { pointId, memberId }) {
  await getAdministeredPoint(context, reader, pointId);
  return getMember(reader, pointId, memberId);
}

/** A number binds to a uid when it is entered. While it stays, a later holder inherits nothing. */
async function bindAccount(context, transaction, { pointId, memberId, existingMember, fields }) {
  if (!fields.phone) return { accountKey: null };
  if (fields.phone === existingMember?.phone) return { accountKey: existingMember.accountKey };
  const userId = await getOrAssignUserId(context, transaction, fields.phone);
  const member = { ...fields, id: memberId };
  return {
    accountKey: createAccountKey(context, pointId, userId),
    ...(await transferVisitorVisit(context, transaction, { pointId, userId, member })),
  };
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
  const accountFields = await bindAccount(context, transaction, change);
  await replaceKey(transaction, change, {
    oldKey: createCodeKey(context, pointId, existingMember?.memberCode),
    newKey: createCodeKey(context, pointId, fields.memberCode),
    errorCode: 'memberCodeTaken',
  });
  await replaceKey(transaction, change, {
    oldKey: existingMember?.accountKey ?? null,
    newKey: accountFields.accountKey,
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
    ...accountFields,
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
