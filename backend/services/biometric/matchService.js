import { AppError } from '@tich/domain/errors';
import { extractCapture, loadModality } from '../../biometrics/modalities.js';
import { getAuthLockPath, runGuardedAttempt } from '../attemptGuard.js';
import { runWithRefusalLog } from '../card/readerRefusals.js';
import { enforceRateLimit } from '../rateLimitService.js';
import { claimCaptures, computeCaptureId } from './captureReplay.js';
import { openCardTemplate } from './cardTemplateRecords.js';
import { decryptFromSecret, unwrapTemplateKey } from './templateCipher.js';
import { getTemplatePath } from './templateDirectory.js';
import { listSecrets } from './templateSecrets.js';

/** Returns the template of `modality` of the first of `subjectIds` that has one. */
export async function requireTemplate(reader, subjectIds, modality) {
  const paths = subjectIds.filter(Boolean).map((subjectId) => getTemplatePath(subjectId, modality));
  const template = (await reader.getAll(paths)).find(Boolean);
  if (!template) throw new AppError('templateNotFound', `no ${modality} template is enrolled`);
  return template;
}

/** A card may hold a newer template than the server has heard of, so each of its keys is tried. */
async function decryptTemplate(context, { cardId, userId, modality }, cardRecord) {
  for (const secret of await listSecrets(context.store, {
    subjectId: cardId ?? userId,
    modality,
  })) {
    const bytes = cardId
      ? openCardTemplate(context, secret, cardRecord)
      : decryptFromSecret(secret, unwrapTemplateKey(context, secret), secret.ciphertext);
    if (bytes) return { bytes, format: secret.format, modelVersion: secret.modelVersion };
  }
  throw new AppError('templateUnreadable', `the ${modality} record must be sealed for this card`);
}

function requireCurrentModel(modality, { format, modelVersion }) {
  if (format !== modality.format || modelVersion !== modality.modelVersion) {
    throw new AppError(
      'templateOutdated',
      `template must be ${modality.format} ${modality.modelVersion}, received ${format} ${modelVersion}`,
    );
  }
}

/**
 * Throws unless the capture in `request.authProof` matches `template`. `cardRecord` is the file
 * that a card template was read from. Only `biometricMismatch` counts against `lockSubjectId`.
 * `card`, if one was presented, names the person in a reader's log.
 */
export async function matchCapture(context, request, subject) {
  const { template, card, cardRecord, lockSubjectId } = subject;
  await enforceRateLimit(context, 'biometricMatch', context.user.id);
  const [modality, reference] = await Promise.all([
    loadModality(template.modality),
    decryptTemplate(context, template, cardRecord),
  ]);
  requireCurrentModel(modality, reference);

  const features = await extractCapture(modality, Buffer.from(request.authProof.image, 'base64'));
  const captureId = computeCaptureId(context, features);
  await context.store.runTransaction((transaction) =>
    claimCaptures(context, transaction, request, [captureId]),
  );
  await runWithRefusalLog(context, context.store, { ...request, card }, () =>
    runGuardedAttempt(context, {
      lockPath: getAuthLockPath(lockSubjectId, 'biometric'),
      guessDigest: captureId,
      checkGuess: () => modality.compareFeatures(reference.bytes, features) >= modality.threshold,
      failureCode: 'biometricMismatch',
    }),
  );
}
