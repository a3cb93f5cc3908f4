// Operations on single-channel images, `{ data: Float32Array, width, height }`.

const BOX_PASS_COUNT = 2;

/** Returns an image with the given dimensions whose pixels are `getValue(index, x, y)`. */
export function createImage({ width, height }, getValue) {
  const data = new Float32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) data[index] = getValue(index, x, y);
  }
  return { data, width, height };
}

function blurRowsAndTranspose({ data, width, height }, radius) {
  const output = new Float32Array(data.length);
  const weight = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let sum = data[rowStart] * (radius + 1);
    for (let x = 0; x < radius; x++) sum += data[rowStart + Math.min(x, width - 1)];
    for (let x = 0; x < width; x++) {
      sum += data[rowStart + Math.min(x + radius, width - 1)];
      sum -= data[rowStart + Math.max(x - radius - 1, 0)];
      output[x * height + y] = sum * weight;
    }
  }
  return { data: output, width: height, height: width };
}

/** Approximates a Gaussian blur, of sigma near `radius`, in a time independent of `radius`. */
export function applyBoxBlur(image, radius) {
  let blurred = image;
  for (let pass = 0; pass < 2 * BOX_PASS_COUNT; pass++)
    blurred = blurRowsAndTranspose(blurred, radius);
  return blurred;
}

export function subtractLocalMean(image, radius) {
  const localMean = applyBoxBlur(image, radius).data;
  return { ...image, data: image.data.map((value, index) => value - localMean[index]) };
}

/** Returns the value that `fraction` of `values` are below. */
export function computeQuantile(values, fraction) {
  return Float32Array.from(values).sort()[Math.floor(fraction * values.length)];
}
