import { getCardPath } from '../../backend/services/card/cardDirectory.js';

const TITLE_BY_SEED_KEY = {
  blank: 'Blank card',
  issued: 'Issued card',
  linked: 'Linked card',
  friend: 'Another linked card',
  pupil: "Pupil's card",
  classmate: "Classmate's card",
  blocked: 'Blocked card',
  cloned: 'Cloned card',
};

async function describeCardState(store, uid) {
  const card = await store.get(getCardPath(uid));
  if (!card) return 'From the factory';
  const owner = card.ownerId && (await store.get(`users/${card.ownerId}`));
  return [`•••• ${card.last4}`, card.status, owner?.fullName ?? card.holderName]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the seed's cards and the panel's `addedCards`, each with what the server knows of it. */
export function listCards({ neighbourhood, store }, { addedCards }) {
  const seededCards = Object.entries(neighbourhood?.cards ?? {});
  const entries = [
    ...addedCards.map((memory, index) => [`Added card ${index + 1}`, memory]).reverse(),
    ...seededCards.map(([key, card]) => [TITLE_BY_SEED_KEY[key], card.toJSON()]),
  ];
  return Promise.all(
    entries.map(async ([title, memory]) => ({
      title,
      memory,
      uid: memory.uid,
      detail: await describeCardState(store, memory.uid),
    })),
  );
}
