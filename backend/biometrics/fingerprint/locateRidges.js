import { cropImage } from '../image/cropImage.js';
import { computeCentroid, createSquareTransform } from '../image/transforms.js';
import { applyBoxBlur, computeQuantile } from './filters.js';

const PATCH_SIZE = 56;
const PATCH_COUNT = 300;
const MIN_PURITY = 0.35;
const MIN_AMPLITUDE = 1;
const MIN_RIDGE_PATCH_COUNT = 8;
const MAX_PERIOD_RATIO = 1.35;

// From 3.5 to 24 pixels, in steps of 4%.
const CANDIDATE_PERIODS = Array.from({ length: 50 }, (_, index) => 3.5 * 1.04 ** index);
const HANN_WINDOW = Array.from(
  { length: PATCH_SIZE },
  (_, x) => (2 * Math.sin((Math.PI * (x + 0.5)) / PATCH_SIZE) ** 2) / PATCH_SIZE,
);
const SINUSOIDS = CANDIDATE_PERIODS.map((period) =>
  [Math.cos, Math.sin].map((wave) =>
    HANN_WINDOW.map((weight, x) => weight * wave((2 * Math.PI * x) / period)),
  ),
);

function computeDotProduct(left, right) {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

/** Returns the angle of the dominant gradient in the patch around `center`. */
function measureGradientAngle({ data, width }, [centerX, centerY]) {
  const radius = PATCH_SIZE / 4;
  let cosineSum = 0;
  let sineSum = 0;
  for (let y = centerY - radius; y < centerY + radius; y++) {
    for (let index = y * width + centerX - radius; index < y * width + centerX + radius; index++) {
      const gradientX = data[index + 1] - data[index - 1];
      const gradientY = data[index + width] - data[index - width];
      cosineSum += gradientX * gradientX - gradientY * gradientY;
      sineSum += 2 * gradientX * gradientY;
    }
  }
  return Math.atan2(sineSum, cosineSum) / 2;
}

/** Returns the luma across the ridges, averaged along them, with zero mean. */
function computeProfile(image, center, angle) {
  const transform = createSquareTransform({ center, side: PATCH_SIZE, angle }, PATCH_SIZE);
  const { data } = cropImage(image, transform, PATCH_SIZE);
  const rowCount = PATCH_SIZE / 2;
  const profile = new Array(PATCH_SIZE).fill(0);
  for (let y = rowCount / 2; y < PATCH_SIZE - rowCount / 2; y++) {
    for (let x = 0; x < PATCH_SIZE; x++) profile[x] += data[y * PATCH_SIZE + x] / rowCount;
  }
  const mean = computeDotProduct(profile, HANN_WINDOW);
  return profile.map((luma) => luma - mean);
}

/** Returns the period of the sinusoid that dominates `profile`, or null if none does. */
function measurePeriod(profile) {
  const amplitudes = SINUSOIDS.map(
    ([cosine, sine]) =>
      2 * Math.hypot(computeDotProduct(profile, cosine), computeDotProduct(profile, sine)),
  );
  const peakAmplitude = Math.max(...amplitudes);
  const period = CANDIDATE_PERIODS[amplitudes.indexOf(peakAmplitude)];
  const variance = computeDotProduct(
    profile.map((luma) => luma * luma),
    HANN_WINDOW,
  );
  // An edge or a gradient of light peaks at the longest candidate.
  const isPeriodic =
    period < CANDIDATE_PERIODS.at(-1) &&
    peakAmplitude >= MIN_AMPLITUDE &&
    peakAmplitude ** 2 / 2 >= MIN_PURITY * variance;
  return isPeriodic ? period : null;
}

function listPatchCenters({ width, height }) {
  const margin = PATCH_SIZE / 2;
  const step = Math.ceil(Math.sqrt((width * height) / PATCH_COUNT));
  const centers = [];
  for (let y = margin; y < height - margin; y += step) {
    for (let x = margin; x < width - margin; x += step) centers.push([x, y]);
  }
  return centers;
}

/**
 * Returns the `center` of the ridges in a grayscale image and their mean `period` in pixels, which
 * gives the scale of a capture taken from an unknown distance. Returns null if it has no ridges.
 */
export function locateRidges(image, isFingerPixel) {
  const smoothImage = applyBoxBlur(image, 1);
  const patches = listPatchCenters(image)
    .filter((center) => isFingerPixel(...center))
    .map((center) => {
      const angle = measureGradientAngle(smoothImage, center);
      return { center, period: measurePeriod(computeProfile(image, center, angle)) };
    })
    .filter(({ period }) => period !== null);
  const medianPeriod = computeQuantile(
    patches.map(({ period }) => period),
    0.5,
  );
  const inliers = patches.filter(
    ({ period }) => Math.abs(Math.log(period / medianPeriod)) <= Math.log(MAX_PERIOD_RATIO),
  );
  if (inliers.length < MIN_RIDGE_PATCH_COUNT) return null;
  return {
    center: computeCentroid(inliers.map(({ center }) => center)),
    period: inliers.reduce((sum, { period }) => sum + period, 0) / inliers.length,
  };
}
