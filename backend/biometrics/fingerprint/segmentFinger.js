import { computeQuantile } from './filters.js';

const REFERENCE_OFFSETS = [-0.12, -0.08, -0.04, 0, 0.04, 0.08, 0.12];
const MAX_CHROMATICITY_DISTANCE = 0.07;

// Added to each channel, so that the noise of dark pixels does not read as colour.
const CHANNEL_OFFSET = 8;

function getChromaticity({ data, width }, x, y, channel) {
  const index = 3 * (Math.floor(y) * width + Math.floor(x));
  const sum = data[index] + data[index + 1] + data[index + 2];
  return (data[index + channel] + CHANNEL_OFFSET) / (sum + 3 * CHANNEL_OFFSET);
}

/**
 * Returns `isFingerPixel(x, y)` for an RGB image. The guide puts the finger at the centre, so the
 * finger is whatever has the centre's chromaticity, whatever the skin tone and the shading. All of
 * a grayscale image qualifies.
 */
export function segmentFinger(image) {
  const { width, height } = image;
  const referencePoints = REFERENCE_OFFSETS.flatMap((offsetY) =>
    REFERENCE_OFFSETS.map((offsetX) => [(0.5 + offsetX) * width, (0.5 + offsetY) * height]),
  );
  const [red, green] = [0, 1].map((channel) =>
    computeQuantile(
      referencePoints.map(([x, y]) => getChromaticity(image, x, y, channel)),
      0.5,
    ),
  );
  return function isFingerPixel(x, y) {
    if (x < 0 || y < 0 || x >= width || y >= height) return false;
    const redDifference = getChromaticity(image, x, y, 0) - red;
    const greenDifference = getChromaticity(image, x, y, 1) - green;
    return redDifference ** 2 + greenDifference ** 2 <= MAX_CHROMATICITY_DISTANCE ** 2;
  };
}
