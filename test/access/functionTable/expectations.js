// An expectation is ALLOWED, OWN_DATA or the code of a refusal. `callers.js` defines the callers.

export const ALLOWED = 'allowed';
/** The call succeeds, and neither changes nor reveals anything of the owner's. */
export const OWN_DATA = 'ownData';

export const PHONE_PROOFS = ['phoneBiometric', 'pin'];

const INACTIVE_CALLERS = {
  signedOut: 'unauthenticated',
  newPhone: 'deviceNotRegistered',
  verifiedPhone: 'deviceNotRegistered',
  revokedDevice: 'deviceNotRegistered',
  closedAccount: 'accountClosed',
  deletedUser: 'accountClosed',
};

/** The owner needs no role, and every other user gets `expectation`. */
export function allowOwner(expectation, exceptions) {
  return {
    ...INACTIVE_CALLERS,
    owner: ALLOWED,
    revokedRole: ALLOWED,
    stranger: expectation,
    merchant: expectation,
    pointAdmin: expectation,
    cardIssuer: expectation,
    ...exceptions,
  };
}

export function allowOwnerWithRole(exceptions) {
  return allowOwner('permissionDenied', { revokedRole: 'permissionDenied', ...exceptions });
}

export function expectOfEveryone(expectation, exceptions) {
  const entries = Object.keys(allowOwner()).map((callerName) => [callerName, expectation]);
  return { ...Object.fromEntries(entries), ...exceptions };
}

/** A device's token proves no phone number. */
export function requireVerifiedPhone(exceptions) {
  return expectOfEveryone('signInExpired', {
    signedOut: 'unauthenticated',
    newPhone: 'accountClosed',
    verifiedPhone: ALLOWED,
    ...exceptions,
  });
}
