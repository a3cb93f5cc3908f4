import sharp from 'sharp';
import { drawSample } from './drawSample.js';

/** Resolves to the JPEG of a sample. For Node; the capture stand-in uses a canvas. */
export function encodeSample(modality, options) {
  const sample = drawSample(modality, options);
  const { data, width, height } = sample;
  const image = data
    ? sharp(data, { raw: { width, height, channels: 4 } })
    : sharp(Buffer.from(sample));
  return image.jpeg({ quality: 85 }).toBuffer();
}
