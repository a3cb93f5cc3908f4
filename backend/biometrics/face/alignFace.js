import { AppError } from '@tich/domain/errors';
import { cropImage } from '../image/cropImage.js';
import { convertToGrayscale } from '../image/grayscale.js';
import { checkExposure, checkFraming } from '../image/quality.js';
import {
  computeCentroid,
  fitSimilarityTransform,
  getBoundingSquare,
  measureDistance,
} from '../image/transforms.js';
import { loadLandmarkModel } from '../inference/landmarkModel.js';
import { detectFaces } from './detectFaces.js';

const ALIGNED_SIZE = 112;
const MIN_FACE_SIDE_PIXELS = 64;
const MIN_FACE_SIDE_FRACTION = 0.22;
// A smaller face is a bystander's, as in a queue.
const MAX_BYSTANDER_SIDE_RATIO = 0.85;
const MESH_MARGIN_FACTOR = 1.5;
const MIN_PRESENCE = 0.5;

// The eyes, the nose and the mouth's corners: their mesh landmarks, and ArcFace's positions.
const KEY_POINTS = [
  { meshIndexes: [33, 133, 159, 145], position: [38.29, 51.7] },
  { meshIndexes: [362, 263, 386, 374], position: [73.53, 51.5] },
  { meshIndexes: [1], position: [56.03, 71.74] },
  { meshIndexes: [61], position: [41.55, 92.37] },
  { meshIndexes: [291], position: [70.73, 92.2] },
];

const locateMesh = await loadLandmarkModel('facemesh', {
  inputSize: 192,
  landmarkOutput: 'Identity_2:0',
  presenceOutput: 'Identity_1:0',
});

function refuseMissingFace(image) {
  checkExposure(convertToGrayscale(image));
  throw new AppError('noFaceFound', 'image must show a face');
}

/** Returns the face nearest the image's centre, where the app draws its outline. */
function selectFace(image) {
  const frame = getBoundingSquare(image);
  const getOffset = ({ center }) => measureDistance(center, frame.center);
  const [face, ...otherFaces] = detectFaces(image).sort(
    (first, second) => getOffset(first) - getOffset(second),
  );
  if (!face) refuseMissingFace(image);
  if (otherFaces.some(({ side }) => side > face.side * MAX_BYSTANDER_SIDE_RATIO)) {
    throw new AppError('multipleFaces', 'image must show one face in the foreground');
  }
  const minSide = Math.max(MIN_FACE_SIDE_PIXELS, frame.side * MIN_FACE_SIDE_FRACTION);
  if (face.side < minSide) {
    throw new AppError('captureTooFar', `face must be at least ${minSide} pixels wide`);
  }
  return face;
}

/** Returns the face in `image` as the RGB crop that the embedding model takes. */
export function alignFace(image) {
  const face = selectFace(image);
  const { landmarks, presence } = locateMesh(image, {
    ...face,
    side: face.side * MESH_MARGIN_FACTOR,
  });
  if (presence < MIN_PRESENCE) refuseMissingFace(image);

  const points = KEY_POINTS.map(({ meshIndexes }) =>
    computeCentroid(meshIndexes.map((index) => landmarks[index])),
  );
  checkFraming(image, points);
  const positions = KEY_POINTS.map(({ position }) => position);
  return cropImage(image, fitSimilarityTransform(positions, points), ALIGNED_SIZE);
}
