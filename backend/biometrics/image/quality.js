import { AppError } from '@tich/domain/errors';

const MIN_MEAN_LUMA = 35;
const MAX_MEAN_LUMA = 248;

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

const COARSE_STEP = 4;

function sumSquaredLaplacian({ data, width, height }, step) {
  let sum = 0;
  for (let y = COARSE_STEP; y < height - COARSE_STEP; y++) {
    for (let x = COARSE_STEP; x < width - COARSE_STEP; x++) {
      const index = y * width + x;
      const horizontal = data[index - step] + data[index + step];
      const vertical = data[index - step * width] + data[index + step * width];
      sum += (horizontal + vertical - 4 * data[index]) ** 2;
    }
  }
  return sum;
}

/**
 * Refuses a blurred grayscale image. Sharpness is the ratio of fine to coarse detail, so it
 * depends on neither contrast nor skin tone. It tends to 1/16 as the blur grows.
 */
export function checkSharpness(image, minSharpness) {
  const sharpness = Math.sqrt(
    sumSquaredLaplacian(image, 1) / (sumSquaredLaplacian(image, COARSE_STEP) + 1),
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
