export const merchantController = {};
