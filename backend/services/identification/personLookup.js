import { createAccountKey, getMemberKeyPath, getMemberPath } from './memberRecords.js';
import { getVisitPath } from './visitRecords.js';

function listUserPaths(context, pointId, userId) {
  if (!userId) return [];
  const keyPath = getMemberKeyPath(pointId, createAccountKey(context, pointId, userId));
  return [`users/${userId}`, keyPath, getVisitPath(pointId, userId)];
}

function listMemberPaths(pointId, memberId) {
  return memberId ? [getMemberPath(pointId, memberId), getVisitPath(pointId, memberId)] : [];
}

/** Lists the documents that `identifyPerson` reads for a user who is expected to be `memberId`. */
export function listPersonPaths(context, pointId, { userId, memberId }) {
  return [...listUserPaths(context, pointId, userId), ...listMemberPaths(pointId, memberId)];
}

/**
 * Returns who a proof's identity is at a point: the `member` and `visit` documents, each or null,
 * and the `identityFields` that a check-in records. An identity-only card has no `userId`.
 */
export async function identifyPerson(context, reader, pointId, { userId, card }) {
  const [user, accountKey, userVisit] = await reader.getAll(
    listUserPaths(context, pointId, userId),
  );
  const memberId = userId ? accountKey?.memberId : card.memberIdByPointId?.[pointId];
  const [member, memberVisit] = await reader.getAll(listMemberPaths(pointId, memberId));
  return {
    member: member ?? null,
    visit: memberVisit ?? userVisit ?? null,
    identityFields: {
      userId,
      memberId: member?.id,
      memberCode: member?.memberCode,
      fullName: member?.fullName ?? user?.fullName ?? card.holderName,
      cardLast4: card?.last4,
    },
  };
}
