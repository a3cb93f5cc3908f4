import { MAX_POINTS_PER_CARD } from '@tich/domain/card/limits';
import { createAssignScope } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { getAdministeredMember, getMemberPath } from '../identification/memberRecords.js';
import { getNameKey } from '../identification/nameKey.js';
import { acceptRequest } from '../requestService.js';
import { getCardPath, isCardAdministrator } from './cardDirectory.js';
import { releaseCard } from './cardRelease.js';
import { verifyTap } from './tapService.js';

// An identity-only card names one member at each of its points, and each of those members holds
// a summary of the card for the administrators' lists.

function summarizeCard({ id, last4 }, status) {
  return { id, last4, status };
}

function listMemberPaths(memberIdByPointId) {
  return Object.entries(memberIdByPointId).map((entry) => getMemberPath(...entry));
}

function writeSummaries(transaction, memberIdByPointId, card) {
  for (const path of listMemberPaths(memberIdByPointId)) transaction.update(path, { card });
}

/** Namesakes are common, so a member code or a phone number that differs tells them apart. */
function isSamePerson(member, other) {
  const isCompatible = (field) =>
    !member[field] || !other[field] || member[field].toLowerCase() === other[field].toLowerCase();
  return getNameKey(member) === getNameKey(other) && ['memberCode', 'phone'].every(isCompatible);
}

/** Returns whether the active `card` already serves this person at the caller's points. */
async function isCardOfMember(context, transaction, { card, pointId, member }) {
  const memberIdAtPoint = card.memberIdByPointId[pointId];
  if (memberIdAtPoint) return memberIdAtPoint === member.id;
  if (!(await isCardAdministrator(context, transaction, card))) return false;
  const holders = await transaction.getAll(listMemberPaths(card.memberIdByPointId));
  return holders.every((holder) => isSamePerson(holder, member));
}

/** Blocks the member's earlier card for good. Returns the members that the new one takes over. */
async function retireEarlierCard(context, transaction, member, newCard) {
  if (!member.card || member.card.id === newCard.id) return {};
  const earlierCard = await transaction.get(getCardPath(member.card.id));
  await releaseCard(transaction, earlierCard, { isLost: true });
  writeSummaries(transaction, earlierCard.memberIdByPointId, null);
  const takesOverAllPoints = await isCardAdministrator(context, transaction, earlierCard);
  return takesOverAllPoints ? earlierCard.memberIdByPointId : {};
}

/** Gives the tapped card to a member. It replaces their earlier card. */
export function assignCard(context, { pointId, memberId, tap }) {
  return context.store.runTransaction(async (transaction) => {
    const member = await getAdministeredMember(context, transaction, { pointId, memberId });
    const { card } = await verifyTap(context, transaction, tap, createAssignScope(pointId));
    if (
      card.status === 'active' &&
      !(await isCardOfMember(context, transaction, { card, pointId, member }))
    ) {
      throw new AppError('cardInUse', 'the card must be unused, or assigned to the same person');
    }
    const memberIdByPointId = {
      ...(await retireEarlierCard(context, transaction, member, card)),
      ...card.memberIdByPointId,
      [pointId]: memberId,
    };
    if (Object.keys(memberIdByPointId).length > MAX_POINTS_PER_CARD) {
      throw new AppError(
        'tooManyCardPoints',
        `a card may serve at most ${MAX_POINTS_PER_CARD} points`,
        { maxCount: MAX_POINTS_PER_CARD },
      );
    }
    const summary = summarizeCard(card, 'active');
    transaction.update(card.path, {
      status: 'active',
      holderName: member.fullName,
      memberIdByPointId,
    });
    writeSummaries(transaction, memberIdByPointId, summary);
    return summary;
  });
}

async function setMemberCardStatus(context, transaction, memberReference, status) {
  const member = await getAdministeredMember(context, transaction, memberReference);
  if (!member.card) throw new AppError('notFound', 'memberId must name a member who has a card');
  const card = await transaction.get(getCardPath(member.card.id));
  if (status === 'active' && !(await isCardAdministrator(context, transaction, card))) {
    throw new AppError('cardShared', 'the caller must administer every point of the card');
  }
  transaction.update(card.path, { status });
  writeSummaries(transaction, card.memberIdByPointId, summarizeCard(card, status));
}

export function blockMemberCard(context, memberReference) {
  return context.store.runTransaction((transaction) =>
    setMemberCardStatus(context, transaction, memberReference, 'blocked'),
  );
}

export async function unblockMemberCard(context, transaction, { params }) {
  await setMemberCardStatus(context, transaction, params, 'active');
  return acceptRequest();
}

/** Takes this point off the card of `member`, if any. A card with no point left is released. */
export async function releaseMemberCard(transaction, pointId, member) {
  if (!member.card) return;
  const card = await transaction.get(getCardPath(member.card.id));
  const otherEntries = Object.entries(card.memberIdByPointId).filter(
    ([otherId]) => otherId !== pointId,
  );
  if (otherEntries.length === 0) await releaseCard(transaction, card);
  else transaction.update(card.path, { memberIdByPointId: Object.fromEntries(otherEntries) });
}

/** Undoes an assignment at one point, as when a card is handed back or went to the wrong person. */
export function unassignCard(context, memberReference) {
  return context.store.runTransaction(async (transaction) => {
    const member = await getAdministeredMember(context, transaction, memberReference);
    await releaseMemberCard(transaction, memberReference.pointId, member);
    transaction.update(member.path, { card: null });
  });
}
