import {
  CANVAS_SIZE,
  FIELD_SIZE,
  FIELD_STEP,
  getFieldIndex,
  RIDGE_PERIOD,
  TWO_PI,
} from './geometry.js';

const KERNEL_COUNT = 32;
const KERNEL_RADIUS = 12;
const SIGMA_ACROSS = 3.5;
const SIGMA_ALONG = 5;
const MIN_KERNEL_WEIGHT = 0.06;
const MIN_COVERAGE = 0.4;

function createGaborKernel(angle) {
  const taps = [];
  for (let y = -KERNEL_RADIUS; y <= KERNEL_RADIUS; y++) {
    for (let x = -KERNEL_RADIUS; x <= KERNEL_RADIUS; x++) {
      const across = x * Math.cos(angle) + y * Math.sin(angle);
      const along = y * Math.cos(angle) - x * Math.sin(angle);
      const weight = Math.exp(-((across / SIGMA_ACROSS) ** 2 + (along / SIGMA_ALONG) ** 2) / 2);
      const phase = (-TWO_PI * across) / RIDGE_PERIOD;
      if (weight >= MIN_KERNEL_WEIGHT) taps.push({ offset: y * CANVAS_SIZE + x, weight, phase });
    }
  }
  // Ideal ridges of unit variance give a response of amplitude 1.
  const gain = Math.SQRT2 / taps.reduce((sum, { weight }) => sum + weight, 0);
  return {
    offsets: Int32Array.from(taps, ({ offset }) => offset),
    realWeights: Float32Array.from(taps, ({ weight, phase }) => gain * weight * Math.cos(phase)),
    imaginaryWeights: Float32Array.from(
      taps,
      ({ weight, phase }) => gain * weight * Math.sin(phase),
    ),
  };
}

// Both ends of [-π/2, π/2] have a kernel, since their phases run in opposite directions.
const KERNELS = Array.from({ length: KERNEL_COUNT + 1 }, (_, index) =>
  createGaborKernel(Math.PI * (index / KERNEL_COUNT - 0.5)),
);

/**
 * Demodulates the ridges with complex Gabor filters steered by the orientation. Returns two fields:
 * `phase`, which grows by 2π per ridge in the direction of the orientation, and `amplitude`.
 */
export function computeRidgePhase({ ridges, orientation, coverage }) {
  const phase = new Float32Array(FIELD_SIZE ** 2);
  const amplitude = new Float32Array(FIELD_SIZE ** 2);
  for (let y = KERNEL_RADIUS; y < CANVAS_SIZE - KERNEL_RADIUS; y += FIELD_STEP) {
    for (let x = KERNEL_RADIUS; x < CANVAS_SIZE - KERNEL_RADIUS; x += FIELD_STEP) {
      const index = getFieldIndex(x, y);
      if (coverage[index] < MIN_COVERAGE) continue;
      const kernelIndex = Math.round((orientation[index] / Math.PI + 0.5) * KERNEL_COUNT);
      const { offsets, realWeights, imaginaryWeights } = KERNELS[kernelIndex];
      const canvasIndex = y * CANVAS_SIZE + x;
      let real = 0;
      let imaginary = 0;
      for (let tap = 0; tap < offsets.length; tap++) {
        const value = ridges[canvasIndex + offsets[tap]];
        real += value * realWeights[tap];
        imaginary += value * imaginaryWeights[tap];
      }
      phase[index] = Math.atan2(imaginary, real);
      amplitude[index] = Math.sqrt(real ** 2 + imaginary ** 2);
    }
  }
  return { phase, amplitude };
}
