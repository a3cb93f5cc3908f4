export const bankingController = {};
