import { applyBoxBlur, computeQuantile, createImage, subtractLocalMean } from './filters.js';
import { CANVAS_SIZE, FIELD_SIZE, FIELD_STEP } from './geometry.js';

const EPSILON = 1e-4;

// Blur radii on the canvas.
const ILLUMINATION_RADIUS = 3;
const CONTRAST_RADIUS = 6;
const SHADING_RADIUS = 20;

// Blur radii on the field.
const FINE_RADIUS = 3;
const SMOOTHING_RADIUS = 1;
const COARSE_RADIUS = 9;
const MASK_RADIUS = 8;

const COARSE_WEIGHT = 0.4;
const REFERENCE_CONTRAST_QUANTILE = 0.85;
const MIN_RELATIVE_CONTRAST = 0.2;
const MIN_COHERENCE = 0.33;
const MAX_RELATIVE_SLOPE = 0.11;

function createField(getValue) {
  return createImage({ width: FIELD_SIZE, height: FIELD_SIZE }, getValue);
}

const getCanvasIndex = (fieldX, fieldY) => FIELD_STEP * (fieldY * CANVAS_SIZE + fieldX);

/** Removes the illumination and divides by the local contrast, leaving ridges of unit variance. */
function normalizeContrast(canvas) {
  const detail = subtractLocalMean(canvas, ILLUMINATION_RADIUS).data;
  const energy = applyBoxBlur(
    { ...canvas, data: detail.map((value) => value * value) },
    CONTRAST_RADIUS,
  );
  const contrast = energy.data.map((variance) => Math.sqrt(Math.max(variance, EPSILON)));
  return {
    ridges: { ...canvas, data: detail.map((value, index) => value / contrast[index]) },
    contrast,
  };
}

/** Returns the x and y derivatives of a canvas, per pixel, as two fields. */
function differentiateCanvas({ data }) {
  return [1, CANVAS_SIZE].map((stride) => {
    const getDerivative = (index) => (data[index + stride] - data[index - stride]) / 2;
    return createField((_, x, y) => (x > 0 && y > 0 ? getDerivative(getCanvasIndex(x, y)) : 0))
      .data;
  });
}

/** Returns the gradients as doubled angles, which can be averaged, with the coherence as length. */
function measureGradients(ridges) {
  const [gradientX, gradientY] = differentiateCanvas(applyBoxBlur(ridges, 1));
  const averageLocally = (getValue) => applyBoxBlur(createField(getValue), FINE_RADIUS).data;
  const energy = averageLocally((index) => gradientX[index] ** 2 + gradientY[index] ** 2 + EPSILON);
  return [
    averageLocally((index) => gradientX[index] ** 2 - gradientY[index] ** 2),
    averageLocally((index) => 2 * gradientX[index] * gradientY[index]),
  ].map((component) => component.map((value, index) => value / energy[index]));
}

/**
 * Returns 1 where the finger shows ridges and 0 elsewhere. An outline or the edge of a shadow is
 * coherent too, and would end every ridge that meets it; its step in brightness excludes it.
 */
function createRidgeMask({ canvas, contrast, coherence }, isFingerPixel) {
  const steps = applyBoxBlur(subtractLocalMean(canvas, SHADING_RADIUS), CONTRAST_RADIUS);
  const [slopeX, slopeY] = differentiateCanvas(steps);
  const ridgeContrast = createField((index, x, y) => {
    const localContrast = contrast[getCanvasIndex(x, y)];
    const isRidge =
      coherence[index] >= MIN_COHERENCE &&
      slopeX[index] ** 2 + slopeY[index] ** 2 <= (MAX_RELATIVE_SLOPE * localContrast) ** 2 &&
      isFingerPixel(x * FIELD_STEP, y * FIELD_STEP);
    return isRidge ? localContrast : 0;
  }).data;
  const minContrast =
    MIN_RELATIVE_CONTRAST *
    computeQuantile(ridgeContrast.filter(Boolean), REFERENCE_CONTRAST_QUANTILE);
  return createField((index) => (ridgeContrast[index] >= minContrast ? 1 : 0));
}

/** Where the local gradients have little weight, as at a crease, the surrounding ones prevail. */
function estimateOrientation(gradients, weights) {
  const [cosine, sine] = gradients.map((component) => {
    const weighted = createField((index) => component[index] * weights[index]);
    const fine = applyBoxBlur(weighted, SMOOTHING_RADIUS).data;
    return applyBoxBlur(weighted, COARSE_RADIUS).data.map(
      (coarse, index) => fine[index] + COARSE_WEIGHT * coarse,
    );
  });
  return cosine.map((value, index) => Math.atan2(sine[index], value) / 2);
}

/**
 * Analyses a canvas. Returns its contrast-normalised `ridges`, and two fields: `orientation`, the
 * angle across the ridges, and `coverage`, the share of the surrounding area that has ridges.
 */
export function computeRidgeField(canvas, isFingerPixel) {
  const { ridges, contrast } = normalizeContrast(canvas);
  const gradients = measureGradients(ridges);
  const coherence = gradients[0].map((cosine, index) =>
    Math.sqrt(cosine ** 2 + gradients[1][index] ** 2),
  );
  const ridgeMask = createRidgeMask({ canvas, contrast, coherence }, isFingerPixel);
  const weights = coherence.map((value, index) => value * ridgeMask.data[index]);
  return {
    ridges: ridges.data,
    orientation: estimateOrientation(gradients, weights),
    coverage: applyBoxBlur(ridgeMask, MASK_RADIUS).data,
  };
}
