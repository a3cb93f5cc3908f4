import { initializeApp } from 'firebase-admin/app';
import { loadConfiguration } from '../../backend/configuration.js';
import { createContext } from '../../backend/createContext.js';
import { createMovableClock } from '../stack/movableClock.js';
import { getServiceUrl } from '../stack/stack.js';
import { createDevEnvironment } from './environment.js';

/** Returns the backend's settings and secrets for the stand-in servers of `stack`. */
export function createBackendEnvironment(stack) {
  return createDevEnvironment({
    smsUrl: getServiceUrl(stack, 'sms'),
    bankUrl: getServiceUrl(stack, 'bank'),
  });
}

/** Builds the production context, with the production gateways, on the servers of `stack`. */
export function createStackContext(stack) {
  return createContext({
    app: initializeApp({ projectId: stack.projectId }),
    clock: createMovableClock(stack),
    configuration: loadConfiguration(createBackendEnvironment(stack)),
  });
}
