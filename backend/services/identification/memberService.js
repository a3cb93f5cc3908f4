import { createId } from '../../utils/ids.js';
import { releaseMemberCard } from '../card/memberCardService.js';
import { deleteMember, getAdministeredMember, writeMember } from './memberRecords.js';
import { getAdministeredPoint } from './pointAccess.js';
import { detachMemberVisit } from './visitRecords.js';

export function addMember(context, { pointId, ...fields }) {
  const memberId = createId();
  return context.store.runTransaction(async (transaction) => {
    await getAdministeredPoint(context, transaction, pointId);
    return writeMember(context, transaction, { pointId, memberId, existingMember: null, fields });
  });
}

export function updateMember(context, { pointId, memberId, ...fields }) {
  return context.store.runTransaction(async (transaction) => {
    const existingMember = await getAdministeredMember(context, transaction, { pointId, memberId });
    return writeMember(context, transaction, { pointId, memberId, existingMember, fields });
  });
}

export function removeMember(context, { pointId, memberId }) {
  return context.store.runTransaction(async (transaction) => {
    const member = await getAdministeredMember(context, transaction, { pointId, memberId });
    await releaseMemberCard(transaction, pointId, member);
    await detachMemberVisit(transaction, pointId, memberId);
    deleteMember(context, transaction, pointId, member);
  });
}
