import { decodeImage } from './image/decodeImage.js';

// Each import loads that modality's models, so an instance holds only those that it has used.
const LOADER_BY_MODALITY = {
  face: async () => (await import('./face/faceModality.js')).faceModality,
  hand: async () => (await import('./hand/handModality.js')).handModality,
  fingerprint: async () =>
    (await import('./fingerprint/fingerprintModality.js')).fingerprintModality,
};

/**
 * Resolves to the modality `name`. Each has the same interface:
 *
 * - `format` and `modelVersion` are stored with a template. One made under others is not compared.
 * - `maxImageSide`: a capture is scaled down to this many pixels.
 * - `extractFeatures(image)` returns, or resolves to, `{ template, … }`: the bytes to store, and
 *   whatever else a comparison needs of a probe. An unusable capture throws capture advice.
 * - `compareFeatures(template, features)` returns a score. `threshold` or more is a match.
 */
export function loadModality(name) {
  return LOADER_BY_MODALITY[name]();
}

/** Returns the features of the encoded image `bytes`. */
export async function extractCapture(modality, bytes) {
  return modality.extractFeatures(await decodeImage(bytes, modality.maxImageSide));
}
