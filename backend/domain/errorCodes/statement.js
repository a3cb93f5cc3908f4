export const statementErrorCodes = {};
