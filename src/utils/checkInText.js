import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tich/domain/time';

// `t` is the translation function of the identification namespace.

/** Returns the key of `outcomes` that names what a check-in did at its kind of point. */
export function getOutcome({ result, purpose, direction }) {
  if (result !== 'admitted') return result;
  return purpose === 'attendance' ? 'present' : (direction ?? 'admitted');
}

export function getPersonName({ fullName, cardLast4, reason }, t) {
  if (fullName) return fullName;
  if (cardLast4) return t('checkIn.cardName', { last4: cardLast4 });
  return t(reason?.startsWith('card') ? 'checkIn.unknownCard' : 'checkIn.formerUser');
}

export function getReasonText({ reason }, t) {
  return reason && t([`reasons.${reason}`, 'reasons.other']);
}

export function getMethodText({ authMethod, markedByName }, t) {
  if (authMethod) return t(`methods.${authMethod}`);
  return t('checkIn.markedBy', { name: markedByName ?? t('checkIn.formerUser') });
}

export function getStayText(durationMs, t) {
  const dayCount = Math.floor(durationMs / DAY_MS);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (durationMs < MINUTE_MS) return t('stay.underMinute');
  if (durationMs < HOUR_MS) return t('stay.minutes', { minuteCount });
  if (durationMs < DAY_MS) return t('stay.hours', { hourCount, minuteCount });
  return t('stay.days', { dayCount, hourCount });
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
