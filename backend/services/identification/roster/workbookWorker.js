import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';
import { exceedsMaxExtent } from './workbookExtent.js';

const formatCell = (value) => (value instanceof Date ? value.toJSON() : value?.toString()) ?? '';

async function readSheets(bytes) {
  // Numbers keep their stored digits: a long member code must not pass through a float.
  const sheets = await readWorkbook(bytes, { parseNumber: (digits) => digits });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(formatCell)),
  }));
}

// The library fills in every empty cell, so one far-away cell would take seconds to exhaust the heap.
parentPort.postMessage(exceedsMaxExtent(workerData) ? null : await readSheets(workerData));
