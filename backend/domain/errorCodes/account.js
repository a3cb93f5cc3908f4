export const accountErrorCodes = {
  smsUnavailable: 'unavailable',
  resendTooSoon: 'resource-exhausted',
  wrongCode: 'permission-denied',
  codeExpired: 'failed-precondition',
  alreadyRegistered: 'already-exists',
  signInExpired: 'unauthenticated',
};
