import { MAP_SIZE, MARGIN, TEMPLATE_SIZE } from './creaseMap.js';

const BLOCKS_PER_SIDE = 4;
const BLOCK_SIZE = TEMPLATE_SIZE / BLOCKS_PER_SIDE;
const SHIFTS_PER_AXIS = 2 * MARGIN + 1;
// A palm stretches as the hand opens, so a block may leave the common shift, at a quadratic cost.
const MAX_DEVIATION = 2;
const DEVIATION_COST = 0.06;

function listGridCells(size) {
  return Array.from({ length: size ** 2 }, (_, index) => [index % size, Math.floor(index / size)]);
}

const BLOCK_ORIGINS = listGridCells(BLOCKS_PER_SIDE).map(
  ([column, row]) => (MARGIN + row * BLOCK_SIZE) * MAP_SIZE + MARGIN + column * BLOCK_SIZE,
);

const SHIFTS = listGridCells(SHIFTS_PER_AXIS).map(([x, y], _index, cells) => ({
  offset: (y - MARGIN) * MAP_SIZE + x - MARGIN,
  neighbors: cells.flatMap(([otherX, otherY], shiftIndex) => {
    const [deltaX, deltaY] = [Math.abs(otherX - x), Math.abs(otherY - y)];
    if (Math.max(deltaX, deltaY) > MAX_DEVIATION) return [];
    return { shiftIndex, cost: DEVIATION_COST * (deltaX ** 2 + deltaY ** 2) };
  }),
}));

function correlateBlock(reference, probe, origin, offset) {
  let product = 0;
  let referenceEnergy = 1;
  let probeEnergy = 1;
  for (let row = 0; row < BLOCK_SIZE; row++) {
    const rowStart = origin + row * MAP_SIZE;
    for (let index = rowStart; index < rowStart + BLOCK_SIZE; index++) {
      const referenceLevel = reference[index];
      const probeLevel = probe[index + offset];
      product += referenceLevel * probeLevel;
      referenceEnergy += referenceLevel * referenceLevel;
      probeEnergy += probeLevel * probeLevel;
    }
  }
  return product / Math.sqrt(referenceEnergy * probeEnergy);
}

/** Returns the mean normalised correlation of the blocks of two crease maps, at their best shift. */
export function compareCreaseMaps(reference, probe) {
  const totals = new Float32Array(SHIFTS.length);
  for (const origin of BLOCK_ORIGINS) {
    const correlations = SHIFTS.map(({ offset }) =>
      correlateBlock(reference, probe, origin, offset),
    );
    SHIFTS.forEach(({ neighbors }, index) => {
      totals[index] += neighbors.reduce(
        (best, { shiftIndex, cost }) => Math.max(best, correlations[shiftIndex] - cost),
        -1,
      );
    });
  }
  return Math.max(...totals) / BLOCK_ORIGINS.length;
}
