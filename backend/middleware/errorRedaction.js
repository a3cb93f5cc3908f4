import { maskAccountNumber } from '@tich/domain/text';

// An amount has at most nine digits. An account number or a phone number has more.
const LONG_NUMBER_PATTERN = /\d{10,}/g;

function redactError(error) {
  if (!(error instanceof Error)) return;
  for (const name of Object.getOwnPropertyNames(error)) {
    const value = error[name];
    if (typeof value === 'string') {
      // Unlike an assignment, this does not throw on a read-only property.
      Reflect.set(error, name, value.replace(LONG_NUMBER_PATTERN, maskAccountNumber));
    } else {
      [value].flat().forEach(redactError);
    }
  }
}

/**
 * Masks the account numbers in the errors of `handle`, which Cloud Functions logs. Firestore's
 * errors name documents, and the id of a wallet, a point or an order is its account number.
 */
export function redactErrors(handle) {
  return async (...args) => {
    try {
      return await handle(...args);
    } catch (error) {
      redactError(error);
      throw error;
    }
  };
}
