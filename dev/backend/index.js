import { onInit } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import { readStackFromEnvironment } from '../stack/stack.js';
import { createRouter } from './createRouter.js';

let handleRequest;

onInit(() => {
  handleRequest = createRouter(readStackFromEnvironment());
});

// The emulator keeps separate workers for each function, so all of them share this one.
export const router = onRequest(
  { region: 'asia-southeast1', cors: false, timeoutSeconds: 540 },
  (request, response) => handleRequest(request, response),
);
