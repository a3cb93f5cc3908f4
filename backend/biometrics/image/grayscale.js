/** Returns the luma (ITU-R BT.601) of an RGB image, in [0, 255]. */
export function convertToGrayscale({ data, width, height }) {
  const luma = new Float32Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    luma[index] =
      0.299 * data[3 * index] + 0.587 * data[3 * index + 1] + 0.114 * data[3 * index + 2];
  }
  return { data: luma, width, height };
}
