import { InferenceSession, Tensor, env } from 'onnxruntime-web';
import { readModelFile } from '../inference/modelFiles.js';

// An instance has one vCPU, and worker threads would keep a script's process alive.
env.wasm.numThreads = 1;

const session = await InferenceSession.create(await readModelFile('fr_feature.onnx'), {
  logSeverityLevel: 3,
});

/** Returns the embedding of an aligned RGB face. The model takes planar BGR. */
export async function embedFace({ data, width, height }) {
  const pixelCount = width * height;
  const planes = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane++) {
    for (let index = 0; index < pixelCount; index++) {
      planes[plane * pixelCount + index] = (data[3 * index + 2 - plane] - 127.5) / 128;
    }
  }
  const outputs = await session.run({
    [session.inputNames[0]]: new Tensor('float32', planes, [1, 3, height, width]),
  });
  return outputs[session.outputNames[0]].data;
}
