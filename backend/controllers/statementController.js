export const statementController = {};
