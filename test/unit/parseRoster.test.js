import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseRoster } from '../../backend/services/identification/roster/parseRoster.js';
import { createWorkbook } from '../support/createWorkbook.js';

const HEADER = 'Mã HS,Họ và tên,Số điện thoại';
const ROWS = 'HS001,Nguyễn Văn An,0900000101\nHS002,Hồ Thị Bình,0900000102';
const CSV = `${HEADER}\n${ROWS}\n`;

const AN = ['Nguyễn Văn An', '+84900000101', 'HS001'];
const BINH = ['Hồ Thị Bình', '+84900000102', 'HS002'];
const dropPhone = ([fullName, , memberCode]) => [fullName, null, memberCode];
const dropCode = ([fullName, phone]) => [fullName, phone, null];
const NAMES = [AN, BINH].map(dropPhone).map(dropCode);

const parseContent = (content, sheetName) => parseRoster(Buffer.from(content), 'a.csv', sheetName);

async function assertMembers(content, expectedMembers) {
  const { members, errors } = await parseContent(content);
  assert.deepEqual(errors, []);
  assert.deepEqual(
    members.map(({ fullName, phone, memberCode }) => [fullName, phone, memberCode]),
    expectedMembers,
  );
}

function testEach(contentByTitle, expectedMembers) {
  for (const [title, content] of Object.entries(contentByTitle)) {
    test(title, () => assertMembers(content, expectedMembers));
  }
}

describe('reads the same members from', () => {
  testEach(
    {
      'UTF-8 with a byte order mark, semicolons and CRLF': `\uFEFF${CSV.replaceAll(',', ';').replaceAll('\n', '\r\n')};;`,
      "Excel's Unicode text": Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le'),
      'decomposed accents': CSV.normalize('NFD'),
      'title rows that hold another delimiter': `sep=;\nTrường A, quận B, Hà Nội\n\n${CSV.replaceAll(',', ';')}`,
      'English headings in any case': `student_id,FullName,MOBILE (optional)\n${ROWS}`,
      'headings without accents': `MSSV,HO TEN,SDT\n${ROWS}`,
      'numbers without their zero': CSV.replaceAll(',09', ',9'),
      'numbers as decimals': CSV.replace(/,0(\d{9})/g, ',$1.0'),
      'numbers protected as text': CSV.replace(/,(0\d{9})/, ',"=""$1"""').replace(',09', ",'09"),
      'a country code and full-width digits': CSV.replace(',09', ',849').replace(
        '0102',
        '０１０２',
      ),
      'a repeated header, a total and a dateline': `${CSV.replace('HS002', `${HEADER}\nHS002`)}Tổng cộng,2,\n,,"Hà Nội, ngày 5 tháng 9 năm 2026"`,
      'rows without a header':
        '1\tHS001\tNguyễn Văn An\t05/03/2011\t0900000101\n2\tHS002\tHồ Thị Bình\t06/04/2011\t0900000102',
      'three name columns':
        'ID,First name,Middle name,Last name,Tel\nHS001,An,Văn,Nguyễn,0900000101\nHS002,Bình,Thị,Hồ,0900000102',
      'one heading merged over two name columns':
        'Mã,Họ và tên,,SĐT\nHS001,Nguyễn Văn,An,0900000101\nHS002,Hồ Thị,Bình,0900000102',
      'a column that repeats the given name':
        'Mã,Họ và tên,Tên,SĐT\nHS001,Nguyễn Văn An,An,0900000101\nHS002,Hồ Thị Bình,Bình,0900000102',
      'a header of two rows':
        'Mã,Họ và tên,,SĐT\n,Họ đệm,Tên,\nHS001,Nguyễn Văn,An,0900000101\nHS002,Hồ Thị,Bình,0900000102',
      "a pupil's group of columns beside a parent's": `Học sinh,,,Phụ huynh,\nMã,Họ tên,SĐT,Họ tên,SĐT\n${ROWS.replace(/$/gm, ',Lê Văn Ba,0911111111')}`,
      'a workbook whose first sheet is a cover': createWorkbook({
        Bìa: [['Năm học 2026']],
        '10A1': [
          [],
          ['Mã HS', 'Họ', 'Tên', 'SĐT'],
          ['HS001', 'Nguyễn Văn', 'An', 900000101],
          ['HS002', 'Hồ Thị', 'Bình', 900000102],
        ],
      }),
    },
    [AN, BINH],
  );
});

describe("never takes a relative's number from", () => {
  const createRows = (cells) => `Nguyễn Văn An,${cells}1\nHồ Thị Bình,${cells}2`;
  testEach(
    {
      'a heading that names the parent': `Họ tên,SĐT (phụ huynh)\n${createRows('091111111')}`,
      'an English heading': `Name,Guardian's phone\n${createRows('091111111')}`,
      "a plain heading after the mother's name": `Họ tên,Họ tên mẹ,SĐT\n${createRows('Lê Thị Ba,091111111')}`,
      'a group heading above it': `Họ tên,Phụ huynh,\n,Họ tên,SĐT\n${createRows('Lê Thị Ba,091111111')}`,
      'a group heading above it alone': `,Phụ huynh\nHọ tên,SĐT\n${createRows('091111111')}`,
      'a lower heading that names the parent': `Họ tên,Số điện thoại,\n,Bố,Mẹ\n${createRows('0922222222,091111111')}`,
    },
    NAMES,
  );
});

describe('reads bare names from', () => {
  testEach(
    {
      'one column': 'Nguyễn Văn An\n\nHồ Thị Bình',
      'a numbered chat message': 'Danh sách lớp:\n1. Nguyễn Văn An\n2) Hồ Thị Bình',
      'rows whose other cells say "none"': `${HEADER}\n-,Nguyễn Văn An,không có\n,Hồ Thị Bình,N/A`,
    },
    NAMES,
  );
});

test('keeps namesakes, and a family name that resembles a total', () =>
  assertMembers('Tên\nTống An\nTống An', Array(2).fill(['Tống An', null, null])));

test('names each bad row and its cause, by the row number in the spreadsheet', async () => {
  const { members, errors } = await parseContent(
    [
      'Lớp 10A1',
      '',
      HEADER,
      'HS001,"Nguyễn\nVăn An",0900000101',
      'HS002,,0900000102',
      'HS003,Đỗ Đạt,0900000103 (mẹ)',
      'HS004,Lê Duyên,0900000104 / 0900000105',
      'hs001,Vũ Giang,',
      'HS006,Bùi Hiếu,+84 90 000 0101',
      'HS007,Nguy?n Linh,',
      '2.02501E+11,Lý Ngọc,',
      `HS009,${'A'.repeat(81)},`,
      'HS010,Mai,Thảo,0900000110',
      'Tổng số: 10,,',
      ',Phạm Thu Hà,',
    ].join('\n'),
  );
  assert.deepEqual(
    members.map(({ rowNumber }) => rowNumber),
    [4],
  );
  assert.deepEqual(
    errors.map(({ rowNumber, cause }) => `${rowNumber} ${cause}`),
    [
      '5 missingName',
      '6 invalidPhone',
      '7 invalidPhone',
      '8 duplicateCode',
      '9 duplicatePhone',
      '10 damagedName',
      '11 roundedCode',
      '12 longName',
      '13 extraCells',
      '15 belowList',
    ],
  );
  assert.equal(errors[3].firstRowNumber, 4);
});

test('reports a nameless row with other details, and skips one with only an ordinal', async () => {
  const { errors } = await parseContent('STT,Họ tên,Ngày sinh\n1,Lê An,\n2,,05/03/2011\n3,,');
  assert.deepEqual(errors, [{ rowNumber: 3, cause: 'missingName', fullName: '', value: '' }]);
});

test('lists the sheets and the unused columns, and reads the chosen sheet', async () => {
  const workbook = createWorkbook({
    '10A1': [['Họ tên'], ['Nguyễn Văn An']],
    Trống: [],
    '10A2': [
      ['STT', 'Họ tên', 'SĐT bố'],
      [1, 'Hồ Thị Bình', '0911111111'],
    ],
  });
  const { members, sheetNames, ignoredHeadings } = await parseContent(workbook, '10A2');
  assert.deepEqual(
    members.map(({ fullName }) => fullName),
    ['Hồ Thị Bình'],
  );
  assert.deepEqual(sheetNames, ['10A1', '10A2']);
  assert.deepEqual(ignoredHeadings, ['STT', 'SĐT bố']);
});
