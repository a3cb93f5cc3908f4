import { isDeepStrictEqual } from 'node:util';
import { ALLOWED, OWN_DATA } from './functionTable/expectations.js';
import { findOwnerData } from './ownerData.js';
import { findSecrets } from './secrets.js';

// A refusal may count the attempt, record the answer and consume the caller's own proof.
const BOOKKEEPING_PATH = /^(rateLimits|authLocks|requests|cardChallenges|usedCaptures)\//;

/** Calls `row` as `caller`, and describes each way in which the outcome differs from `expected`. */
export async function listFunctionViolations({ callRow, resources }, row, { caller, expected }) {
  const { data, answer, error, code, changes, gatewayCallCount } = await callRow(row, caller);
  const expectedCode = [ALLOWED, OWN_DATA].includes(expected) ? undefined : expected;
  if (!expected || code !== expectedCode) {
    return [`expected ${expected}, received ${code ?? 'success'} ${error?.message ?? ''}`];
  }
  const isEmpty = row.emptyAnswer && isDeepStrictEqual(answer, row.emptyAnswer(resources));
  if (expected === ALLOWED) return isEmpty ? ['answered with no data'] : [];

  const knownData = findOwnerData(resources, [data, caller.auth]);
  const violations = findOwnerData(resources, [answer, error?.message, error?.details])
    .filter((marker) => !knownData.includes(marker))
    .concat(findSecrets(resources, error?.message ?? ''))
    .map((secret) => `revealed ${secret}`);
  const isOwner = caller.auth?.uid === resources.owner.uid;
  for (const change of changes) {
    const isEffect = code && !BOOKKEEPING_PATH.test(change.path);
    const isOwnChallenge = caller.auth && change.before?.callerId === caller.auth.uid;
    const isForeign = !isOwner && !isOwnChallenge && findOwnerData(resources, change).length > 0;
    if (isEffect || isForeign) violations.push(`changed ${change.path}`);
  }
  if (code && gatewayCallCount > 0) violations.push('called a gateway');
  if (!code && isEmpty === false) violations.push(`answered ${JSON.stringify(answer)}`);
  return violations;
}
