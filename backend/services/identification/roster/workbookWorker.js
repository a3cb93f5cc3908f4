import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';

// Numbers keep their stored digits: a long member code must not pass through a float.
const sheets = await readWorkbook(workerData, { parseNumber: (digits) => digits });

const formatCell = (value) => (value instanceof Date ? value.toJSON() : value?.toString()) ?? '';

parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(formatCell)) })),
);
