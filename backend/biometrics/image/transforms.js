// A transform `[a, b, c, d, e, f]` maps a point of a crop to a point of its source image, as in
// SVG: (x, y) → (ax + cy + e, bx + dy + f). A point is `[x, y]`, and a pixel's centre is at +0.5.

export function transformPoint([a, b, c, d, e, f], [x, y]) {
  return [a * x + c * y + e, b * x + d * y + f];
}

export function measureDistance([fromX, fromY], [toX, toY]) {
  return Math.hypot(toX - fromX, toY - fromY);
}

export function measureAngle([fromX, fromY], [toX, toY]) {
  return Math.atan2(toY - fromY, toX - fromX);
}

export function computeCentroid(points) {
  return [0, 1].map((axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length);
}

/** Maps a crop of `cropSize` pixels onto the source's square of `side`, turned by `angle` radians. */
export function createSquareTransform({ center, side, angle = 0 }, cropSize) {
  const a = (Math.cos(angle) * side) / cropSize;
  const b = (Math.sin(angle) * side) / cropSize;
  const half = cropSize / 2;
  return [a, b, -b, a, center[0] - (a - b) * half, center[1] - (a + b) * half];
}

/** Returns the smallest upright square that holds the whole image. */
export function getBoundingSquare({ width, height }) {
  return { center: [width / 2, height / 2], side: Math.max(width, height) };
}

/** Returns the rotation, scale and shift that map `cropPoints` onto `sourcePoints` in least squares. */
export function fitSimilarityTransform(cropPoints, sourcePoints) {
  const [cropX, cropY] = computeCentroid(cropPoints);
  const [sourceX, sourceY] = computeCentroid(sourcePoints);
  let dotSum = 0;
  let crossSum = 0;
  let normSum = 0;
  cropPoints.forEach((point, index) => {
    const [x, y] = [point[0] - cropX, point[1] - cropY];
    const [u, v] = [sourcePoints[index][0] - sourceX, sourcePoints[index][1] - sourceY];
    dotSum += x * u + y * v;
    crossSum += x * v - y * u;
    normSum += x * x + y * y;
  });
  const [a, b] = [dotSum / normSum, crossSum / normSum];
  return [a, b, -b, a, sourceX - a * cropX + b * cropY, sourceY - b * cropX - a * cropY];
}
