export const profileErrorCodes = {};
