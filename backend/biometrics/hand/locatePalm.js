import { AppError } from '@tich/domain/errors';
import { convertToGrayscale } from '../image/grayscale.js';
import { checkExposure } from '../image/quality.js';
import {
  computeCentroid,
  getBoundingSquare,
  measureAngle,
  measureDistance,
} from '../image/transforms.js';
import { loadLandmarkModel } from '../inference/landmarkModel.js';

const WRIST_INDEX = 0;
// From the index finger to the little finger.
const KNUCKLE_INDEXES = [5, 9, 13, 17];
const MIN_PRESENCE = 0.5;
const FRAME_MARGIN_FACTOR = 1.2;
const MIN_PALM_SIDE_PIXELS = 24;
const MIN_PALM_SIDE_FRACTION = 0.13;

// Squares on the axis from the wrist (0) to the knuckles (1), in units of that axis.
const HAND_REGION = { position: 0.95, side: 2.9 };
const PALM_REGION = { position: 0.52, side: 0.6 };

const locateLandmarks = await loadLandmarkModel('handlandmark-full', {
  inputSize: 224,
  landmarkOutput: 'Identity:0',
  presenceOutput: 'Identity_1:0',
});

function requireLandmarks(image, square) {
  const { landmarks, presence } = locateLandmarks(image, square);
  if (presence < MIN_PRESENCE) {
    checkExposure(convertToGrayscale(image));
    throw new AppError('noHandFound', 'image must show an open hand with the fingers up');
  }
  return landmarks;
}

function getSquare(landmarks, { position, side }) {
  const wrist = landmarks[WRIST_INDEX];
  const knuckles = computeCentroid(KNUCKLE_INDEXES.map((index) => landmarks[index]));
  return {
    center: wrist.map((coordinate, axis) => coordinate + (knuckles[axis] - coordinate) * position),
    side: measureDistance(wrist, knuckles) * side,
    angle: measureAngle(wrist, knuckles) + Math.PI / 2,
  };
}

function isThumbOnRight(landmarks) {
  const getAngle = (index) => measureAngle(landmarks[WRIST_INDEX], landmarks[index]);
  return Math.sin(getAngle(KNUCKLE_INDEXES[0]) - getAngle(KNUCKLE_INDEXES.at(-1))) > 0;
}

/**
 * Returns the `square` at the centre of the palm, and `isMirrored` for a thumb on the right. The
 * app's outline makes the hand fill the frame, so a first pass over the frame replaces a detector.
 */
export function locatePalm(image) {
  const frame = getBoundingSquare(image);
  const searchSquare = { ...frame, side: frame.side * FRAME_MARGIN_FACTOR };
  const firstPass = locateLandmarks(image, searchSquare).landmarks;
  const secondPass = requireLandmarks(image, getSquare(firstPass, HAND_REGION));
  const landmarks = firstPass.map((point, index) => computeCentroid([point, secondPass[index]]));

  const square = getSquare(landmarks, PALM_REGION);
  const minSide = Math.max(MIN_PALM_SIDE_PIXELS, frame.side * MIN_PALM_SIDE_FRACTION);
  if (square.side < minSide) {
    throw new AppError('captureTooFar', `palm must be at least ${minSide} pixels wide`);
  }
  return { square, isMirrored: isThumbOnRight(landmarks) };
}
