import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToDong } from '@tich/domain/foreignExchange';
import { CURRENCIES, parseDecimal } from '@tich/domain/qr/currencies';
import fc from 'fast-check';
import {
  convertToDecimalText,
  formatDecimalText,
  formatForeignMoney,
  parseTypedDecimal,
} from '../../src/utils/decimalText.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

function typeKeys(keys, options) {
  let decimalText = '';
  for (const key of keys) {
    const text = formatDecimalText(decimalText, options.language);
    decimalText = parseTypedDecimal(key === '⌫' ? text.slice(0, -1) : text + key, text, options);
  }
  return decimalText;
}

test('converts exactly where floating point would round up', () => {
  assert.equal(Math.ceil(1.1 * 26_300), 28_931);
  assert.equal(convertToDong(110, { currency: 'USD', rate: '26300' }), 28_930);
});

test('the đồng amount is the smallest integer that covers the foreign amount', () => {
  const property = fc.property(
    fc.constantFrom(...Object.keys(CURRENCIES)),
    fc.integer({ min: 1, max: 2_000_000_000 }),
    fc.bigInt({ min: 1n, max: 99_999_999_999n }),
    (currency, minorAmount, scaledRate) => {
      const rate = convertToDecimalText(scaledRate, 6);
      const scale = 10n ** BigInt(6 + CURRENCIES[currency].decimals);
      const excess =
        BigInt(convertToDong(minorAmount, { currency, rate })) * scale -
        BigInt(minorAmount) * scaledRate;
      return excess >= 0n && excess < scale;
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('formats a foreign amount in its own decimals', () => {
  assert.equal(
    formatForeignMoney({ minorAmount: 125_005, currency: 'THB' }, 'en'),
    '1,250.05\u00A0THB',
  );
  assert.equal(formatForeignMoney({ minorAmount: 5, currency: 'SGD' }, 'vi'), '0,05\u00A0SGD');
  assert.equal(
    formatForeignMoney({ minorAmount: 95_000, currency: 'LAK' }, 'vi'),
    '95.000\u00A0LAK',
  );
});

test("an amount that is typed with either keypad's separator, or pasted, keeps its value", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 2_000_000_000 }),
    fc.constantFrom('vi', 'en'),
    fc.constantFrom('vi', 'en'),
    (minorAmount, language, sourceLanguage) => {
      const options = { language, decimals: 2 };
      const decimalText = convertToDecimalText(minorAmount, 2);
      const keys = decimalText.replace('.', sourceLanguage === 'vi' ? ',' : '.');
      const pastedText = `${formatDecimalText(decimalText, sourceLanguage)} THB`;
      assert.equal(parseDecimal(typeKeys(keys, options), 2), minorAmount);
      assert.equal(parseDecimal(parseTypedDecimal(pastedText, '', options), 2), minorAmount);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const [keys, decimals, expectedText] of [
  ['1000⌫', 2, '100'],
  ['1234.5⌫⌫6', 2, '12346'],
  ['12.509', 2, '12.50'],
  ['1.,.2,3', 2, '1.23'],
  ['.5', 2, '0.5'],
  ['007', 2, '7'],
  ['95.000', 0, '95000'],
]) {
  test(`the keys ${keys} give ${expectedText}`, () => {
    for (const language of ['vi', 'en'])
      assert.equal(typeKeys(keys, { language, decimals }), expectedText);
  });
}
