export const identificationErrorCodes = {};
