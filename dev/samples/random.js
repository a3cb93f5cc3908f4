/** A seeded generator (SplitMix32), so that a seed always draws the same sample. */
export function createRandom(seed) {
  let state = seed;

  /** Returns a number in [0, 1). */
  function next() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  return { next, between: (min, max) => min + (max - min) * next() };
}
