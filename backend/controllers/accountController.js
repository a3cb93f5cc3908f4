export const accountController = {};
