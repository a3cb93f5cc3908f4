import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BANKS, findBank } from '@tich/domain/banks';
import { createVietQrPayload, normalizeVietQrNote } from '@tich/domain/qr/createVietQrPayload';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import fc from 'fast-check';
import { QRPay } from 'vietnam-qr-pay';
import { readWithVietnamQrPay } from '../support/readWithVietnamQrPay.js';

const ACCOUNT = { bankBin: '970436', accountNumber: '0071000123456' };

const codeArbitrary = fc.record({
  bankBin: fc.constantFrom(...BANKS.map(({ bin }) => bin)),
  accountNumber: fc.stringMatching(/^[A-Z0-9]{1,19}$/, { size: 'medium' }),
  amount: fc.option(fc.integer({ min: 1, max: 500_000_000 })),
  note: fc.option(fc.oneof(fc.lorem({ maxCount: 12 }), fc.string({ unit: 'grapheme' }))),
});

for (const readPayload of [parseQrPayload, readWithVietnamQrPay]) {
  test(`${readPayload.name} reads back codes with and without an amount and a note`, () => {
    const property = fc.property(codeArbitrary, (code) => {
      const { bankBin, accountNumber, minorAmount, note } = readPayload(createVietQrPayload(code));
      assert.deepEqual(
        { bankBin, accountNumber, amount: minorAmount, note },
        { ...code, note: normalizeVietQrNote(code.note ?? '') || null },
      );
      assert.match(note ?? '', /^[A-Za-z0-9 ]{0,25}$/);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
}

test('writes the same payload as vietnam-qr-pay', () => {
  const expectedPayload = QRPay.initVietQR({
    bankBin: ACCOUNT.bankBin,
    bankNumber: ACCOUNT.accountNumber,
    amount: '30000',
    purpose: 'Don 0142',
  }).build();
  assert.equal(
    createVietQrPayload({ ...ACCOUNT, amount: 30_000, note: 'Đơn #0142' }),
    expectedPayload,
  );
});

test('shortens a note to 25 unaccented characters', () => {
  assert.equal(
    normalizeVietQrNote('Tiền điện tháng 1 — căn hộ Đống Đa'),
    'Tien dien thang 1 can ho',
  );
});

for (const fields of [
  { amount: 0 },
  { amount: 1000.5 },
  { amount: '1000' },
  { bankBin: '9704' },
  { accountNumber: undefined },
  { accountNumber: '1'.repeat(20) },
]) {
  test(`rejects ${Object.entries(fields)[0].join(' = ')}`, () => {
    assert.throws(() => createVietQrPayload({ ...ACCOUNT, ...fields }), RangeError);
  });
}

test('finds each bank by its BIN, and none by an unknown BIN', () => {
  for (const bank of BANKS) assert.equal(findBank(bank.bin), bank);
  assert.equal(findBank('970999'), null);
});
