/**
 * Samples a square of `size` pixels from an RGB or grayscale image through `transform`,
 * bilinearly. The edge pixels repeat outside the image.
 */
export function cropImage({ data, width, height }, [a, b, c, d, e, f], size) {
  const channelCount = data.length / (width * height);
  const crop = new Float32Array(size * size * channelCount);
  let cropIndex = 0;
  for (let y = 0.5; y < size; y++) {
    for (let x = 0.5; x < size; x++) {
      const sourceX = Math.min(Math.max(a * x + c * y + e - 0.5, 0), width - 1);
      const sourceY = Math.min(Math.max(b * x + d * y + f - 0.5, 0), height - 1);
      const left = Math.floor(sourceX);
      const top = Math.floor(sourceY);
      const weightX = sourceX - left;
      const weightY = sourceY - top;
      const stepX = weightX > 0 ? channelCount : 0;
      const stepY = weightY > 0 ? channelCount * width : 0;
      for (let channel = 0; channel < channelCount; channel++) {
        const index = (top * width + left) * channelCount + channel;
        const upper = data[index] * (1 - weightX) + data[index + stepX] * weightX;
        const lower = data[index + stepY] * (1 - weightX) + data[index + stepY + stepX] * weightX;
        crop[cropIndex++] = upper * (1 - weightY) + lower * weightY;
      }
    }
  }
  return { data: crop, width: size, height: size };
}
