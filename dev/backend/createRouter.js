import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express from 'express';
import { onCall } from 'firebase-functions/https';
import { endpoints } from '../../backend/controllers/endpoints.js';
import { createFunctions } from '../../backend/createFunctions.js';
import { createId } from '../../backend/utils/ids.js';
import { createStackContext } from './createStackContext.js';

// A phone sends no preflight, so the browser may cache its own for as long as Chromium allows.
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const WARM_UP_DURATION_MS = 200;

/** The benchmarks' reference: a callable that reads one document and writes two in a transaction. */
function createBaselineFunction({ store }) {
  return onCall(({ auth }) =>
    store.runTransaction(async (transaction) => {
      const counter = await transaction.get(`baselineCounters/${auth.uid}`);
      const callCount = (counter?.callCount ?? 0) + 1;
      transaction.set(`baselineCounters/${auth.uid}`, { callCount });
      transaction.create(`baselineCalls/${createId()}`, { callCount });
      return { callCount };
    }),
  );
}

/** Serves each production function at `/<name>`. */
export function createRouter(stack) {
  const context = createStackContext(stack);
  const functions = {
    ...createFunctions(context, endpoints),
    baseline: createBaselineFunction(context),
  };
  const router = express();

  router.use(cors({ origin: true, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  // The app's reachability probe accepts any status, but a browser logs a 404 as an error.
  router.head('/', (_request, response) => response.sendStatus(204));
  router.get('/warmUp', async (_request, response) => {
    await Promise.all([context.store.get('baselineCounters/warmUp'), sleep(WARM_UP_DURATION_MS)]);
    response.sendStatus(204);
  });
  for (const [name, handler] of Object.entries(functions)) router.all(`/${name}`, handler);
  return router;
}
