import { KEY_NUMBER } from '@tich/domain/card/layout';
import { AppError } from '@tich/domain/errors';
import { listTapTemplates } from '../biometric/templateDirectory.js';
import { getAdministeredPoint } from '../identification/pointAccess.js';
import { enforceRateLimit } from '../rateLimitService.js';
import { requireRole } from '../roleService.js';
import {
  createCardScopedId,
  describeCard,
  extractCardId,
  getCardPath,
  requireCardOwner,
  requireCardStatus,
} from './cardDirectory.js';
import { beginExchange, completeExchange, requireOwnExchange } from './cardExchanges.js';
import { readTemplateRefs } from './identityRecord.js';
import { runWithRefusalLog } from './readerRefusals.js';

function requireAdministrator(context, pointId) {
  return getAdministeredPoint(context, context.store, pointId);
}

async function requireMerchant({ user }) {
  requireRole(user, 'merchant');
}

function requireUnusedCard({ user }, card) {
  if (card.ownerId === user.id) {
    throw new AppError('cardAlreadyLinked', `card.ownerId is already ${user.id}`);
  }
  requireCardStatus(card, 'issued');
}

/** Who may ask for a tap, and which cards it takes. */
const RULE_BY_PURPOSE = {
  link: { statuses: ['issued', 'active'], checkCard: requireUnusedCard },
  ownPhone: { statuses: ['active'], checkCard: requireCardOwner },
  assign: { statuses: ['issued', 'active'], checkCaller: requireAdministrator },
  reader: { statuses: ['active'], checkCaller: requireAdministrator },
  till: { statuses: ['active'], checkCaller: requireMerchant },
};

function requireUsableCard(context, card, { purpose }) {
  const { statuses, checkCard } = RULE_BY_PURPOSE[purpose];
  requireCardStatus(card, ...statuses);
  checkCard?.(context, card);
}

function getChallengePath(challengeId) {
  return `cardChallenges/${challengeId}`;
}

export function getTapReadPaths({ challengeId }) {
  return [getChallengePath(challengeId), getCardPath(extractCardId(challengeId))];
}

/** A tap's one round trip: answers the card's challenge, and returns the server's own. */
export async function startCardTap(context, { nfcUid, cardChallenge, scope, readsTemplates }) {
  const { store } = context;
  // The card is on the phone meanwhile, so the rate limit shares the wait for the reads.
  const [card] = await Promise.all([
    store.get(getCardPath(nfcUid)),
    RULE_BY_PURPOSE[scope.purpose].checkCaller?.(context, scope.targetId),
    enforceRateLimit(context, 'cardChallenge', context.user.id),
  ]);
  const { exchange, apdu } = await runWithRefusalLog(context, store, { scope, card }, () => {
    requireUsableCard(context, card, scope);
    if (!cardChallenge)
      throw new AppError('cardNotAuthentic', 'an issued card must send a cardChallenge');
    return beginExchange(context, card, KEY_NUMBER.read, cardChallenge);
  });
  const challengeId = createCardScopedId(card.id);
  const [templates] = await Promise.all([
    readsTemplates ? listTapTemplates(store, card) : [],
    store.create(getChallengePath(challengeId), { ...exchange, ...scope }),
  ]);
  return { challengeId, apdu, card: describeCard(context, card), templates };
}

/**
 * Checks `tap` for `scope` without consuming it, and returns the identity that it establishes:
 * `{ userId, card, templateRefs }`. `access` is the store or a transaction.
 */
export async function inspectTap(context, access, tap, scope) {
  const [storedChallenge, card] = await access.getAll(getTapReadPaths(tap));
  const isInScope =
    storedChallenge?.purpose === scope.purpose && storedChallenge.targetId === scope.targetId;
  const challenge = requireOwnExchange(context, isInScope ? storedChallenge : null);

  return runWithRefusalLog(context, access, { scope, card }, async () => {
    requireUsableCard(context, card, scope);
    const session =
      tap.cardResponse && completeExchange(context, card, challenge, tap.cardResponse);
    const identityRecord = Buffer.from(tap.files.identity ?? '', 'hex');
    const templateRefs = session && readTemplateRefs(context, card, identityRecord);
    if (!templateRefs) {
      await access.delete(challenge.path);
      throw new AppError(
        'cardNotAuthentic',
        "tap must hold the card's answer to this challenge, and its identity record",
      );
    }
    return { userId: card.ownerId, card, templateRefs };
  });
}

/** As `inspectTap`, and consumes the challenge. */
export async function verifyTap(context, transaction, tap, scope) {
  const identity = await inspectTap(context, transaction, tap, scope);
  transaction.delete(getChallengePath(tap.challengeId));
  return identity;
}

/** Tells the app whether a tap is valid, before a request uses it. */
export async function checkCardTap(context, { tap, scope }) {
  const { card } = await inspectTap(context, context.store, tap, scope);
  return describeCard(context, card);
}
