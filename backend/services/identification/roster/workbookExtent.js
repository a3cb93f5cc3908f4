import { strFromU8, unzipSync } from 'fflate';

const MAX_ROW_COUNT = 200_000;
const MAX_CELL_COUNT = 3_000_000;

// The opening tag of a cell that has content. A cell that is only formatted closes itself.
const CELL_TAG_PATTERN =
  /<(?:\w{1,20}:)?c\s[^<>]{0,200}?\br=["']([A-Z]{1,9})(\d{1,9})["'][^<>]{0,200}(?<!\/)>/g;

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function measureSheet(xmlBytes) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits] of strFromU8(xmlBytes).matchAll(CELL_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return { rowCount, cellCount: rowCount * columnCount };
}

/** Returns whether an xlsx file's sheets, each from A1 to its furthest cell, are too large to load. */
export function exceedsMaxExtent(bytes) {
  const parts = unzipSync(bytes, { filter: ({ name }) => /sheet[^/]*\.xml$/i.test(name) });
  const sheets = Object.values(parts).map(measureSheet);
  const sumField = (name) => sheets.reduce((sum, sheet) => sum + sheet[name], 0);
  return sumField('rowCount') > MAX_ROW_COUNT || sumField('cellCount') > MAX_CELL_COUNT;
}
