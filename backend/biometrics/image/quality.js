import { AppError } from '@tich/domain/errors';

const MIN_MEAN_LUMA = 35;
const MAX_MEAN_LUMA = 248;
const COARSE_STEP = 4;
// What 8-bit rounding and JPEG compression add to the fine detail of a smooth image.
const NOISE_ENERGY = 3;

/** Refuses a grayscale image that is too dark or too bright to hold detail. */
export function checkExposure({ data }) {
  const meanLuma = data.reduce((sum, luma) => sum + luma, 0) / data.length;
  if (meanLuma < MIN_MEAN_LUMA) {
    throw new AppError('captureTooDark', `mean luma must be at least ${MIN_MEAN_LUMA}`);
  }
  if (meanLuma > MAX_MEAN_LUMA) {
    throw new AppError('captureTooBright', `mean luma must be at most ${MAX_MEAN_LUMA}`);
  }
}

/** Returns the mean square of the Laplacian over neighbours `step` pixels away. */
function measureDetailEnergy({ data, width, height }, step) {
  let sum = 0;
  for (let y = COARSE_STEP; y < height - COARSE_STEP; y++) {
    for (let x = COARSE_STEP; x < width - COARSE_STEP; x++) {
      const index = y * width + x;
      const horizontal = data[index - step] + data[index + step];
      const vertical = data[index - step * width] + data[index + step * width];
      sum += (horizontal + vertical - 4 * data[index]) ** 2;
    }
  }
  return sum / ((width - 2 * COARSE_STEP) * (height - 2 * COARSE_STEP));
}

/**
 * Refuses a blurred grayscale image. Sharpness is the ratio of fine to coarse detail, so it
 * depends little on contrast or skin tone.
 */
export function checkSharpness(image, minSharpness) {
  const fineEnergy = Math.max(measureDetailEnergy(image, 1) - NOISE_ENERGY, 0);
  const sharpness = Math.sqrt(
    fineEnergy / (measureDetailEnergy(image, COARSE_STEP) + NOISE_ENERGY),
  );
  if (sharpness < minSharpness) {
    throw new AppError('captureBlurred', `sharpness must be at least ${minSharpness}`);
  }
}

/** Refuses a capture in which any of `points` lies outside the image. */
export function checkFraming({ width, height }, points) {
  if (points.some(([x, y]) => x < 0 || y < 0 || x > width || y > height)) {
    throw new AppError('captureCutOff', `landmarks must lie inside the ${width}x${height} image`);
  }
}
