export const identificationController = {};
