export const biometricController = {};
