export const cardErrorCodes = {};
