import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MAX_IMAGE_BYTE_COUNT } from '@tich/domain/biometrics';
import sharp from 'sharp';
import { decodeImage } from '../../backend/biometrics/image/decodeImage.js';

function createImage(width, height, background = '#808080') {
  return sharp({ create: { width, height, channels: 4, background } });
}

const jpeg = await createImage(400, 200).jpeg().toBuffer();
const padJpeg = (byteCount) => Buffer.concat([jpeg], byteCount);

describe('decodeImage', () => {
  const encodings = {
    JPEG: (image) => image.jpeg(),
    'greyscale JPEG': (image) => image.toColourspace('b-w').jpeg(),
    'CMYK JPEG': (image) => image.toColourspace('cmyk').jpeg(),
    'PNG with alpha': (image) => image.png(),
    'palette PNG': (image) => image.png({ palette: true }),
    '16-bit greyscale PNG': (image) => image.toColourspace('grey16').png(),
  };
  for (const [name, encode] of Object.entries(encodings)) {
    it(`scales a ${name} down to 8-bit RGB`, async () => {
      const { data, width, height } = await decodeImage(
        await encode(createImage(400, 200)).toBuffer(),
        100,
      );
      assert.deepEqual([width, height, data.length], [100, 50, 100 * 50 * 3]);
      assert.ok(data.every((value) => Math.abs(value - 128) < 16));
    });
  }

  it('applies the EXIF orientation, and does not enlarge', async () => {
    const bytes = await createImage(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height } = await decodeImage(bytes, 1000);
    assert.deepEqual([width, height], [200, 400]);
  });

  it('takes 2 MB and 16 megapixels, and no more', async () => {
    await decodeImage(padJpeg(MAX_IMAGE_BYTE_COUNT), 100);
    await decodeImage(await createImage(4000, 4000).jpeg().toBuffer(), 100);
    for (const bytes of [
      padJpeg(MAX_IMAGE_BYTE_COUNT + 1),
      await createImage(4000, 4001).png().toBuffer(),
    ]) {
      await assert.rejects(decodeImage(bytes, 100), { code: 'imageTooLarge' });
    }
  });

  const unreadableInputs = {
    'no bytes': Buffer.alloc(0),
    text: Buffer.from('not an image'),
    'an SVG': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'a signature alone': jpeg.subarray(0, 3),
    'a truncated JPEG': jpeg.subarray(0, jpeg.length - 200),
  };
  for (const [name, bytes] of Object.entries(unreadableInputs)) {
    it(`refuses ${name}`, () =>
      assert.rejects(decodeImage(bytes, 100), { code: 'imageUnreadable' }));
  }
});
