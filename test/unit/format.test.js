import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createFormatters, parseAmountText } from '../../src/utils/format.js';

const vietnamese = createFormatters('vi');
const english = createFormatters('en');

test("formats money and rates with each language's separators", () => {
  assert.equal(vietnamese.formatMoney(1_249_995), '1.249.995\u00A0₫');
  assert.equal(english.formatMoney(-50_005), '−50,005\u00A0₫');
  assert.equal(english.formatMoney(1_000, { isSigned: true }), '+1,000\u00A0₫');
  assert.equal(english.formatMoney(-0, { isSigned: true }), '0\u00A0₫');
  assert.equal(vietnamese.formatFeeRate('transfer'), '0,03%');
});

test('formats times as a clock in Vietnam shows them', () => {
  const time = Date.parse('2027-01-06T17:12:04Z');
  assert.equal(english.formatDateTime(time), '7 Jan 2027, 00:12:04');
  assert.equal(vietnamese.formatDate(time), '07/01/2027');
  assert.equal(english.formatDuration(14 * 60 + 2), '14:02');
});

test('reads back every amount that it formats', () => {
  const property = fc.property(
    fc.nat(),
    fc.constantFrom(vietnamese, english),
    (amount, { formatMoney }) => {
      assert.equal(parseAmountText(formatMoney(amount)), amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('reads edited and pasted amounts', () => {
  const cases = [
    ['', null],
    ['abc', null],
    ['50.00', 5_000],
    ['1,250,00', 125_000],
    ['5.0000', 50_000],
    ['50,000.00', 50_000],
    ['1.250.000,00 VND', 1_250_000],
  ];
  for (const [text, expectedAmount] of cases)
    assert.equal(parseAmountText(text), expectedAmount, text);
});
