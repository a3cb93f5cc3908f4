import { bankingRoutes } from '../screens/banking/routes.js';
import { biometricRoutes } from '../screens/biometric/routes.js';
import { cardRoutes } from '../screens/card/routes.js';
import { identificationRoutes } from '../screens/identification/routes.js';
import { merchantRoutes } from '../screens/merchant/routes.js';
import { nearbyRoutes } from '../screens/nearby/routes.js';
import { paymentRoutes } from '../screens/payment/routes.js';
import { profileRoutes } from '../screens/profile/routes.js';
import { statementRoutes } from '../screens/statement/routes.js';

const TAB_NAMES = ['Home', 'Statements', 'Scan', 'Nearby', 'Profile'];

const signedInRoutes = [
  ...bankingRoutes,
  ...biometricRoutes,
  ...cardRoutes,
  ...identificationRoutes,
  ...merchantRoutes,
  ...nearbyRoutes,
  ...paymentRoutes,
  ...profileRoutes,
  ...statementRoutes,
];

export const tabRoutes = TAB_NAMES.flatMap((tabName) =>
  signedInRoutes.filter(({ name }) => name === tabName),
);

export const stackRoutes = signedInRoutes.filter(({ name }) => !TAB_NAMES.includes(name));
