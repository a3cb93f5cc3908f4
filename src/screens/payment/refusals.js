import { STATUS_BY_ERROR_CODE } from '@tich/domain/errors';

const TRANSIENT_STATUSES = [undefined, 'unavailable', 'resource-exhausted'];

/** Refusals that no second try with the same code can overcome. */
const UNPAYABLE_CODES = [
  'bankAccountClosed',
  'bankAccountNotFound',
  'orderExpired',
  'orderPaid',
  'orderCancelled',
  'orderReversed',
  'pointArchived',
  'payeeClosed',
  'payeeNotFound',
  'schemeNotPayable',
  'surchargeNotPayable',
  'unsupportedCode',
];

/** Whether the same call may succeed later. The app's own codes, such as `noConnection`, may. */
export function isTransient({ code }) {
  return TRANSIENT_STATUSES.includes(STATUS_BY_ERROR_CODE[code]);
}

export function isUnpayable({ code }) {
  return UNPAYABLE_CODES.includes(code);
}

/** Returns the translation keys of the next step after a refusal, the most specific first. */
export function getAdviceKeys({ code }, fallbackName) {
  return [`advice.${code}`, `advice.${fallbackName}`];
}
