// Draws a camera picture of a fingertip. The ridges are the cosine of a phase: a smooth term that
// gives the loop or whorl, plus one spiral of ±2π for each minutia. Lengths are in millimetres,
// from the centre of the finger pad.
import { createRandom } from './random.js';

const WIDTH = 480;
const HEIGHT = 640;
const PIXELS_PER_MM = 15;
const FINGER_HALF_WIDTH = 8;
const FINGERTIP_LENGTH = 12.5;
const MINUTIA_SPACING = 2.4;
const BACKGROUND_COLOR = [74, 92, 112];

function placeMinutiae(random) {
  const minutiae = [];
  const addJitter = (value) => value + random.between(-0.42, 0.42) * MINUTIA_SPACING;
  for (let y = -FINGERTIP_LENGTH; y < FINGERTIP_LENGTH; y += MINUTIA_SPACING) {
    for (let x = -FINGER_HALF_WIDTH + 1; x < FINGER_HALF_WIDTH; x += MINUTIA_SPACING) {
      const polarity = random.next() < 0.5 ? -1 : 1;
      if (random.next() < 0.7) minutiae.push({ x: addJitter(x), y: addJitter(y), polarity });
    }
  }
  return minutiae;
}

function createFinger(random) {
  const lightness = random.between(0.65, 1);
  return {
    skinColor: [232, 178, 150].map((channel) => channel * lightness),
    ridgePeriod: random.between(0.44, 0.52),
    coreX: random.between(-1.5, 1.5),
    coreY: random.between(-3, 1),
    slant: random.between(-0.5, 0.5),
    // Near 0 the ridges below the core run parallel, as in a loop. Near 1 they close into a whorl.
    closure: random.between(0.1, 0.9),
    minutiae: placeMinutiae(random),
  };
}

function createPose(random) {
  const angle = random.between(-0.2, 0.2);
  const pixelsPerMm = PIXELS_PER_MM * random.between(0.9, 1.15);
  return {
    centerX: WIDTH * random.between(0.46, 0.54),
    centerY: HEIGHT * random.between(0.46, 0.54),
    cosine: Math.cos(angle) / pixelsPerMm,
    sine: Math.sin(angle) / pixelsPerMm,
    exposure: random.between(0.8, 1),
    lightSlope: random.between(-0.015, 0.015),
  };
}

/** Returns the height of the skin at (x, y): 1 on a ridge and -1 in a valley. */
function computeRidgeHeight(finger, x, y) {
  const offsetY = y - finger.coreY;
  const offsetX = x - finger.coreX - finger.slant * Math.log1p(Math.exp(offsetY));
  const radius = Math.sqrt(offsetX ** 2 + (offsetY * (offsetY > 0 ? finger.closure : 0.95)) ** 2);
  const phase = (2 * Math.PI * radius) / finger.ridgePeriod;
  // Multiplying complex numbers adds their phases, at less cost than an arctangent per minutia.
  let real = Math.cos(phase);
  let imaginary = Math.sin(phase);
  for (const minutia of finger.minutiae) {
    const spiralX = x - minutia.x;
    const spiralY = (y - minutia.y) * minutia.polarity;
    const productReal = real * spiralX - imaginary * spiralY;
    imaginary = real * spiralY + imaginary * spiralX;
    real = productReal;
  }
  return real / Math.sqrt(real * real + imaginary * imaginary);
}

function shadePixel(finger, pose, column, row) {
  const x = (column - pose.centerX) * pose.cosine + (row - pose.centerY) * pose.sine;
  const y = (row - pose.centerY) * pose.cosine - (column - pose.centerX) * pose.sine;
  const squaredRadius = (x / FINGER_HALF_WIDTH) ** 2 + (Math.min(y, 0) / FINGERTIP_LENGTH) ** 4;
  if (squaredRadius >= 1) return { color: BACKGROUND_COLOR, brightness: pose.exposure };
  const shading = 0.6 + 0.35 * Math.sqrt(1 - squaredRadius) + pose.lightSlope * x;
  const relief = 1 + 0.09 * computeRidgeHeight(finger, x, y);
  return { color: finger.skinColor, brightness: pose.exposure * shading * relief };
}

/**
 * Returns `{ data, width, height }` in RGBA. `personSeed` fixes the ridges and the skin, and
 * `captureSeed` the position, distance, tilt, light and sensor noise.
 */
export function drawFingerprintSample({ personSeed, captureSeed }) {
  const finger = createFinger(createRandom(personSeed));
  const captureRandom = createRandom(captureSeed);
  const pose = createPose(captureRandom);
  const data = new Uint8ClampedArray(4 * WIDTH * HEIGHT).fill(255);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const { color, brightness } = shadePixel(
      finger,
      pose,
      index % WIDTH,
      Math.floor(index / WIDTH),
    );
    const noise = captureRandom.between(-6, 6);
    for (let channel = 0; channel < 3; channel++) {
      data[4 * index + channel] = color[channel] * brightness + noise;
    }
  }
  return { data, width: WIDTH, height: HEIGHT };
}
