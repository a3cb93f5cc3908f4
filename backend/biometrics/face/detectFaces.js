import { cropImage } from '../image/cropImage.js';
import {
  createSquareTransform,
  getBoundingSquare,
  measureAngle,
  measureDistance,
  transformPoint,
} from '../image/transforms.js';
import { loadGraphModel } from '../inference/graphModel.js';

const INPUT_SIZE = 128;
// Per anchor: a logit, the box's centre and size, and six key points, of which the eyes are first.
const VALUES_PER_ANCHOR = 17;

const runDetector = await loadGraphModel('facemesh-detection-short', {
  inputRange: [-1, 1],
  outputNames: ['Identity:0'],
});

function createAnchors(stride, anchorsPerCell) {
  const cellsPerRow = INPUT_SIZE / stride;
  return Array.from({ length: cellsPerRow ** 2 * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    const cell = [cellIndex % cellsPerRow, Math.floor(cellIndex / cellsPerRow)];
    return cell.map((coordinate) => (coordinate + 0.5) * stride);
  });
}

// BlazeFace's two output layers.
const ANCHORS = [...createAnchors(8, 2), ...createAnchors(16, 6)];

function suppressOverlaps(candidates) {
  const faces = [];
  for (const candidate of candidates.toSorted((first, second) => second.logit - first.logit)) {
    const overlaps = (face) =>
      measureDistance(face.center, candidate.center) < Math.max(face.side, candidate.side) / 2;
    if (!faces.some(overlaps)) faces.push(candidate);
  }
  return faces;
}

/** Returns each face's square `{ center, side, angle }` in `image`. */
export function detectFaces(image) {
  const square = getBoundingSquare(image);
  const transform = createSquareTransform(square, INPUT_SIZE);
  const [output] = runDetector(cropImage(image, transform, INPUT_SIZE));

  const candidates = ANCHORS.flatMap(([anchorX, anchorY], anchorIndex) => {
    const values = output.subarray(anchorIndex * VALUES_PER_ANCHOR);
    if (values[0] < 0) return [];
    const getPoint = (offset) =>
      transformPoint(transform, [anchorX + values[offset], anchorY + values[offset + 1]]);
    return {
      logit: values[0],
      center: getPoint(1),
      side: (values[3] * square.side) / INPUT_SIZE,
      angle: measureAngle(getPoint(5), getPoint(7)),
    };
  });
  return suppressOverlaps(candidates);
}
