import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Ignored by git, and filled by `scripts/fetchModels.js`. */
export const MODEL_DIRECTORY = fileURLToPath(new URL('../../models/', import.meta.url));

export function readModelFile(fileName) {
  return readFile(join(MODEL_DIRECTORY, fileName)).catch((cause) => {
    throw new Error(`model ${fileName} is unreadable; run node backend/scripts/fetchModels.js`, {
      cause,
    });
  });
}
