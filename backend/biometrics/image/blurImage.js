function createGaussianKernel(sigma) {
  const radius = Math.ceil(2.5 * sigma);
  const weights = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

/** Convolves each row with `kernel` and returns the transpose, so that two calls cover both axes. */
function convolveRows({ data, width, height }, kernel) {
  const radius = (kernel.length - 1) / 2;
  const output = new Float32Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) {
        sum += kernel[tap] * data[y * width + Math.min(Math.max(x + tap - radius, 0), width - 1)];
      }
      output[x * height + y] = sum;
    }
  }
  return { data: output, width: height, height: width };
}

/** Returns the Gaussian blur of a one-channel image. */
export function blurImage(image, sigma) {
  const kernel = createGaussianKernel(sigma);
  return convolveRows(convolveRows(image, kernel), kernel);
}
