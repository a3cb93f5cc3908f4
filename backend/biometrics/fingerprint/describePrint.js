import { measureSquaredDistance, TWO_PI } from './geometry.js';
import { CELL_SIZE, decodeTemplate, GRID_SIZE } from './template.js';

const NEIGHBOR_COUNT = 10;

// Points on three rings around a minutia, as `{ radius, angle }`.
const SAMPLE_POINTS = [
  [28, 8],
  [52, 12],
  [76, 14],
].flatMap(([radius, count]) =>
  Array.from({ length: count }, (_, index) => ({ radius, angle: (TWO_PI * index) / count })),
);

/** Returns `getOrientation(x, y)`, which interpolates `cells` and gives NaN outside the print. */
function createOrientationSampler(cells) {
  const vectors = cells.map((angle) =>
    angle === null ? null : { cosine: Math.cos(2 * angle), sine: Math.sin(2 * angle) },
  );
  return function getOrientation(x, y) {
    const gridX = x / CELL_SIZE - 0.5;
    const gridY = y / CELL_SIZE - 0.5;
    const sum = { cosine: 0, sine: 0, weight: 0 };
    for (let row = Math.max(Math.floor(gridY), 0); row < Math.min(gridY + 1, GRID_SIZE); row++) {
      for (
        let column = Math.max(Math.floor(gridX), 0);
        column < Math.min(gridX + 1, GRID_SIZE);
        column++
      ) {
        const vector = vectors[row * GRID_SIZE + column];
        if (!vector) continue;
        const weight = (1 - Math.abs(gridX - column)) * (1 - Math.abs(gridY - row));
        sum.cosine += weight * vector.cosine;
        sum.sine += weight * vector.sine;
        sum.weight += weight;
      }
    }
    return sum.weight >= 0.5 ? Math.atan2(sum.sine, sum.cosine) / 2 : NaN;
  };
}

function sampleOrientations(minutia, getOrientation) {
  return Float32Array.from(SAMPLE_POINTS, ({ radius, angle }) => {
    const x = minutia.x + radius * Math.cos(minutia.angle + angle);
    const y = minutia.y + radius * Math.sin(minutia.angle + angle);
    return getOrientation(x, y) - minutia.angle;
  });
}

function listNeighbors(minutia, minutiae) {
  const [cosine, sine] = [Math.cos(minutia.angle), Math.sin(minutia.angle)];
  return minutiae
    .filter((other) => other !== minutia)
    .map((other) => ({
      x: (other.x - minutia.x) * cosine + (other.y - minutia.y) * sine,
      y: (other.y - minutia.y) * cosine - (other.x - minutia.x) * sine,
      angle: other.angle - minutia.angle,
      distance: Math.sqrt(measureSquaredDistance(minutia, other)),
    }))
    .sort((left, right) => left.distance - right.distance)
    .slice(0, NEIGHBOR_COUNT);
}

/**
 * Decodes a template and describes each minutia in its own frame, so that neither shift nor
 * rotation changes the description: the ridge `orientations` around it and its nearest `neighbors`.
 */
export function describePrint(template) {
  const { cells, minutiae } = decodeTemplate(template);
  const getOrientation = createOrientationSampler(cells);
  return {
    getOrientation,
    minutiae: minutiae.map((minutia) => ({
      orientations: sampleOrientations(minutia, getOrientation),
      neighbors: listNeighbors(minutia, minutiae),
      ...minutia,
    })),
  };
}
