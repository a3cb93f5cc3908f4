import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { AppError } from '@tich/domain/errors';
import Papa from 'papaparse';
import { HEADER_SEARCH_ROW_COUNT } from './headerLayout.js';
import { countHeadings } from './headings.js';

const DELIMITERS = ['\t', ';', ',', '|'];

/** Title rows mislead Papa Parse's own guess, so the delimiter that reveals the header wins. */
function chooseDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const splitRowCount = data.filter((row) => row.length > 1).length;
    return Math.max(0, ...data.map(countHeadings)) * HEADER_SEARCH_ROW_COUNT + splitRowCount;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Returns the rows of delimited text: UTF-8, or the encoding that its byte order mark names. */
export function readTextRows(bytes) {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new AppError('rosterNotUnicode', 'bytes must be UTF-8, or UTF-16 with a byte order mark');
  }
  const { data, errors } = Papa.parse(text, { delimiter: chooseDelimiter(text) });
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new AppError('rosterUnclosedQuote', `row ${rowNumber}: ${errors[0].message}`, {
      rowNumber,
    });
  }
  return data;
}
