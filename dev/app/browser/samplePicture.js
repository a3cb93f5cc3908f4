import { drawSample } from '../../samples/drawSample.js';

const FILTER_BY_SOURCE = { dark: 'brightness(0.1)', blurred: 'blur(9px)' };

async function rasterizeSample(sample) {
  if (sample.data) return createImageBitmap(new ImageData(sample.data, sample.width));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(sample)}`;
  await image.decode();
  return image;
}

/** Resolves to the data URL of a new sample. `source` is `same`, `other`, `dark` or `blurred`. */
export async function createSamplePicture(modality, source) {
  const person = source === 'other' ? 'other' : 'same';
  const captureSeed = Math.floor(Math.random() * 2 ** 30);
  const image = await rasterizeSample(drawSample(modality, { person, captureSeed }));
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: image.width, height: image.height });
  const context = canvas.getContext('2d');
  context.drawImage(image, 0, 0);
  context.filter = FILTER_BY_SOURCE[source] ?? 'none';
  context.drawImage(canvas, 0, 0);
  return canvas.toDataURL();
}
