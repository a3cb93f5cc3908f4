import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { AppError } from '@tich/domain/errors';
import { unzipSync } from 'fflate';

const MAX_UNPACKED_BYTE_COUNT = 80 * 1024 * 1024;
const MAX_HEAP_MB = 256;

function measureUnpackedSize(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Returns the sheets, or null if their extent is too large. The worker bounds the heap. */
async function readInWorker(bytes) {
  const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    execArgv: [],
  });
  const [sheets] = await once(worker, 'message');
  return sheets;
}

/** Returns an xlsx file's sheets as `[{ name, rows }]`, with every cell as text. */
export async function readWorkbookSheets(bytes) {
  try {
    const sheets =
      measureUnpackedSize(bytes) <= MAX_UNPACKED_BYTE_COUNT && (await readInWorker(bytes));
    if (sheets) return sheets;
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new AppError('rosterFormatUnsupported', `bytes must be an xlsx file: ${error.name}`);
    }
  }
  throw new AppError(
    'rosterTooLarge',
    `the workbook must unpack to ${MAX_UNPACKED_BYTE_COUNT} bytes and load in ${MAX_HEAP_MB} MB`,
  );
}
