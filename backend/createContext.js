import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { loadConfiguration } from './configuration.js';
import { createHttpBankGateway } from './gateways/bank/httpBankGateway.js';
import { createKannelSmsGateway } from './gateways/kannelSmsGateway.js';
import { createFirestoreStore } from './store/firestoreStore.js';

/** Builds what every service takes as its first argument. Middleware adds the `caller`. */
export function createContext({ app, clock, configuration }) {
  return {
    ...configuration,
    clock,
    auth: getAuth(app),
    store: createFirestoreStore(getFirestore(app)),
    bank: createHttpBankGateway(configuration),
    sms: createKannelSmsGateway(configuration),
  };
}

/** Builds the context of a deployed function or an operator command from `process.env`. */
export function createContextFromEnvironment() {
  return createContext({
    configuration: loadConfiguration(process.env),
    app: initializeApp(),
    clock: { now: () => new Date() },
  });
}
