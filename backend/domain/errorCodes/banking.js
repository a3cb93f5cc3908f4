export const bankingErrorCodes = {};
