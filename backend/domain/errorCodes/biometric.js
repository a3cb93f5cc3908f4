export const biometricErrorCodes = {};
