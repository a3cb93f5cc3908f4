import Papa from 'papaparse';

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r\n])/;

/**
 * Serialises `rows`, arrays of cells, as CSV. A string that a spreadsheet would evaluate gets a
 * leading apostrophe; numbers stay numbers.
 */
export function createCsv(rows) {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
