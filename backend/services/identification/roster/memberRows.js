import { rosterMemberSchema } from '@tich/domain/schemas/identification';
import { isNameLike, isPlaceholder, parsePhoneCell, removeListMarker } from './cells.js';

// Totals, titles and signature lines. The accents matter: Tống is a family name.
const NOTE_PATTERN =
  /^(?:#|(?:tổng|tong (?:so|cong)|sĩ số|danh sách|ghi chú|lưu ý|người lập|giáo viên chủ nhiệm|gvcn|hiệu trưởng|(?:grand |sub)?total|notes?)(?:$|[\s:])|cộng:?$|\(ký|.{0,40}ngày.{1,8}tháng.{1,8}năm)/i;
const ROUNDED_NUMBER_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;

const hasContent = (cell) => /[\p{L}\p{N}]/u.test(cell ?? '');

function selectCells(row, { nameColumns, phoneColumn, codeColumn }) {
  const getOptionalCell = (index) => (isPlaceholder(row[index] ?? '') ? null : row[index]);
  const nameParts = nameColumns.map((index) => row[index]).filter(Boolean);
  return {
    fullName: removeListMarker(nameParts.join(' ')),
    phone: getOptionalCell(phoneColumn),
    memberCode: getOptionalCell(codeColumn),
  };
}

/** Returns `{ member }`, or the `cause` of the row's refusal with the offending `value`. */
function parseCells({ fullName, phone: phoneText, memberCode }) {
  if (!/\p{L}/u.test(fullName)) return { cause: 'missingName' };
  // Saving in a code page turns each letter that it lacks into a question mark.
  if (fullName.includes('?')) return { cause: 'damagedName' };
  const phone = phoneText && parsePhoneCell(phoneText);
  if (phoneText && !phone) return { cause: 'invalidPhone', value: phoneText };
  if (ROUNDED_NUMBER_PATTERN.test(memberCode)) return { cause: 'roundedCode', value: memberCode };
  const { data: member, error } = rosterMemberSchema.safeParse({ fullName, memberCode });
  if (error) return { cause: error.issues[0].path[0] === 'fullName' ? 'longName' : 'longCode' };
  return { member: { ...member, phone } };
}

/** Returns a function that refuses a member whose code or number an earlier row has. */
function createDuplicateCheck() {
  const rowNumberByKey = new Map();
  return ({ memberCode, phone }, rowNumber) => {
    const entries = [
      ['duplicateCode', memberCode && `code:${memberCode.toUpperCase()}`],
      ['duplicatePhone', phone],
    ].filter(([, key]) => key);
    const [cause, duplicateKey] = entries.find(([, key]) => rowNumberByKey.has(key)) ?? [];
    if (cause) return { cause, firstRowNumber: rowNumberByKey.get(duplicateKey) };
    for (const [, key] of entries) rowNumberByKey.set(key, rowNumber);
    return null;
  };
}

function isNoteRow(row, { fullName }) {
  const isPerson = isNameLike(fullName) && !NOTE_PATTERN.test(fullName);
  return !isPerson && NOTE_PATTERN.test(row.find(Boolean) ?? '');
}

function holdsNobody(row, cells, { headings, nameColumns: [nameColumn] }) {
  const isRepeatedHeader = cells.fullName && row[nameColumn] === headings[nameColumn];
  // An unused line of a form has its ordinal and nothing else.
  const isUnused = !Object.values(cells).some(hasContent) && row.filter(hasContent).length < 2;
  return isRepeatedHeader || isUnused;
}

/** Returns why a row's cells cannot be trusted to stand in their columns, or null. */
function checkRowShape(row, { headings, nameColumns }, isBelowNote) {
  if (headings.length === 0) return null;
  // An unquoted delimiter inside a name shifts the cells after it.
  const columnCount = Math.max(headings.length, nameColumns.at(-1) + 1);
  if (row.slice(columnCount).some(Boolean)) return { cause: 'extraCells' };
  // A lone name under a total is usually the signature of whoever made the list.
  const isLoneCell = headings.length > 1 && row.filter(Boolean).length === 1;
  return isBelowNote && isLoneCell ? { cause: 'belowList' } : null;
}

function describeError(rowNumber, { fullName }, { value = '', ...problem }) {
  return { rowNumber, ...problem, fullName: fullName.slice(0, 80), value: value.slice(0, 40) };
}

/** Reads the rows below the header. Each one about a person ends as a member or as an error. */
export function readMemberRows(rows, layout) {
  const findDuplicate = createDuplicateCheck();
  const members = [];
  const errors = [];
  let isBelowNote = false;

  for (let rowNumber = layout.firstRowIndex + 1; rowNumber <= rows.length; rowNumber++) {
    const row = rows[rowNumber - 1];
    const cells = selectCells(row, layout);
    if (isNoteRow(row, cells)) {
      isBelowNote = members.length > 0;
    } else if (!holdsNobody(row, cells, layout)) {
      const { member, ...refusal } = checkRowShape(row, layout, isBelowNote) ?? parseCells(cells);
      const problem = member ? findDuplicate(member, rowNumber) : refusal;
      if (problem) errors.push(describeError(rowNumber, cells, problem));
      else members.push({ ...member, rowNumber });
    }
  }
  return { members, errors };
}
