import { blurImage } from '../image/blurImage.js';

// A crease map is the palm's band-passed, contrast-normalised luma, in levels of four bits. A
// template keeps its centre, and a probe's margin lets a comparison shift it.

export const TEMPLATE_SIZE = 44;
export const MARGIN = 8;
export const MAP_SIZE = TEMPLATE_SIZE + 2 * MARGIN;

const OVERSAMPLING = 2;
export const CROP_SIZE = MAP_SIZE * OVERSAMPLING;

// In pixels of the crop.
const FINE_SIGMA = 1;
const COARSE_SIGMA = 2.6;
const CONTRAST_SIGMA = 4;
// Keeps the division finite where the skin is overexposed and flat.
const MIN_VARIANCE = 0.05;
const LEVELS_PER_DEVIATION = 4;
const MAX_LEVEL = 7;

/** Returns the MAP_SIZE² levels of a grayscale `crop` of CROP_SIZE. */
export function computeCreaseMap(crop) {
  const coarse = blurImage(crop, COARSE_SIGMA).data;
  const detail = blurImage(crop, FINE_SIGMA).data.map((luma, index) => luma - coarse[index]);
  const energy = { ...crop, data: detail.map((value) => value ** 2) };
  const variance = blurImage(energy, CONTRAST_SIGMA).data;

  return Int8Array.from({ length: MAP_SIZE ** 2 }, (_, index) => {
    const cropIndex =
      OVERSAMPLING * (Math.floor(index / MAP_SIZE) * CROP_SIZE + (index % MAP_SIZE));
    const deviations = detail[cropIndex] / Math.sqrt(variance[cropIndex] + MIN_VARIANCE);
    return Math.min(Math.max(Math.round(deviations * LEVELS_PER_DEVIATION), -MAX_LEVEL), MAX_LEVEL);
  });
}

function getMapIndex(templateIndex) {
  const row = MARGIN + Math.floor(templateIndex / TEMPLATE_SIZE);
  return row * MAP_SIZE + MARGIN + (templateIndex % TEMPLATE_SIZE);
}

/** Returns the centre of `creaseMap`, two levels to a byte. */
export function packTemplate(creaseMap) {
  const getNibble = (index) => creaseMap[getMapIndex(index)] + MAX_LEVEL;
  return Buffer.alloc(TEMPLATE_SIZE ** 2 / 2).map(
    (_, index) => (getNibble(2 * index) << 4) | getNibble(2 * index + 1),
  );
}

/** Returns the crease map of `template`, with zeros in its margin. */
export function unpackTemplate(template) {
  const creaseMap = new Int8Array(MAP_SIZE ** 2);
  template.forEach((byte, index) => {
    creaseMap[getMapIndex(2 * index)] = (byte >> 4) - MAX_LEVEL;
    creaseMap[getMapIndex(2 * index + 1)] = (byte & 0xf) - MAX_LEVEL;
  });
  return creaseMap;
}
