import { normalizePhone } from '@tich/domain/phone';

// Spreadsheets write ="0912" or '0912 to keep a leading zero.
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(?=[\d+])(.*)$/;
const PLACEHOLDER_PATTERN = /^(?:[-–—._/]*|#?n\/?a|null|none|nan|không(?: có)?|chưa có)$/i;

export function cleanCell(text) {
  return text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1$2');
}

/** Whether a phone or code cell is empty, or says that there is none. */
export function isPlaceholder(cell) {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Strips the "1." or "-" that starts a line of a typed list. */
export function removeListMarker(cell) {
  return cell.replace(/^(?:\d{1,5}[.)/]|[-•*]) ?(?=\p{L})/u, '');
}

export function isNameLike(cell) {
  return /^\p{L}[\p{L}\p{M} '’.-]*$/u.test(removeListMarker(cell));
}

/** Returns E.164, or null. A cell with words, such as "0912345678 (mẹ)", is not the member's. */
export function parsePhoneCell(cell) {
  const text = cell.normalize('NFKC');
  if (!/^[\d\s+().,\p{Pd}]{9,24}$/u.test(text)) return null;
  // A number format can add decimals: 912345678.00.
  return normalizePhone(text.replace(/^([\d,]{9,})[.,]00?$/, '$1').replace(/[^\d+]/g, ''));
}

/** Whether most of the filled cells of a column pass `predicate`. */
export function isColumnOf(rows, columnIndex, predicate) {
  const cells = rows.map((row) => row[columnIndex] ?? '').filter((cell) => !isPlaceholder(cell));
  return cells.filter(predicate).length > cells.length / 2;
}
