export const merchantErrorCodes = {};
