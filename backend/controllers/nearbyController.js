export const nearbyController = {};
