import { AppError } from '@tich/domain/errors';
import { extractCapture, loadModality } from '../../biometrics/modalities.js';
import { computeCaptureId } from './captureReplay.js';

/** Returns the lowest score of `capture`, as a template, against the other `captures`. */
function getLowestScore(modality, capture, captures) {
  const others = captures.filter((other) => other !== capture);
  return Math.min(...others.map((other) => modality.compareFeatures(capture.template, other)));
}

/**
 * Extracts `images` and requires that they are distinct and match each other. Returns the
 * `template` and `imageIndex` of the one that the others match best, and all `captureIds`.
 */
export async function analyzeCaptureSeries(context, { modality: modalityName, images }) {
  const modality = await loadModality(modalityName);
  const captures = await Promise.all(
    images.map((image) => extractCapture(modality, Buffer.from(image, 'base64'))),
  );
  const captureIds = captures.map((capture) => computeCaptureId(context, capture));
  if (new Set(captureIds).size < captureIds.length) {
    throw new AppError('captureReused', 'images must be distinct');
  }

  const scores = captures.map((capture) => getLowestScore(modality, capture, captures));
  if (Math.min(...scores) < modality.threshold) {
    throw new AppError('capturesDiffer', 'images must match each other');
  }
  const imageIndex = scores.indexOf(Math.max(...scores));
  const { format, modelVersion } = modality;
  return { template: captures[imageIndex].template, imageIndex, captureIds, format, modelVersion };
}

/** Gives advice on the captures of an enrolment so far. It stores and returns nothing. */
export async function checkBiometricCaptures(context, series) {
  await analyzeCaptureSeries(context, series);
}
