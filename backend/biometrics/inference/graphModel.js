import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor4d, tidy } from '@tensorflow/tfjs-core';
import { readModelFile } from './modelFiles.js';

await setBackend('wasm');

/**
 * Loads a TensorFlow.js model that takes one RGB image with values in `inputRange`. Resolves to a
 * function from an image to the values of `outputNames`.
 */
export async function loadGraphModel(name, { inputRange: [min, max], outputNames }) {
  const [topology, weights] = await Promise.all([
    readModelFile(`${name}.json`),
    readModelFile(`${name}.bin`),
  ]);
  const model = loadGraphModelSync([JSON.parse(topology), new Uint8Array(weights).buffer]);

  return ({ data, width, height }) =>
    tidy(() => {
      const values = data.map((value) => min + (value * (max - min)) / 255);
      const outputs = model.execute(tensor4d(values, [1, height, width, 3]), outputNames);
      return [outputs].flat().map((output) => output.dataSync());
    });
}
