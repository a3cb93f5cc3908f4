import { MAX_CARDS_PER_USER } from '@tich/domain/card/limits';
import { ownedCardsQuery } from '@tich/domain/queries/card';
import { releaseCard } from './cardRelease.js';

/** Blocks the user's cards for good, and removes what ties them to the user. */
export function removeCardData({ store }, userId) {
  return store.runTransaction(async (transaction) => {
    const cards = await transaction.query(
      ownedCardsQuery,
      { ownerId: userId },
      { limit: MAX_CARDS_PER_USER },
    );
    await Promise.all(cards.map((card) => releaseCard(transaction, card, { isLost: true })));
  });
}
