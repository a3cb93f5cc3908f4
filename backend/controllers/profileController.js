export const profileController = {};
