import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function createCellXml(value, address) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function createRowXml(row, rowIndex) {
  const cells = row.map((value, index) =>
    createCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns the bytes of an xlsx file. Each sheet is an array of rows, or the XML of its rows. */
export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName);
  const joinSheets = (createXml) => sheets.map(([name], index) => createXml(name, index)).join('');
  const xmlByPath = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${joinSheets(
      (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets(
      (_name, index) =>
        `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    )}</Relationships>`,
  };
  sheets.forEach(([, rows], index) => {
    const rowsXml = Array.isArray(rows) ? rows.map(createRowXml).join('') : rows;
    xmlByPath[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  const entries = Object.entries(xmlByPath).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
