import { getAuthLockPath } from '../attemptGuard.js';
import { getTemplatePath } from './templateDirectory.js';
import { listSecrets } from './templateSecrets.js';

/**
 * Deletes the templates of `subjectId`, of one `modality` if it is given, with every key. Without
 * its key, the ciphertext on a card is unreadable.
 */
export async function destroyTemplates(transaction, { subjectId, modality }) {
  for (const secret of await listSecrets(transaction, { subjectId, modality })) {
    transaction.delete(secret.path);
    if (!secret.isPending) transaction.delete(getTemplatePath(subjectId, secret.modality));
  }
}

/** Leaves the card's next holder neither the templates nor the failed matches of the last. */
export function removeCardTemplates(transaction, cardId) {
  transaction.delete(getAuthLockPath(cardId, 'biometric'));
  return destroyTemplates(transaction, { subjectId: cardId });
}
