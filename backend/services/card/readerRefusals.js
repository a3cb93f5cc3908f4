import { CARD_REFUSAL_CODES } from '@tich/domain/card/refusals';
import { captureRefusal } from '../../utils/captureRefusal.js';
import { recordRefusedCheckIn } from '../identification/checkInLog.js';
import { identifyPerson } from '../identification/personLookup.js';
import { getAdministeredPoint } from '../identification/pointAccess.js';

async function recordRefusal(context, access, { pointId, card, reason, authMethod }) {
  const point = await getAdministeredPoint(context, access, pointId);
  // The UID is unproven, so it reveals no name beyond the point's own members.
  const { member } = card
    ? await identifyPerson(context, access, pointId, { userId: card.ownerId, card })
    : {};
  const fullName = member?.fullName;
  await recordRefusedCheckIn(context, access, {
    point,
    reason,
    authMethod,
    fullName,
    memberId: member?.id,
    memberCode: member?.memberCode,
    cardLast4: card?.last4,
  });
  return { fullName };
}

/** A failed match refuses the person only when it is their last attempt. */
function isFinalRefusal({ code, details }) {
  if (code === 'biometricMismatch') return details.remainingAttemptCount === 0;
  return code === 'methodLocked' || CARD_REFUSAL_CODES.includes(code);
}

/**
 * Returns the value of `checkCard()`. If that refuses the card or its bearer at a point's reader,
 * the refusal goes in the point's statement first. `access` is the store or a transaction.
 */
export async function runWithRefusalLog(context, access, attempt, checkCard) {
  const { scope, card, authMethod = 'cardTap' } = attempt;
  const { value, error } = await captureRefusal(checkCard);
  if (!error) return value;
  if (scope.purpose === 'reader' && isFinalRefusal(error)) {
    const refusal = { pointId: scope.targetId, card, authMethod, reason: error.code };
    Object.assign(error.details, await recordRefusal(context, access, refusal));
  }
  throw error;
}
