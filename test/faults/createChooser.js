import { createRandom } from '../../dev/samples/random.js';

/** Seeded choices. */
export function createChooser(seed) {
  const { next, between } = createRandom(seed);
  const chooseInteger = (min, max) => Math.floor(between(min, max + 1));
  return {
    chooseInteger,
    chooseItem: (items) => items[chooseInteger(0, items.length - 1)],
    chooseBoolean: (probability) => next() < probability,
  };
}
