import { z } from 'zod';
import { enforceRateLimit } from '../services/rateLimitService.js';
import { requireActiveUser, requireVerifiedPhone } from './callerGuard.js';
import { parseInput } from './validation.js';

/** The `options` of a function that a payment, a check-in or a tap waits for. It has no cold start. */
export const WARM_OPTIONS = { minInstances: 1 };

const GUARD_BY_ACCESS = {
  public: () => undefined,
  verifiedPhone: (context) => requireVerifiedPhone(context),
  user: (context, role) => requireActiveUser(context, context.store, role),
};

/**
 * Declares a callable that needs no proof; see `defineRequest` for those that do.
 *
 * - `access`: `user` (an active user on a registered device), `verifiedPhone` or `public`.
 * - `role`: a role that the user must hold.
 * - `rateLimit`: a key of RATE_LIMITS, counted per user.
 * - `handle(context, input)`: `context.user` is the caller's user document.
 * - `maxInputSize`, and `options` for the Cloud Function, are optional.
 */
export function defineCallable(definition) {
  const { access = 'user', role, schema = z.object({}), rateLimit, handle } = definition;
  return {
    ...definition,
    kind: 'callable',
    async handle(context, data) {
      const user = await GUARD_BY_ACCESS[access](context, role);
      const input = parseInput(schema, data ?? {});
      if (rateLimit) await enforceRateLimit(context, rateLimit, context.caller.uid);
      return handle({ ...context, user }, input);
    },
  };
}

/** Declares an HTTP endpoint: `handle(context, request, response)` authenticates the sender. */
export function defineWebhook(definition) {
  return { ...definition, kind: 'webhook' };
}

/** Declares a scheduled function: `schedule` and `handle(context)`. */
export function defineJob(definition) {
  return { ...definition, kind: 'job' };
}
