import { AppError } from '@tich/domain/errors';
import { stringifyJson } from '../utils/json.js';

// A request's state is one of:
//   unknown    the server has not seen its id
//   open       a proof failed, and another may follow
//   pending    accepted, and waiting for a bank or a person
//   succeeded, refused, cancelled
// Records never expire: without its record, a copy of a signed request would take effect again.

export function acceptRequest(result = {}) {
  return { state: 'succeeded', result };
}

export function deferRequest(result) {
  return { state: 'pending', result };
}

export function refuseRequest(appError, result) {
  return { state: 'refused', refusal: appError.toRefusal(), result };
}

export function getRequestPath(uid, clientRequestId) {
  return `requests/${uid}_${clientRequestId}`;
}

function isDecided(record) {
  return record !== null && record.state !== 'open';
}

/** Returns the answer that a repeat of `request` gets, or null if it is still to be decided. */
export function getRecordedAnswer(record, request) {
  const isSameRequest =
    record?.action === request.action && record.paramsHash === request.paramsHash;
  if (!isDecided(record)) return null;
  if (record.state !== 'cancelled' && !isSameRequest) {
    throw new AppError(
      'requestIdReused',
      `clientRequestId ${request.clientRequestId} was used with another action or other params`,
    );
  }
  return JSON.parse(record.answerJson);
}

export function recordAnswer(context, transaction, request, answer, failedAttemptCount = 0) {
  transaction.set(request.path, {
    userId: context.caller.uid,
    action: request.action,
    paramsHash: request.paramsHash,
    state: answer.state,
    answerJson: stringifyJson(answer),
    failedAttemptCount,
    createdAt: context.clock.now(),
  });
}

/** Replaces the answer at `requestPath` with `getNextAnswer(answer)`, when its outcome is known. */
export async function settleRequest(transaction, requestPath, getNextAnswer) {
  const record = await transaction.get(requestPath);
  const answer = getNextAnswer(JSON.parse(record.answerJson));
  transaction.update(requestPath, { state: answer.state, answerJson: stringifyJson(answer) });
  return answer;
}

export async function getRequestStatus({ store, user }, { clientRequestId }) {
  const record = await store.get(getRequestPath(user.id, clientRequestId));
  return record ? JSON.parse(record.answerJson) : { state: 'unknown' };
}

/** Closes an undecided id, so that a late copy takes no effect. A decided one keeps its answer. */
export function cancelRequest(context, { clientRequestId }) {
  const path = getRequestPath(context.user.id, clientRequestId);
  return context.store.runTransaction(async (transaction) => {
    const record = await transaction.get(path);
    if (isDecided(record)) return JSON.parse(record.answerJson);
    const answer = { state: 'cancelled' };
    recordAnswer(context, transaction, { path, action: null, paramsHash: null }, answer);
    return answer;
  });
}
