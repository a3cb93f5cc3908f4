import { AppError } from '@tich/domain/errors';
import { MAX_ROSTER_BYTE_COUNT, MAX_ROSTER_ROW_COUNT } from '@tich/domain/identification';
import { cleanCell } from './cells.js';
import { inferContentLayout } from './contentLayout.js';
import { HEADER_SEARCH_ROW_COUNT, findHeaderLayout } from './headerLayout.js';
import { countHeadings } from './headings.js';
import { readMemberRows } from './memberRows.js';
import { readTextRows } from './readTextRows.js';
import { readWorkbookSheets } from './readWorkbookSheets.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const TEXT_FILE_NAME_PATTERN = /^[^.]*$|\.(?:csv|tsv|tab|txt|text)$/i;

const isFilled = (row) => row.some((cell) => cell.trim());

function readSheets(bytes, fileName) {
  if (bytes.length > MAX_ROSTER_BYTE_COUNT) {
    throw new AppError(
      'rosterTooLarge',
      `bytes.length must be at most ${MAX_ROSTER_BYTE_COUNT}, received ${bytes.length}`,
    );
  }
  if (bytes.length === 0) return [];
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readWorkbookSheets(bytes);
  if (TEXT_FILE_NAME_PATTERN.test(fileName)) return [{ name: fileName, rows: readTextRows(bytes) }];
  throw new AppError('rosterFormatUnsupported', 'the file must be xlsx, CSV or text');
}

function chooseSheet(sheets, sheetName) {
  const hasHeader = ({ rows }) => rows.slice(0, HEADER_SEARCH_ROW_COUNT).some(countHeadings);
  const sheet =
    sheets.find(({ name }) => name === sheetName) ?? sheets.find(hasHeader) ?? sheets[0];
  if (!sheet) throw new AppError('rosterEmpty', 'the file must hold at least one row');
  return sheet;
}

function checkRowCount(rowCount) {
  if (rowCount > MAX_ROSTER_ROW_COUNT) {
    throw new AppError(
      'rosterTooManyRows',
      `a roster must have at most ${MAX_ROSTER_ROW_COUNT} rows of members`,
    );
  }
}

function listIgnoredHeadings({ headings, nameColumns, phoneColumn, codeColumn }) {
  const usedColumns = [...nameColumns, phoneColumn, codeColumn];
  return headings.filter((heading, index) => heading && !usedColumns.includes(index));
}

/**
 * Reads a list of people from an xlsx, CSV or text file. Resolves to `members`, each
 * `{ fullName, phone, memberCode, rowNumber }`, and `errors`, each `{ rowNumber, cause, … }`; row
 * numbers are those that a spreadsheet shows. Rejects with an AppError if the file as a whole is
 * unusable. Of a workbook it reads the sheet `sheetName`, or else the first with a header.
 */
export async function parseRoster(bytes, fileName, sheetName) {
  const sheets = (await readSheets(bytes, fileName)).filter(({ rows }) => rows.some(isFilled));
  const sheet = chooseSheet(sheets, sheetName);
  checkRowCount(sheet.rows.filter(isFilled).length - 2 * HEADER_SEARCH_ROW_COUNT);

  const rows = sheet.rows.map((row) => row.map(cleanCell));
  const layout = findHeaderLayout(rows) ?? inferContentLayout(rows);
  if (layout.nameColumns.length === 0) {
    throw new AppError('rosterNameColumnMissing', 'the header must name a column of full names');
  }
  const { members, errors } = readMemberRows(rows, layout);
  const rowCount = members.length + errors.length;
  if (rowCount === 0) throw new AppError('rosterEmpty', 'the header must have rows below it');
  checkRowCount(rowCount);
  return {
    members,
    errors,
    ignoredHeadings: listIgnoredHeadings(layout),
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
  };
}
