import { removeCardTemplates } from '../biometric/templateRemoval.js';

/**
 * Detaches `card` from its holder and destroys the templates on it. A card that is blocked or
 * `isLost` stays blocked for good. Any other can be linked or assigned again.
 */
export async function releaseCard(transaction, card, { isLost = false } = {}) {
  await removeCardTemplates(transaction, card.id);
  transaction.update(card.path, {
    status: isLost || card.status === 'blocked' ? 'blocked' : 'issued',
    ownerId: null,
    linkedAccount: null,
    holderName: null,
    memberIdByPointId: {},
    biometricStore: 'none',
  });
}
