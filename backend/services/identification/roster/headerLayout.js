import { AppError } from '@tich/domain/errors';
import { isColumnOf, isNameLike } from './cells.js';
import { classifyHeading, countHeadings, isRelativeHeading } from './headings.js';

export const HEADER_SEARCH_ROW_COUNT = 50;

const NAME_FIELDS = ['fullName', 'familyName', 'middleName', 'givenName'];

const isOneWord = (cell) => !cell.includes(' ');
const isKnownHeading = (cell) => classifyHeading(cell) !== null || isRelativeHeading(cell);

/**
 * Whether two rows form one header: `upperRow` has a merged cell, which reads as a heading followed
 * by empty cells, and `lowerRow` has a heading under one of those.
 */
function isTwoRowHeader(upperRow = [], lowerRow = []) {
  // A given name such as Ba reads as a heading too, so the rest of the row decides.
  const hasPerson = lowerRow.some(
    (cell, index) =>
      classifyHeading(upperRow[index]) && /[\d ]/.test(cell) && !isKnownHeading(cell),
  );
  return (
    upperRow.some(isKnownHeading) &&
    !hasPerson &&
    lowerRow.some((cell, index) => !upperRow[index] && isKnownHeading(cell))
  );
}

/** Returns the indexes of the header's upper and lower row, which are equal for a plain header. */
function locateHeader(rows) {
  const counts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countHeadings);
  const index = counts.indexOf(Math.max(1, ...counts));
  if (index < 0) return null;
  if (isTwoRowHeader(rows[index], rows[index + 1])) return [index, index + 1];
  return isTwoRowHeader(rows[index - 1], rows[index]) ? [index - 1, index] : [index, index];
}

function describeColumns(upperRow, lowerRow) {
  let group = '';
  let followsRelative = false;
  return Array.from({ length: Math.max(upperRow.length, lowerRow.length) }, (_, index) => {
    group = upperRow[index] || group;
    const heading = lowerRow[index] || upperRow[index] || '';
    const match = classifyHeading(heading);
    if (isRelativeHeading(group) || isRelativeHeading(heading)) {
      followsRelative = true;
      return { index, heading: heading && heading !== group ? `${group}: ${heading}` : heading };
    }
    if (match?.field.endsWith('Name')) followsRelative = false;
    // In "Họ tên mẹ | SĐT", the number is the mother's.
    const isRelativePhone = followsRelative && match?.field === 'phone' && !match.namesPerson;
    return { index, heading, ...(isRelativePhone ? null : match) };
  });
}

function chooseColumn(columns, field) {
  const [best, next] = columns
    .filter((column) => column.field === field)
    .sort((left, right) => left.rank - right.rank);
  if (next && next.rank === best.rank) {
    throw new AppError(
      'rosterColumnAmbiguous',
      `columns ${best.index + 1} and ${next.index + 1} both hold ${field}`,
      { firstHeading: best.heading, secondHeading: next.heading },
    );
  }
  return best?.index;
}

/** "Họ và tên" is often one heading over two columns, the second of which has the given name. */
function isNameContinued(sampleRows, index) {
  const namedRows = sampleRows.filter((row) => row[index]);
  const continuedRows = namedRows.filter((row) => {
    const nextCell = row[index + 1] ?? '';
    return isNameLike(nextCell) && isOneWord(nextCell) && !row[index].endsWith(` ${nextCell}`);
  });
  return continuedRows.length > namedRows.length / 2;
}

function chooseNameColumns(columns, sampleRows) {
  const [fullName, familyName, middleName, givenName] = NAME_FIELDS.map((field) =>
    chooseColumn(columns, field),
  );
  const index = fullName ?? givenName;
  // A column that says "Học sinh" on row after row holds roles, and that row was no header.
  if (index === undefined || isColumnOf(sampleRows, index, classifyHeading)) return [];

  const isNextColumnFree = givenName === index + 1 || !columns[index + 1]?.heading;
  if (isNextColumnFree && isNameContinued(sampleRows, index)) return [index, index + 1];
  const holdsGivenNames = index === givenName || isColumnOf(sampleRows, index, isOneWord);
  const precedingColumns = holdsGivenNames ? [familyName, middleName] : [];
  return [...precedingColumns.filter(Number.isInteger), index];
}

/**
 * Returns where a sheet with a header keeps its members, or null if it has no header:
 * `firstRowIndex`, `headings`, and the column indexes `nameColumns`, `phoneColumn`, `codeColumn`.
 */
export function findHeaderLayout(rows) {
  const [upperIndex, lowerIndex] = locateHeader(rows) ?? [];
  if (lowerIndex === undefined) return null;
  const columns = describeColumns(rows[upperIndex], rows[lowerIndex]);
  const firstRowIndex = lowerIndex + 1;
  const sampleRows = rows.slice(firstRowIndex, firstRowIndex + HEADER_SEARCH_ROW_COUNT);
  return {
    firstRowIndex,
    headings: columns.map(({ heading }) => heading),
    nameColumns: chooseNameColumns(columns, sampleRows),
    phoneColumn: chooseColumn(columns, 'phone'),
    codeColumn: chooseColumn(columns, 'memberCode'),
  };
}
