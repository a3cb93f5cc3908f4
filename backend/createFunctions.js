import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { handleCall } from './middleware/callProtocol.js';
import { redactErrors } from './middleware/errorRedaction.js';

const REGION = 'asia-southeast1';

const FACTORY_BY_KIND = {
  callable: (context, options, endpoint) =>
    onCall(options, (call) => handleCall(context, endpoint, call)),
  webhook: (context, options, endpoint) =>
    onRequest(options, (request, response) => endpoint.handle(context, request, response)),
  job: (context, options, endpoint) =>
    onSchedule({ ...options, schedule: endpoint.schedule, timeZone: 'Asia/Ho_Chi_Minh' }, () =>
      endpoint.handle(context),
    ),
};

/** Returns one Cloud Function per endpoint, by name. */
export function createFunctions(context, endpoints, sharedOptions = {}) {
  return Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => {
      const options = { region: REGION, ...sharedOptions, ...endpoint.options };
      const handle = redactErrors(endpoint.handle);
      return [
        name,
        FACTORY_BY_KIND[endpoint.kind](context, options, { ...endpoint, name, handle }),
      ];
    }),
  );
}
