import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppError } from '@tich/domain/errors';
import { MAX_ROSTER_BYTE_COUNT, MAX_ROSTER_ROW_COUNT } from '@tich/domain/identification';
import { rosterMemberSchema } from '@tich/domain/schemas/identification';
import fc from 'fast-check';
import { parseRoster } from '../../backend/services/identification/roster/parseRoster.js';
import { exceedsMaxExtent } from '../../backend/services/identification/roster/workbookExtent.js';
import { createRosterCsv } from '../support/createRosterCsv.js';
import { createWorkbook } from '../support/createWorkbook.js';

const LAST_CELL_XML = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

const REFUSALS = [
  ['an empty file', 'rosterEmpty', '', 'a.xlsx'],
  ['a header alone', 'rosterEmpty', 'Họ tên,SĐT\n,'],
  ['a code page', 'rosterNotUnicode', Buffer.from('Name\nLê An', 'latin1')],
  ['an unclosed quote', 'rosterUnclosedQuote', 'Họ tên\n"Lê An\nVũ Hà'],
  ['no name column', 'rosterNameColumnMissing', 'Mã HS,SĐT\nHS001,0900000101'],
  ['only a family name column', 'rosterNameColumnMissing', 'Họ,SĐT\nLê,0900000101'],
  ['two text columns without a header', 'rosterNameColumnMissing', 'Lê Văn,An\nVũ Thị,Hà'],
  [
    'rows without a header that name a role',
    'rosterNameColumnMissing',
    'Lê An,Học sinh\nVũ Hà,Học sinh\nĐỗ Tú,Giáo viên',
  ],
  ['two equal phone headings', 'rosterColumnAmbiguous', 'Tên,SĐT,Phone\nAn,,'],
  ['the old Excel format', 'rosterFormatUnsupported', Buffer.from('d0cf11e0', 'hex'), 'a.xls'],
  ['a cut workbook', 'rosterFormatUnsupported', createWorkbook({ A: [['Tên']] }).slice(0, 200)],
  ['a workbook with a far-away cell', 'rosterTooLarge', createWorkbook({ A: LAST_CELL_XML })],
  ['one byte too many', 'rosterTooLarge', Buffer.alloc(MAX_ROSTER_BYTE_COUNT + 1, 'a')],
  ['one row too many', 'rosterTooManyRows', createRosterCsv(MAX_ROSTER_ROW_COUNT + 1)],
];

for (const [title, expectedCode, content, fileName = 'a.csv'] of REFUSALS) {
  test(`refuses ${title} with ${expectedCode}`, () =>
    assert.rejects(parseRoster(Buffer.from(content), fileName), { code: expectedCode }));
}

test("a workbook's extent is measured without loading it, from the cells that have content", () => {
  const expectedByCellXml = {
    '<c r="XFD1048576"><v>1</v></c>': true,
    '<c r="A1048576" t="s"><v>1</v></c>': true,
    '<c r="XFD1"><v>1</v></c><x:c s="1" r="A2000"><x:v>1</x:v></x:c>': true,
    '<c r="XFD1048576" s="1"/>': false,
    '<c r="CZ20050"><v>1</v></c>': false,
  };
  for (const [cellXml, expected] of Object.entries(expectedByCellXml)) {
    assert.equal(
      exceedsMaxExtent(createWorkbook({ A: `<row>${cellXml}</row>` })),
      expected,
      cellXml,
    );
  }
});

test('reads the largest roster', async () => {
  const bytes = Buffer.from(createRosterCsv(MAX_ROSTER_ROW_COUNT));
  assert.equal((await parseRoster(bytes, 'a.csv')).members.length, MAX_ROSTER_ROW_COUNT);
});

test('gives valid members or a typed refusal for any table', async () => {
  const cell = fc.oneof(
    fc.constantFrom('', 'Họ tên', 'Họ', 'Tên', 'SĐT', 'Mã', 'Mẹ', 'Lê An', '0900000101', 'Tổng'),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  const property = fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 4 })), async (rows) => {
    const bytes = Buffer.from(rows.map((row) => row.join(',')).join('\n'));
    const { members } = await parseRoster(bytes, 'a.csv').catch((error) => {
      assert.ok(error instanceof AppError, error);
      return { members: [] };
    });
    for (const { rowNumber, ...member } of members) {
      assert.deepEqual(rosterMemberSchema.parse(member), member);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 2000 });
});
