import { accountController } from './accountController.js';
import { bankingController } from './bankingController.js';
import { biometricController } from './biometricController.js';
import { cardController } from './cardController.js';
import { identificationController } from './identificationController.js';
import { merchantController } from './merchantController.js';
import { paymentController } from './paymentController.js';
import { profileController } from './profileController.js';
import { requestController } from './requestController.js';
import { statementController } from './statementController.js';

export const endpoints = {
  ...accountController,
  ...bankingController,
  ...biometricController,
  ...cardController,
  ...identificationController,
  ...merchantController,
  ...paymentController,
  ...profileController,
  ...requestController,
  ...statementController,
};
