import { EnrollBiometricScreen } from './EnrollBiometricScreen.js';

export const biometricRoutes = [{ name: 'EnrollBiometric', component: EnrollBiometricScreen }];
