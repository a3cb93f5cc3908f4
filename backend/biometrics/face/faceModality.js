import { convertToGrayscale } from '../image/grayscale.js';
import { checkExposure, checkSharpness } from '../image/quality.js';
import { alignFace } from './alignFace.js';
import { embedFace } from './embedFace.js';

const MIN_SHARPNESS = 0.1;

/** The cosine ignores scale, so the largest component takes the whole range of a signed byte. */
function quantizeEmbedding(embedding) {
  const scale = 127 / Math.max(...embedding.map(Math.abs));
  return Buffer.from(Int8Array.from(embedding, (value) => Math.round(value * scale)).buffer);
}

function computeCosine(first, second) {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let index = 0; index < first.length; index++) {
    product += first[index] * second[index];
    firstEnergy += first[index] ** 2;
    secondEnergy += second[index] ** 2;
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

export const faceModality = {
  format: 'embedding-int8',
  modelVersion: 'faceplugin-0.0.1',
  maxImageSide: 480,
  threshold: 0.6,

  async extractFeatures(image) {
    const face = alignFace(image);
    const grayscaleFace = convertToGrayscale(face);
    checkExposure(grayscaleFace);
    checkSharpness(grayscaleFace, MIN_SHARPNESS);
    return { template: quantizeEmbedding(await embedFace(face)) };
  },

  compareFeatures: (template, features) =>
    computeCosine(new Int8Array(template), new Int8Array(features.template)),
};
