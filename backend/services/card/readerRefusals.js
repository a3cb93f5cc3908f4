import { CARD_REFUSAL_CODES } from '@tich/domain/card/refusals';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { recordRefusedCheckIn } from '../identification/checkInLog.js';
import { identifyPerson } from '../identification/personLookup.js';
import { getAdministeredPoint } from '../identification/pointAccess.js';

async function recordRefusal(context, access, { pointId, card, reason }) {
  const point = await getAdministeredPoint(context, access, pointId);
  // The UID is unproven, so it reveals no name beyond the point's own members.
  const { member } = card
    ? await identifyPerson(context, access, pointId, { userId: card.ownerId, card })
    : {};
  const fullName = member?.fullName;
  await recordRefusedCheckIn(context, access, {
    point,
    reason,
    authMethod: 'cardTap',
    fullName,
    memberId: member?.id,
    memberCode: member?.memberCode,
    cardLast4: card?.last4,
  });
  return { fullName };
}

/**
 * Returns the value of `checkCard()`. If that refuses the card at a point's reader, the refusal
 * goes in the point's statement first. `access` is the store or a transaction.
 */
export async function runWithRefusalLog(context, access, { scope, card }, checkCard) {
  const { value, error } = await captureRefusal(checkCard);
  if (!error) return value;
  if (scope.purpose === 'reader' && CARD_REFUSAL_CODES.includes(error.code)) {
    const refusal = { pointId: scope.targetId, card, reason: error.code };
    Object.assign(error.details, await recordRefusal(context, access, refusal));
  }
  throw error;
}
