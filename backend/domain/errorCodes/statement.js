export const statementErrorCodes = { statementTooLarge: 'out-of-range' };
