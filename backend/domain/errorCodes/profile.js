export const profileErrorCodes = {
  pinResetNotReady: 'failed-precondition',
  freezeNotOwn: 'permission-denied',
};
