import { isColumnOf, isNameLike, parsePhoneCell } from './cells.js';

const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 50;

/** A code has a digit. A short number is a row's ordinal, and a date has two separators. */
function isCodeLike(cell) {
  return /^(?=.*\d)[\p{L}\d_-]+$/u.test(cell) && !/^\d{1,4}$|^\d+-\d+-\d+$/.test(cell);
}

function isMostlyDistinct(rows, columnIndex) {
  const cells = rows.map((row) => row[columnIndex]).filter(Boolean);
  return new Set(cells).size > cells.length * 0.75;
}

/**
 * Returns the layout of rows without a header, as pasted ones often are, from their content. Where
 * two columns could hold the same field it finds no name column, and the user adds a header.
 */
export function inferContentLayout(rows) {
  const sampleRows = rows.filter((row) => row.some(Boolean)).slice(0, SAMPLE_ROW_COUNT);
  const findColumns = (predicate) =>
    Array.from({ length: MAX_COLUMN_COUNT }, (_, index) => index).filter((index) =>
      isColumnOf(sampleRows, index, predicate),
    );
  const nameColumns = findColumns(isNameLike);
  const phoneColumns = findColumns(parsePhoneCell);
  const codeColumns = findColumns(isCodeLike).filter(
    (index) => !phoneColumns.includes(index) && isMostlyDistinct(sampleRows, index),
  );
  const isAmbiguous = [nameColumns, phoneColumns, codeColumns].some(({ length }) => length > 1);
  return {
    firstRowIndex: 0,
    headings: [],
    nameColumns: isAmbiguous ? [] : nameColumns,
    phoneColumn: phoneColumns[0],
    codeColumn: codeColumns[0],
  };
}
