import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { createCsv } from '../../src/utils/csv.js';
import { createFileName } from '../../src/utils/fileName.js';

test('a CSV starts with a byte order mark, quotes separators and keeps numbers', () => {
  assert.equal(
    createCsv([
      ['Tên', 'Số tiền'],
      ['Phở "Thìn", Lò Đúc', -50_005],
    ]),
    '\uFEFFTên,Số tiền\r\n"Phở ""Thìn"", Lò Đúc",-50005',
  );
});

test('text never becomes a formula', () => {
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'];
  assert.deepEqual(Papa.parse(createCsv([formulas])).data, [
    formulas.map((formula) => `'${formula}`),
  ]);
});

test("a file name made from a user's text is one safe path segment", () => {
  assert.equal(createFileName('../Cà phê Đen/2027-01-07', 'csv'), 'ca-phe-den-2027-01-07.csv');
  assert.equal(createFileName('sao-ke.csv', 'csv'), 'sao-ke.csv');
  assert.equal(createFileName('咖啡', 'png'), 'tich.png');
});
