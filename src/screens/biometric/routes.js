export const biometricRoutes = [];
