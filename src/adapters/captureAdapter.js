import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { CAPTURE_ASPECT_RATIO } from '../constants/capture.js';

const JPEG_QUALITY = 0.85;
const MAX_HEIGHT_BY_MODALITY = { face: 640, hand: 640, fingerprint: 960 };
// Without zoom, a fingertip fills the outline only nearer than a phone can focus.
const FINGERPRINT_ZOOM = 0.3;

function CameraPreview({ modality, ...cameraProps }) {
  const isCloseUp = modality === 'fingerprint';
  return (
    <CameraView zoom={isCloseUp ? FINGERPRINT_ZOOM : 0} enableTorch={isCloseUp} {...cameraProps} />
  );
}

/** Returns the centred part of the picture that the preview shows. */
function getVisibleRectangle(picture) {
  const height = Math.floor(Math.min(picture.height, picture.width / CAPTURE_ASPECT_RATIO));
  const width = Math.floor(height * CAPTURE_ASPECT_RATIO);
  const originX = Math.floor((picture.width - width) / 2);
  return { originX, originY: Math.floor((picture.height - height) / 2), width, height };
}

async function saveScaledCopy(picture, maxHeight) {
  const rectangle = getVisibleRectangle(picture);
  const manipulation = ImageManipulator.manipulate(picture)
    .crop(rectangle)
    .resize({ height: Math.min(maxHeight, rectangle.height) });
  const image = await manipulation.renderAsync().finally(() => manipulation.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
}

export function createCaptureAdapter({ Preview, deleteFile }) {
  return {
    Preview,

    /**
     * Resolves to a scaled-down JPEG, in base64, from `camera`, the ref of a `Preview`.
     * The full picture never leaves memory. The encoder always writes a file, which is deleted.
     */
    async takeImage(camera, modality) {
      const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
      const maxHeight = MAX_HEIGHT_BY_MODALITY[modality];
      const { uri, base64 } = await saveScaledCopy(picture, maxHeight).finally(() =>
        picture.release(),
      );
      deleteFile(uri);
      return base64;
    },
  };
}

export const captureAdapter = createCaptureAdapter({
  Preview: CameraPreview,
  deleteFile: (uri) => new File(uri).delete(),
});
