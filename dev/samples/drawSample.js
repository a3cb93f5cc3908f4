import { drawFaceSample } from './faceSample.js';
import { drawFingerprintSample } from './fingerprintSample.js';
import { drawHandSample } from './handSample.js';

const DRAW_BY_MODALITY = {
  face: drawFaceSample,
  hand: drawHandSample,
  fingerprint: drawFingerprintSample,
};

const SEED_BY_PERSON = { same: 0, other: 1 };

/**
 * Returns a drawing as SVG text, or as RGBA `{ data, width, height }`. Each `captureSeed` gives
 * another pose. Drawings match if their `person` is equal; they say nothing about accuracy.
 */
export function drawSample(modality, { person = 'same', captureSeed }) {
  return DRAW_BY_MODALITY[modality]({ personSeed: SEED_BY_PERSON[person], captureSeed });
}
