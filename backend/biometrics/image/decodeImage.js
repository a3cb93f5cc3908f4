import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_PIXEL_COUNT } from '@tich/domain/biometrics';
import { AppError } from '@tich/domain/errors';

// JPEG and PNG. The check keeps a caller's bytes away from sharp's other parsers, such as SVG's.
const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

function checkEncoding(bytes) {
  if (bytes.length > MAX_IMAGE_BYTE_COUNT) {
    throw new AppError(
      'imageTooLarge',
      `image must have at most ${MAX_IMAGE_BYTE_COUNT} bytes, received ${bytes.length}`,
    );
  }
  const header = bytes.toString('hex', 0, 8);
  if (!SIGNATURES.some((signature) => header.startsWith(signature))) {
    throw new AppError('imageUnreadable', 'image must be a JPEG or a PNG');
  }
}

// The decoder's own message is dropped, since it can quote the image's bytes.
function refuseCorruptImage() {
  throw new AppError('imageUnreadable', 'image must decode without errors');
}

/** Returns `{ data, width, height }`: upright, interleaved RGB, scaled down to fit `maxSide`. */
export async function decodeImage(bytes, maxSide) {
  checkEncoding(bytes);
  const { default: sharp } = await import('sharp');
  // libvips would keep recent images in its operation cache after the request.
  sharp.cache(false);

  const decoder = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await decoder.metadata().catch(refuseCorruptImage);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError(
      'imageTooLarge',
      `image must have at most ${MAX_IMAGE_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  const { data, info } = await decoder
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseCorruptImage);
  return { data, width: info.width, height: info.height };
}
