import { MAX_TEMPLATE_COUNT, userTemplatesQuery } from '@tich/domain/queries/biometric';
import { destroyTemplates } from './templateRemoval.js';

/** Destroys the user's templates, on the server and on their cards. */
export function removeBiometricData({ store }, userId) {
  return store.runTransaction(async (transaction) => {
    const limit = MAX_TEMPLATE_COUNT;
    const templates = await transaction.query(userTemplatesQuery, { userId }, { limit });
    for (const subjectId of new Set(templates.map(({ cardId }) => cardId ?? userId))) {
      await destroyTemplates(transaction, { subjectId });
    }
  });
}
