import { MAX_CARDS_PER_USER } from '@tich/domain/card/limits';
import { ownedCardsQuery } from '@tich/domain/queries/card';
import { getCardPath, requireCardManager } from '../card/cardDirectory.js';
import {
  getTemplatePath,
  listReachableTemplates,
  summarizeLocations,
} from './templateDirectory.js';

/**
 * Returns the subject whose templates the caller manages: the card `cardId`, which the caller must
 * own or administer, or without one the caller. `userId` is null for an identity-only card.
 */
export async function resolveSubject(context, reader, cardId) {
  if (!cardId) {
    return { id: context.user.id, userId: context.user.id, card: null, location: 'server' };
  }
  const card = await requireCardManager(context, reader, await reader.get(getCardPath(cardId)));
  return { id: card.id, userId: card.ownerId, card, location: 'card' };
}

/** Sets `biometricStore` on each card that reaches the template which `transaction` adds or removes. */
export async function updateBiometricStores(transaction, subject, { modality, isEnrolled }) {
  const cards = subject.card
    ? [subject.card]
    : await transaction.query(
        ownedCardsQuery,
        { ownerId: subject.id },
        { limit: MAX_CARDS_PER_USER },
      );
  const changedPath = getTemplatePath(subject.id, modality);
  for (const card of cards) {
    // A read does not see this transaction's own writes.
    const templates = await listReachableTemplates(transaction, card);
    const locations = templates
      .filter(({ path }) => path !== changedPath)
      .map(({ location }) => location);
    if (isEnrolled) locations.push(subject.location);
    transaction.update(card.path, { biometricStore: summarizeLocations(locations) });
  }
}
