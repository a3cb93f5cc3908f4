import { createRequire } from 'node:module';
import { SECRET_NAMES } from './configuration.js';
import { paymentController } from './controllers/paymentController.js';
import { createContextFromEnvironment } from './createContext.js';
import { createFunctions } from './createFunctions.js';

// To list the functions, the Firebase CLI loads this file without its settings and secrets.
const isListingFunctions = process.env.FUNCTIONS_CONTROL_API === 'true';

const context = isListingFunctions ? null : createContextFromEnvironment();

// An instance serves the one function that FUNCTION_TARGET names. A payment's instance starts
// sooner without the other controllers.
const endpoints = Object.hasOwn(paymentController, process.env.FUNCTION_TARGET)
  ? paymentController
  : createRequire(import.meta.url)('./controllers/endpoints.js').endpoints;

export const functions = createFunctions(context, endpoints, { secrets: SECRET_NAMES });
