// A template is a 22 × 22 grid of ridge orientations followed by up to 90 minutiae: 512 bytes.
//   cell, 4 bits:      0 outside the print, otherwise 1 + the orientation in steps of π/15
//   minutia, 3 bytes:  x / 2; y / 2; quality (2 high bits) and angle in steps of 2π/64
import { CANVAS_SIZE, FIELD_STEP, getFieldIndex, TWO_PI } from './geometry.js';

export const CELL_SIZE = 20;
export const GRID_SIZE = CANVAS_SIZE / CELL_SIZE;

const GRID_BYTE_COUNT = GRID_SIZE ** 2 / 2;
const MINUTIA_BYTE_COUNT = 3;
const MAX_MINUTIA_COUNT = 90;
const ORIENTATION_LEVEL_COUNT = 15;
const ANGLE_LEVEL_COUNT = 64;
const QUALITY_LEVEL_COUNT = 4;
const MIN_CELL_COVERAGE = 0.6;

function quantizeAngle(angle, period, levelCount) {
  return Math.round((angle / period + 1) * levelCount) % levelCount;
}

function getCellCenter(cellIndex) {
  return {
    x: ((cellIndex % GRID_SIZE) + 0.5) * CELL_SIZE,
    y: (Math.floor(cellIndex / GRID_SIZE) + 0.5) * CELL_SIZE,
  };
}

function encodeCell({ orientation, coverage }, cellIndex) {
  const { x, y } = getCellCenter(cellIndex);
  const index = getFieldIndex(x, y);
  if (coverage[index] < MIN_CELL_COVERAGE) return 0;
  return 1 + quantizeAngle(orientation[index], Math.PI, ORIENTATION_LEVEL_COUNT);
}

function encodeMinutia({ x, y, angle, quality }) {
  const qualityLevel = Math.min(Math.floor(quality * QUALITY_LEVEL_COUNT), QUALITY_LEVEL_COUNT - 1);
  return [
    Math.floor(x / FIELD_STEP),
    Math.floor(y / FIELD_STEP),
    qualityLevel * ANGLE_LEVEL_COUNT + quantizeAngle(angle, TWO_PI, ANGLE_LEVEL_COUNT),
  ];
}

function decodeMinutia([fieldX, fieldY, packedByte]) {
  return {
    x: (fieldX + 0.5) * FIELD_STEP,
    y: (fieldY + 0.5) * FIELD_STEP,
    angle: ((packedByte % ANGLE_LEVEL_COUNT) / ANGLE_LEVEL_COUNT) * TWO_PI,
    quality: (Math.floor(packedByte / ANGLE_LEVEL_COUNT) + 1) / QUALITY_LEVEL_COUNT,
  };
}

export function encodeTemplate(ridgeField, minutiae) {
  const gridBytes = Array.from(
    { length: GRID_BYTE_COUNT },
    (_, index) => encodeCell(ridgeField, 2 * index) | (encodeCell(ridgeField, 2 * index + 1) << 4),
  );
  return Buffer.from([
    ...gridBytes,
    ...minutiae.slice(0, MAX_MINUTIA_COUNT).flatMap(encodeMinutia),
  ]);
}

/** Returns `minutiae`, and `cells`: the orientation of each cell, or null outside the print. */
export function decodeTemplate(template) {
  const cells = Array.from({ length: GRID_SIZE ** 2 }, (_, cellIndex) => {
    const level = (template[cellIndex >> 1] >> (4 * (cellIndex % 2))) & 0x0f;
    return level === 0 ? null : ((level - 1) / ORIENTATION_LEVEL_COUNT) * Math.PI;
  });
  const minutiae = [];
  for (let offset = GRID_BYTE_COUNT; offset < template.length; offset += MINUTIA_BYTE_COUNT) {
    minutiae.push(decodeMinutia(template.subarray(offset, offset + MINUTIA_BYTE_COUNT)));
  }
  return { cells, minutiae };
}
