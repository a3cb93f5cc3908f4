import { cropImage } from '../image/cropImage.js';
import { convertToGrayscale } from '../image/grayscale.js';
import { checkExposure, checkFraming, checkSharpness } from '../image/quality.js';
import { createSquareTransform } from '../image/transforms.js';
import { compareCreaseMaps } from './compareCreaseMaps.js';
import {
  CROP_SIZE,
  MAP_SIZE,
  TEMPLATE_SIZE,
  computeCreaseMap,
  packTemplate,
  unpackTemplate,
} from './creaseMap.js';
import { locatePalm } from './locatePalm.js';

const MIN_SHARPNESS = 0.1;
// The wrist's landmark is the least certain, and sets the scale. A template takes the first.
const PROBE_SCALES = [1, 0.9, 1.11];

function checkPalmQuality(image, square) {
  checkFraming(image, [square.center]);
  const palm = cropImage(image, createSquareTransform(square, TEMPLATE_SIZE), TEMPLATE_SIZE);
  checkExposure(palm);
  checkSharpness(palm, MIN_SHARPNESS);
}

/** Crops the palm and its margin with the thumb on the left, whether or not the camera mirrors. */
function cropPalm(image, { square, isMirrored }, scale) {
  const side = (scale * square.side * MAP_SIZE) / TEMPLATE_SIZE;
  const [a, b, c, d, e, f] = createSquareTransform({ ...square, side }, CROP_SIZE);
  const transform = isMirrored
    ? [-a, -b, c, d, e + a * CROP_SIZE, f + b * CROP_SIZE]
    : [a, b, c, d, e, f];
  return cropImage(image, transform, CROP_SIZE);
}

export const handModality = {
  format: 'crease-map',
  modelVersion: 'handlandmark-full-3.0.4',
  maxImageSide: 400,
  threshold: 0.4,

  extractFeatures(image) {
    const palm = locatePalm(image);
    const grayscaleImage = convertToGrayscale(image);
    checkPalmQuality(grayscaleImage, palm.square);
    const creaseMaps = PROBE_SCALES.map((scale) =>
      computeCreaseMap(cropPalm(grayscaleImage, palm, scale)),
    );
    return { template: packTemplate(creaseMaps[0]), creaseMaps };
  },

  compareFeatures(template, { creaseMaps }) {
    const reference = unpackTemplate(template);
    return Math.max(...creaseMaps.map((creaseMap) => compareCreaseMaps(reference, creaseMap)));
  },
};
