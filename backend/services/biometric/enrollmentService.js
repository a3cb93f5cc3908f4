import { AppError } from '@tich/domain/errors';
import { HOUR_MS, addDuration } from '@tich/domain/time';
import { extractCapture, loadModality } from '../../biometrics/modalities.js';
import { createId } from '../../utils/ids.js';
import { requireCardStatus } from '../card/cardDirectory.js';
import { enforceRateLimit } from '../rateLimitService.js';
import { acceptRequest } from '../requestService.js';
import { claimCaptures } from './captureReplay.js';
import { analyzeCaptureSeries } from './captureSeries.js';
import { sealCardTemplate } from './cardTemplateRecords.js';
import { createTemplateKey, encryptForSecret, wrapTemplateKey } from './templateCipher.js';
import {
  MAX_PENDING_SECRET_COUNT,
  getSecretPath,
  listSecrets,
  requireSecret,
} from './templateSecrets.js';
import { activateSecret } from './templateService.js';
import { resolveSubject } from './templateSubject.js';

function buildConsent({ user, clock }, subject, { version, giver }) {
  const isOwn = subject.userId === user.id;
  if (!isOwn && !giver) {
    throw new AppError('invalidInput', "consent.giver is required for a member's card", {
      field: 'consent.giver',
    });
  }
  return { version, giver: isOwn ? null : giver, recordedBy: user.id, givenAt: clock.now() };
}

function createSecret(context, subject, { params, prepared }) {
  const key = createTemplateKey();
  const secret = {
    id: createId(),
    subjectId: subject.id,
    modality: params.modality,
    format: prepared.format,
    modelVersion: prepared.modelVersion,
    consent: buildConsent(context, subject, params.consent),
  };
  const ciphertext = subject.card ? null : encryptForSecret(secret, key, prepared.template);
  return { ...secret, ...wrapTemplateKey(context, secret, key), ciphertext };
}

/**
 * Keeps a card's new key beside the earlier ones, since either may be on the card until the write
 * is reported. With no template in use there is nothing to preserve, and the key expires.
 */
async function storePendingSecret({ clock }, transaction, { id, ...secret }) {
  const others = await listSecrets(transaction, secret);
  const surplusSecrets = others
    .filter(({ isPending }) => isPending)
    .sort((first, second) => second.consent.givenAt - first.consent.givenAt)
    .slice(MAX_PENDING_SECRET_COUNT - 1);
  for (const { path } of surplusSecrets) transaction.delete(path);

  const isReplacement = others.some(({ isPending }) => !isPending);
  const deleteAt = isReplacement ? null : addDuration(clock.now(), HOUR_MS);
  transaction.create(getSecretPath(id), { ...secret, isPending: true, deleteAt });
}

/** The steps of the `enrollBiometric` request. For a card, its result has the `record` to write. */
export const enrollmentSteps = {
  prepare: (context, { params }) => analyzeCaptureSeries(context, params),

  async execute(context, transaction, request) {
    const subject = await resolveSubject(context, transaction, request.params.cardId);
    const secret = createSecret(context, subject, request);
    await claimCaptures(context, transaction, request, request.prepared.captureIds);
    if (subject.card) {
      requireCardStatus(subject.card, 'active');
      await storePendingSecret(context, transaction, secret);
    } else {
      await activateSecret(context, transaction, subject, secret);
    }
    return acceptRequest({ templateRef: secret.id, imageIndex: request.prepared.imageIndex });
  },

  // The answer of `execute` is stored, and the server must keep no copy of a card's template. So
  // the record is made here, from the images that a repeat of the request carries too.
  async complete(context, answer, { params }) {
    if (answer.state !== 'succeeded' || !params.cardId) return answer;
    // A repeat skips the request's own rate limit, and still costs an extraction.
    await enforceRateLimit(context, 'biometricEnrollment', context.caller.uid);
    const { templateRef, imageIndex } = answer.result;
    const secret = await requireSecret(context.store, templateRef);
    const image = Buffer.from(params.images[imageIndex], 'base64');
    const { template } = await extractCapture(await loadModality(params.modality), image);
    const record = sealCardTemplate(context, secret, template).toString('hex');
    return acceptRequest({ templateRef, record });
  },
};
