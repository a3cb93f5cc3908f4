import { MAX_FAILED_ATTEMPT_COUNT, PHONE_AUTH_METHODS, hashParams } from '@tich/domain/proofs';
import { clientRequestIdSchema } from '@tich/domain/schemas/common';
import { z } from 'zod';
import { VERIFIER_BY_METHOD } from '../services/proofs/verifiers.js';
import { enforceRateLimit } from '../services/rateLimitService.js';
import {
  getRecordedAnswer,
  getRequestPath,
  recordAnswer,
  refuseRequest,
} from '../services/requestService.js';
import { captureRefusal } from '../utils/captureRefusal.js';
import { requireActiveUser, requireSignIn } from './callerGuard.js';
import { parseInput } from './validation.js';

/**
 * Declares a callable that takes `{ clientRequestId, params, authProof }` and takes effect once.
 * It answers `{ state, result, refusal }`; see `requestService.js`.
 *
 * - `schema` parses `params`. `role` and `rateLimit` are as for `defineCallable`.
 * - `authMethods`: the accepted proofs.
 * - `getProofScope(params)`: what a card's tap must have been made for. Becomes `request.scope`.
 * - `getReadPaths(context, request)`: documents to read in the transaction's first round trip.
 * - `prepare(context, request)` runs before the transaction, and before the proof is verified: it
 *   must have no side effect. Its value becomes `request.prepared`; an AppError from it refuses
 *   the request.
 * - `execute(context, transaction, request)` returns an answer, and its writes are kept. Or it
 *   throws an AppError, which discards them and refuses the request. `request.identity` is what
 *   the proof established, and `request.path` is the request's record.
 * - `complete(context, answer, request)` runs after the commit, for repeats too, and returns the
 *   answer to send.
 */
export function defineRequest(definition) {
  const { schema, authMethods = PHONE_AUTH_METHODS, complete } = definition;
  const envelopeSchema = z.object({
    clientRequestId: clientRequestIdSchema,
    params: schema,
    authProof: z.discriminatedUnion(
      'method',
      authMethods.map((method) => VERIFIER_BY_METHOD[method].schema),
    ),
  });

  return {
    ...definition,
    kind: 'callable',
    schema: envelopeSchema,
    async handle(context, data, action) {
      requireSignIn(context);
      const envelope = parseInput(envelopeSchema, data);
      const request = {
        ...envelope,
        action,
        authMethod: envelope.authProof.method,
        // The device signs the params as it sent them, before the schema normalises them.
        paramsHash: hashParams(data.params),
        path: getRequestPath(context.caller.uid, envelope.clientRequestId),
        scope: definition.getProofScope?.(envelope.params),
      };
      const answer = await answerRequest(context, definition, request);
      return complete ? complete(context, answer, request) : answer;
    },
  };
}

async function answerRequest(context, definition, request) {
  const preparation = await prepareRequest(context, definition, request);
  return (
    preparation.recordedAnswer ??
    context.store.runTransaction((transaction) =>
      decideRequest(context, transaction, { definition, request, preparation }),
    )
  );
}

async function readRequestState(context, reader, { role }, request) {
  const [user, record] = await Promise.all([
    requireActiveUser(context, reader, role),
    reader.get(request.path),
  ]);
  return { user, record, recordedAnswer: getRecordedAnswer(record, request) };
}

/** Does the slow work outside the transaction. A request that has none costs no read here. */
async function prepareRequest(baseContext, definition, request) {
  const verifier = VERIFIER_BY_METHOD[request.authMethod];
  const { rateLimit, prepare } = definition;
  if (!verifier.prepare && !prepare && !rateLimit) return { proof: {}, effect: {} };

  const { user, recordedAnswer } = await readRequestState(
    baseContext,
    baseContext.store,
    definition,
    request,
  );
  if (recordedAnswer) return { recordedAnswer };

  const context = { ...baseContext, user };
  if (rateLimit) await enforceRateLimit(context, rateLimit, user.id);
  const [proof, effect] = await Promise.all([
    captureRefusal(() => verifier.prepare?.(context, request)),
    captureRefusal(() => prepare?.(context, request)),
  ]);
  return { proof, effect };
}

async function decideRequest(baseContext, transaction, { definition, request, preparation }) {
  const verifier = VERIFIER_BY_METHOD[request.authMethod];
  const readPaths = [verifier, definition].flatMap(
    (part) => part.getReadPaths?.(baseContext, request) ?? [],
  );
  const [{ user, record, recordedAnswer }] = await Promise.all([
    readRequestState(baseContext, transaction, definition, request),
    transaction.getAll(readPaths),
  ]);
  if (recordedAnswer) return recordedAnswer;

  const context = { ...baseContext, user };
  const verification = preparation.proof.error
    ? preparation.proof
    : await captureRefusal(() => verifier.verify(context, transaction, request));
  if (verification.error) {
    const isCounted = verifier.failureCodes.includes(verification.error.code);
    return answerFailedProof(context, transaction, { request, record, isCounted, ...verification });
  }

  const authorizedRequest = {
    ...request,
    identity: verification.value,
    prepared: preparation.effect.value,
  };
  const execution = preparation.effect.error
    ? preparation.effect
    : await captureRefusal(() =>
        transaction.runWithSavepoint(() =>
          definition.execute(context, transaction, authorizedRequest),
        ),
      );
  const answer = execution.error ? refuseRequest(execution.error) : execution.value;
  recordAnswer(context, transaction, request, answer);
  return answer;
}

/** Leaves the request open for another proof, or refuses it at the last counted failure. */
function answerFailedProof(context, transaction, { request, record, isCounted, error }) {
  const failedAttemptCount = (record?.failedAttemptCount ?? 0) + (isCounted ? 1 : 0);
  const remainingAttemptCount = MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount;
  const answer =
    remainingAttemptCount > 0
      ? { state: 'open', refusal: { remainingAttemptCount, ...error.toRefusal() } }
      : { state: 'refused', refusal: { code: 'tooManyAttempts' } };
  if (isCounted) recordAnswer(context, transaction, request, answer, failedAttemptCount);
  return answer;
}
