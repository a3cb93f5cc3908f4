import { getTemplatePath, listSubjectTemplates } from './templateDirectory.js';
import { destroyTemplates } from './templateRemoval.js';
import { getSecretPath, listSecrets } from './templateSecrets.js';
import { resolveSubject, updateBiometricStores } from './templateSubject.js';

/** Makes `secret` the one in use for its subject and modality, and destroys the others. */
export async function activateSecret(context, transaction, subject, { id, ...secret }) {
  const { modality, format, modelVersion, consent } = secret;
  for (const other of await listSecrets(transaction, secret)) {
    if (other.id !== id) transaction.delete(other.path);
  }
  transaction.set(getSecretPath(id), { ...secret, isPending: false, deleteAt: null });
  transaction.set(getTemplatePath(subject.id, modality), {
    userId: subject.userId,
    cardId: subject.card?.id ?? null,
    cardLast4: subject.card?.last4 ?? null,
    modality,
    location: subject.location,
    templateRef: id,
    format,
    modelVersion,
    consent,
    createdAt: context.clock.now(),
  });
  await updateBiometricStores(transaction, subject, { modality, isEnrolled: true });
}

/** Destroys a template's key, whether or not its card is at hand. A repeat does nothing. */
export function removeBiometric(context, { modality, cardId }) {
  return context.store.runTransaction(async (transaction) => {
    const subject = await resolveSubject(context, transaction, cardId);
    await destroyTemplates(transaction, { subjectId: subject.id, modality });
    await updateBiometricStores(transaction, subject, { modality, isEnrolled: false });
  });
}

/** Lists a card's templates for its administrator, whom the rules do not let read them. */
export async function listCardTemplates(context, { cardId }) {
  const subject = await resolveSubject(context, context.store, cardId);
  return listSubjectTemplates(context.store, subject.id);
}
