export const cardController = {};
