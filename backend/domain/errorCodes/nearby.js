export const nearbyErrorCodes = {};
