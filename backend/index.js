import { SECRET_NAMES } from './configuration.js';
import { createContextFromEnvironment } from './createContext.js';
import { createFunctions } from './createFunctions.js';

// To list the functions, the Firebase CLI loads this file without its settings and secrets.
const isListingFunctions = process.env.FUNCTIONS_CONTROL_API === 'true';

const context = isListingFunctions ? null : createContextFromEnvironment();

export const functions = createFunctions(context, { secrets: SECRET_NAMES });
