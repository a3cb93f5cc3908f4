import { AppError } from '@tich/domain/errors';
import { createCardPayload } from '@tich/domain/qr/tichCodes';
import { HOUR_MS, addDuration } from '@tich/domain/time';
import {
  BLANK_CARD_BATCH_COUNT,
  generatePersonalisationBatches,
} from '../../desfire/personalisation.js';
import { createDigits, createId } from '../../utils/ids.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import { enforceRateLimit } from '../rateLimitService.js';
import { createCardScopedId, getCardPath, requireCardStatus } from './cardDirectory.js';
import { encodeApdu } from './cardExchanges.js';
import { deriveCardKey } from './cardKeys.js';
import { sealIdentityRecord } from './identityRecord.js';

function buildNewCard(context, nfcUid) {
  return {
    id: nfcUid,
    nfcUid,
    status: 'personalising',
    masterKeyVersion: context.secrets.cardMasterKeys.currentVersion,
    last4: createDigits(4),
    printedQr: createCardPayload({ token: createCardScopedId(nfcUid) }),
    ownerId: null,
    linkedAccount: null,
    holderName: null,
    memberIdByPointId: {},
    biometricStore: 'none',
    createdAt: context.clock.now(),
  };
}

/** Replays the session's transcript, and returns the next batch of APDUs, or undefined when done. */
function getNextBatch(context, card, { sessionId, transcript }) {
  let randomIndex = 0;
  const batches = generatePersonalisationBatches({
    nfcUid: card.nfcUid,
    identityRecord: sealIdentityRecord(context, card),
    deriveKey: (applicationId, keyNumber) => deriveCardKey(context, card, applicationId, keyNumber),
    // A replay must draw the same values, and Firestore must hold none of them.
    createRandom: (byteCount) =>
      computeKeyedHash(context, 'personalisation', sessionId, randomIndex++).subarray(0, byteCount),
  });
  let step = batches.next();
  for (const { responses } of transcript) {
    step = batches.next(responses.map((response) => Buffer.from(response, 'hex')));
  }
  return step.value;
}

function advanceSession({ user }, storedSession, { sessionId, responses }) {
  if (!sessionId) return { sessionId: createId(), issuerId: user.id, transcript: [] };
  if (storedSession?.sessionId !== sessionId || storedSession.issuerId !== user.id) {
    throw new AppError(
      'tapExpired',
      "sessionId must name the caller's latest session for this card",
    );
  }
  return { sessionId, issuerId: user.id, transcript: [...storedSession.transcript, { responses }] };
}

/** The issuer's own record of a card, which holds what is printed on it and nothing about its later holder. */
function recordIssue({ user, clock }, transaction, { id, status, last4, printedQr }) {
  transaction.set(`cardIssues/${id}`, {
    issuerId: user.id,
    status,
    last4,
    printedQr,
    updatedAt: clock.now(),
  });
}

function getPrintedFields({ id, last4, printedQr }) {
  return { id, last4, printedQr };
}

/**
 * One round trip of personalisation. Without a `sessionId` it starts or resumes the card. Returns
 * `{ sessionId, apdus, progress }` to go on, or `{ card, wasIssued }` at the end.
 */
export async function personaliseCard(context, input) {
  if (!input.sessionId) await enforceRateLimit(context, 'cardPersonalisation', context.user.id);
  const cardPath = getCardPath(input.nfcUid);
  const sessionPath = `cardPersonalisations/${input.nfcUid}`;
  return context.store.runTransaction(async (transaction) => {
    const [storedCard, storedSession] = await transaction.getAll([cardPath, sessionPath]);
    const card = storedCard ?? buildNewCard(context, input.nfcUid);
    // The exchange reveals the keys to the phone, so it never runs again for an issued UID.
    requireCardStatus(card, 'personalising', 'issued');
    if (card.status === 'issued') return { card: getPrintedFields(card), wasIssued: true };

    const session = advanceSession(context, storedSession, input);
    const apdus = getNextBatch(context, card, session);
    if (!apdus) {
      transaction.update(cardPath, { status: 'issued' });
      recordIssue(context, transaction, { ...card, status: 'issued' });
      transaction.delete(sessionPath);
      return { card: getPrintedFields(card), wasIssued: false };
    }
    const isChipChecked = session.transcript.length > 0;
    if (!storedCard && isChipChecked) {
      transaction.create(cardPath, card);
      recordIssue(context, transaction, card);
    }
    transaction.set(sessionPath, {
      ...session,
      deleteAt: addDuration(context.clock.now(), HOUR_MS),
    });
    return {
      sessionId: session.sessionId,
      apdus: apdus.map(encodeApdu),
      progress: session.transcript.length / BLANK_CARD_BATCH_COUNT,
    };
  });
}
