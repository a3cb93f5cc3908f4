import { cropImage } from '../image/cropImage.js';
import { createSquareTransform, transformPoint } from '../image/transforms.js';
import { loadGraphModel } from './graphModel.js';

/**
 * Loads a MediaPipe landmark model. Resolves to a function that looks at one square of an image
 * and returns the `landmarks` in the image's coordinates, and the probability of their `presence`.
 */
export async function loadLandmarkModel(name, { inputSize, landmarkOutput, presenceOutput }) {
  const runModel = await loadGraphModel(name, {
    inputRange: [0, 1],
    outputNames: [landmarkOutput, presenceOutput],
  });

  return (image, square) => {
    const transform = createSquareTransform(square, inputSize);
    const [coordinates, [presence]] = runModel(cropImage(image, transform, inputSize));
    const landmarks = Array.from({ length: coordinates.length / 3 }, (_, index) =>
      transformPoint(transform, coordinates.subarray(3 * index, 3 * index + 2)),
    );
    return { landmarks, presence };
  };
}
