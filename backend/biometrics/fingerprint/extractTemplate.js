import { AppError } from '@tich/domain/errors';
import { cropImage } from '../image/cropImage.js';
import { convertToGrayscale } from '../image/grayscale.js';
import { checkExposure } from '../image/quality.js';
import { createSquareTransform, transformPoint } from '../image/transforms.js';
import { detectMinutiae } from './detectMinutiae.js';
import { CANVAS_SIZE, RIDGE_PERIOD } from './geometry.js';
import { locateRidges } from './locateRidges.js';
import { computeRidgeField } from './ridgeField.js';
import { segmentFinger } from './segmentFinger.js';
import { encodeTemplate } from './template.js';

const MIN_SOURCE_PERIOD = 4.5;
const MIN_MINUTIA_COUNT = 8;

// Hair and fabric have stripes too, but their singularities are all faint.
const MIN_CLEAR_MINUTIA_COUNT = 4;
const CLEAR_QUALITY = 0.25;

function checkMinutiae(minutiae) {
  const clearCount = minutiae.filter(({ quality }) => quality >= CLEAR_QUALITY).length;
  if (minutiae.length < MIN_MINUTIA_COUNT || clearCount < MIN_CLEAR_MINUTIA_COUNT) {
    throw new AppError(
      'noFingerFound',
      `print must have at least ${MIN_MINUTIA_COUNT} minutiae, ${MIN_CLEAR_MINUTIA_COUNT} of them clear`,
    );
  }
}

/** Returns the template of an RGB picture or scan of a fingertip, or throws capture advice. */
export function extractTemplate(image) {
  const grayscaleImage = convertToGrayscale(image);
  const isFingerPixel = segmentFinger(image);
  const ridges = locateRidges(grayscaleImage, isFingerPixel);
  if (!ridges) {
    checkExposure(grayscaleImage);
    throw new AppError('noFingerFound', 'image must show ridges');
  }
  if (ridges.period < MIN_SOURCE_PERIOD) {
    throw new AppError(
      'captureTooFar',
      `ridge period must be at least ${MIN_SOURCE_PERIOD} pixels`,
    );
  }
  const side = (CANVAS_SIZE * ridges.period) / RIDGE_PERIOD;
  const transform = createSquareTransform({ center: ridges.center, side }, CANVAS_SIZE);
  const ridgeField = computeRidgeField(cropImage(grayscaleImage, transform, CANVAS_SIZE), (x, y) =>
    isFingerPixel(...transformPoint(transform, [x, y])),
  );
  const minutiae = detectMinutiae(ridgeField);
  checkMinutiae(minutiae);
  return encodeTemplate(ridgeField, minutiae);
}
