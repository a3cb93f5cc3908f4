import { blurImage, computeQuantile, createImage } from './filters.js';
import { CANVAS_SIZE, FIELD_SIZE, FIELD_STEP } from './geometry.js';

const EPSILON = 1e-4;

// Blur radii on the canvas.
const ILLUMINATION_RADIUS = 3;
const CONTRAST_RADIUS = 6;

// Blur radii on the field.
const FINE_RADIUS = 3;
const SMOOTHING_RADIUS = 1;
const COARSE_RADIUS = 9;
const MASK_RADIUS = 8;

const COARSE_WEIGHT = 0.4;
const MIN_RELATIVE_CONTRAST = 0.2;
const MIN_COHERENCE = 0.33;

function createField(getValue) {
  return createImage({ width: FIELD_SIZE, height: FIELD_SIZE }, getValue);
}

const getCanvasIndex = (fieldX, fieldY) => FIELD_STEP * (fieldY * CANVAS_SIZE + fieldX);

/** Removes the illumination and divides by the local contrast, leaving ridges of unit variance. */
function normalizeContrast(canvas) {
  const illumination = blurImage(canvas, ILLUMINATION_RADIUS).data;
  const detail = canvas.data.map((luma, index) => luma - illumination[index]);
  const energy = blurImage(
    { ...canvas, data: detail.map((value) => value * value) },
    CONTRAST_RADIUS,
  );
  const contrast = energy.data.map((variance) => Math.sqrt(Math.max(variance, EPSILON)));
  return {
    ridges: { ...canvas, data: detail.map((value, index) => value / contrast[index]) },
    contrast,
  };
}

/** Returns the gradients as doubled angles, which can be averaged, with the coherence as length. */
function measureGradients(ridges) {
  const { data } = blurImage(ridges, 1);
  const [gradientX, gradientY] = [1, CANVAS_SIZE].map(
    (stride) =>
      createField((_, x, y) =>
        x > 0 && y > 0
          ? data[getCanvasIndex(x, y) + stride] - data[getCanvasIndex(x, y) - stride]
          : 0,
      ).data,
  );
  const averageLocally = (getValue) => blurImage(createField(getValue), FINE_RADIUS).data;
  const energy = averageLocally((index) => gradientX[index] ** 2 + gradientY[index] ** 2 + EPSILON);
  return [
    averageLocally((index) => gradientX[index] ** 2 - gradientY[index] ** 2),
    averageLocally((index) => 2 * gradientX[index] * gradientY[index]),
  ].map((component) => component.map((value, index) => value / energy[index]));
}

/** Where the local gradients are incoherent, as at a crease, the surrounding ones prevail. */
function estimateOrientation(gradients, coherence) {
  const [cosine, sine] = gradients.map((component) => {
    const weighted = createField((index) => component[index] * coherence[index]);
    const fine = blurImage(weighted, SMOOTHING_RADIUS).data;
    return blurImage(weighted, COARSE_RADIUS).data.map(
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
  const ridgeContrast = createField((index, x, y) =>
    coherence[index] >= MIN_COHERENCE && isFingerPixel(x * FIELD_STEP, y * FIELD_STEP)
      ? contrast[getCanvasIndex(x, y)]
      : 0,
  ).data;
  const minContrast = MIN_RELATIVE_CONTRAST * computeQuantile(ridgeContrast.filter(Boolean), 0.85);
  const ridgeMask = createField((index) => (ridgeContrast[index] >= minContrast ? 1 : 0));
  return {
    ridges: ridges.data,
    orientation: estimateOrientation(gradients, coherence),
    coverage: blurImage(ridgeMask, MASK_RADIUS).data,
  };
}
