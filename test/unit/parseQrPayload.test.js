import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCrc16 } from '@tich/domain/qr/crc16';
import { MAX_PAYLOAD_LENGTH, parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { calculateSurcharge } from '@tich/domain/qr/surcharge';
import { createCardPayload, createCheckInPayload } from '@tich/domain/qr/tichCodes';
import fc from 'fast-check';

const padNumber = (value) => String(value).padStart(2, '0');

/** Encodes `{ tag: text | nested fields }`, omitting null values and keeping empty ones. */
function encodeFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([tag, value]) => {
      const text = typeof value === 'string' ? value : encodeFields(value);
      return padNumber(tag) + padNumber(Array.from(text).length) + text;
    })
    .join('');
}

const appendCrc = (text) => `${text}6304${calculateCrc16(`${text}6304`)}`;
const createEmvCode = (fields) => appendCrc(encodeFields({ 0: '01', ...fields }));

const NAPAS = { 0: 'A000000727', 1: { 0: '970436', 1: '0071AB0042' }, 2: 'QRIBFTTA' };
const VNPAY = { 0: 'A000000775', 1: '0100000001' };
const VIETQR_BODY = encodeFields({ 0: '01', 38: NAPAS, 53: '704' });
const createVietQr = (fields) => createEmvCode({ 1: '11', 38: NAPAS, 53: '704', ...fields });
const createEpcCode = (amount) =>
  ['BCD', '002', '1', 'SCT', '', 'Verein', 'DE02120300000000202051', amount].join('\r\n');

// prettier-ignore
const PAYMENT_CASES = [
  ['an account with letters and leading zeros', createVietQr(), { scheme: 'vietqr', currency: 'VND', bankBin: '970436', accountNumber: '0071AB0042', minorAmount: null, isMerchant: false }],
  ['a reusable code with an amount', createVietQr({ 54: '70001' }), { minorAmount: 70_001 }],
  ['a zero amount as absent', createVietQr({ 1: '12', 54: '0' }), { amount: null, minorAmount: null }],
  ['đồng with a zero fraction', createVietQr({ 54: '50000.00' }), { amount: '50000.00', minorAmount: 50_000 }],
  ['a lower-case CRC amid whitespace', ` ${createVietQr().replace(/.{4}$/, (crc) => crc.toLowerCase())}\n`, { bankBin: '970436' }],
  ['lengths in characters', createVietQr({ 62: { 8: 'bún chả' } }), { note: 'bún chả' }],
  ['lengths in UTF-8 bytes', appendCrc(`${VIETQR_BODY}62140810bún chả`), { note: 'bún chả' }],
  ['unordered, unknown and empty tags', appendCrc(`${VIETQR_BODY}8003abc5900010212`), { merchantName: null }],
  ['the purpose *** as absent', createVietQr({ 62: { 8: '***' } }), { note: null }],
  ['a card transfer', createVietQr({ 38: { ...NAPAS, 2: 'QRIBFTTC' } }), { serviceCode: 'QRIBFTTC' }],
  ['QRPUSH as a merchant', createVietQr({ 38: { ...NAPAS, 2: 'QRPUSH' } }), { isMerchant: true }],
  ['a category as a merchant', createVietQr({ 52: '5812' }), { isMerchant: true }],
  ['the category 0000 as a person', createVietQr({ 52: '0000' }), { isMerchant: false }],
  ['NAPAS before another network', createVietQr({ 26: VNPAY }), { scheme: 'vietqr' }],
  ['MoMo through NAPAS, with its reference', createVietQr({ 26: { 0: 'vn.momo' }, 62: { 1: 'B1', 5: 'MOMOW2W1' } }), { bankBin: '970436', reference: 'MOMOW2W1' }],
  ['VNPAY without a bank account', createVietQr({ 26: VNPAY, 38: null }), { scheme: 'vnpay', bankBin: null, isMerchant: true }],
  ['a voluntary tip', createVietQr({ 54: '20000', 55: '01' }), { minorAmount: 20_000, surcharge: { type: 'tip' } }],
  ['a fixed fee into the amount due', createVietQr({ 54: '20000', 55: '02', 56: '1500' }), { amount: '20000', minorAmount: 21_500 }],
  ['a percentage fee into the amount due', createVietQr({ 54: '20020', 55: '03', 57: '2.5' }), { minorAmount: 20_521 }],
  ['a quick link by bank code', 'https://img.vietqr.io/image/VCB-0071-compact2.png?amount=79000&addInfo=Tien%20nha', { bankBin: '970436', accountNumber: '0071', minorAmount: 79_000, note: 'Tien nha' }],
  ['a quick link by short name', 'https://img.vietqr.io/image/mbbank-0071-qr_only.jpg?amount=', { bankBin: '970422', minorAmount: null }],
  ['a UPI link', 'upi://pay?pa=shop@bank&pn=Chai+Shop&am=250.5&mc=5411', { scheme: 'upi', currency: 'INR', merchantName: 'Chai Shop', minorAmount: 25_050, isMerchant: true }],
  ['a UPI amount of "undefined" as absent', 'upi://pay?pa=shop@bank&am=undefined', { minorAmount: null }],
  ['an EPC code', createEpcCode('EUR4.35'), { scheme: 'epc', accountNumber: 'DE02120300000000202051', minorAmount: 435 }],
];

for (const [description, payload, expectedFields] of PAYMENT_CASES) {
  test(`reads ${description}`, () => {
    const code = parseQrPayload(payload);
    assert.deepEqual(code, { ...code, type: 'payment', ...expectedFields });
  });
}

for (const [scheme, currency, minorAmount, fields] of [
  ['promptpay', 'THB', 1200, { 29: { 0: 'A000000677010111', 3: 'a@b' }, 53: '764' }],
  ['promptpay', 'THB', 1200, { 30: { 0: 'A000000677010112', 1: 'a@b', 2: 'bill' }, 53: '764' }],
  ['paynow', 'SGD', 1200, { 33: { 0: 'sg.paynow', 1: '2', 2: 'a@b' }, 53: '702' }],
  ['sgqr', 'SGD', 1200, { 51: { 0: 'SG.SGQR', 1: 'a@b' }, 53: '702' }],
  ['khqr', 'KHR', 12, { 29: { 0: 'a@b' }, 53: '116', 58: 'KH' }],
  ['khqr', 'USD', 1200, { 30: { 0: 'a@b', 1: '42' }, 53: '840', 58: 'KH' }],
  ['laoqr', 'LAK', 12, { 38: { 0: 'A005266284662577', 3: 'a@b' }, 53: '418' }],
  ['qris', 'IDR', 1200, { 51: { 0: 'ID.CO.QRIS.WWW', 2: 'a@b' }, 53: '360' }],
  ['duitnow', 'MYR', 1200, { 0: '02', 26: { 0: 'A0000006150001', 2: 'a@b' }, 53: '458' }],
  ['qrph', 'PHP', 1200, { 28: { 0: 'ph.ppmi.p2m', 3: 'a@b' }, 53: '608' }],
  ['qrph', 'PHP', 1200, { 27: { 0: 'com.p2pqrpay', 4: 'a@b' }, 53: '608' }],
  ['pix', 'BRL', 1200, { 26: { 0: 'BR.GOV.BCB.PIX', 25: 'a@b' }, 53: '986' }],
]) {
  test(`reads ${scheme} in ${currency} from tags ${Object.keys(fields)}`, () => {
    const code = parseQrPayload(createEmvCode({ ...fields, 54: '12' }));
    const expectedFields = { scheme, currency, minorAmount, accountNumber: 'a@b', bankBin: null };
    assert.deepEqual(code, { ...code, ...expectedFields });
  });
}

// prettier-ignore
const REJECTION_CASES = [
  ['a dropped CRC digit', createVietQr().replace(/.(.{3})$/, '$1'), 'crc'],
  ['a truncated code', createVietQr().slice(0, 40), 'truncated'],
  ['a wrong inner length', createVietQr({ 38: { ...NAPAS, 1: '000697043601031234' } }), 'malformed'],
  ['two amounts', appendCrc(`${VIETQR_BODY}5404100054049000`), 'malformed'],
  ['a path as the account', createVietQr({ 38: { ...NAPAS, 1: { 0: '970436', 1: '../1' } } }), 'malformed'],
  ['a fee without its indicator', createVietQr({ 54: '20000', 56: '1500' }), 'malformed'],
  ['a fee indicator without its value', createVietQr({ 55: '02' }), 'missingField'],
  ['a missing currency', createVietQr({ 53: null }), 'missingField'],
  ['a KHQR merchant without its id', createEmvCode({ 30: { 0: 'a@b' }, 53: '840', 58: 'KH' }), 'missingField'],
  ['a UPI link without a payee', 'upi://pay?pn=Shop', 'missingField'],
  ['a fraction of a đồng', createVietQr({ 54: '50000.5' }), 'invalidAmount'],
  ['a negative amount', createVietQr({ 54: '-5000' }), 'invalidAmount'],
  ['an exponent', createVietQr({ 54: '1e5' }), 'invalidAmount'],
  ['a thousands separator', createEpcCode('EUR3.000.00'), 'invalidAmount'],
  ['an ATM code', createVietQr({ 38: { ...NAPAS, 2: 'QRCASH' } }), 'unknownScheme'],
  ['NAPAS in dollars', createVietQr({ 53: '840' }), 'unknownScheme'],
  ['a MoMo code without a bank route', '2|99|0900000000|An||0|0|0', 'unknownScheme'],
  ['a quick link on another host', 'https://img.vietqr.io.example/image/VCB-1-x.png', 'unknownScheme'],
  ['an oversized code', 'upi://pay?pa=a@b&tn='.padEnd(MAX_PAYLOAD_LENGTH + 1, 'x'), 'tooLong'],
  ['a check-in code with a path as its point', 'tich://check-in/../users/token', 'malformed'],
];

for (const [description, payload, reason] of REJECTION_CASES) {
  test(`rejects ${description}`, () => {
    assert.deepEqual(parseQrPayload(payload), { type: 'unsupported', reason });
  });
}

test('the CRC of 123456789 is the published check value', () => {
  assert.equal(calculateCrc16('123456789'), '29B1');
});

test('keeps the fee of a code without an amount for the amount that the payer enters', () => {
  const { minorAmount, surcharge } = parseQrPayload(createVietQr({ 55: '03', 57: '3' }));
  assert.equal(minorAmount, null);
  assert.equal(calculateSurcharge(surcharge, 50_000), 1_500);
});

test('reads back check-in and card codes', () => {
  const checkIn = { pointId: 'gate_A-1', token: '5988.x-Y_z' };
  assert.deepEqual(parseQrPayload(createCheckInPayload(checkIn)), { type: 'checkIn', ...checkIn });
  const card = { token: 'Zq9_-.4' };
  assert.deepEqual(parseQrPayload(createCardPayload(card)), { type: 'card', ...card });
});

test('rejects every substitution of one character by a digit', () => {
  const payload = createVietQr({ 54: '20000', 62: { 8: 'Tien nha' } });
  for (const [index, character] of Array.from(payload).entries()) {
    for (const digit of '0123456789'.replace(character, '')) {
      const damagedPayload = payload.slice(0, index) + digit + payload.slice(index + 1);
      assert.equal(parseQrPayload(damagedPayload).type, 'unsupported');
    }
  }
});

test('returns a result with a null or positive integer amount for any input', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.]{0,14}$/));
  const prefix = fc.constantFrom('0002', 'tich://', 'upi://pay?pa=%&am=', createEpcCode('EUR'));
  const tag = fc.constantFrom('0', '1', '26', '38', '52', '53', '54', '55', '56', '57', '62');
  const input = fc.oneof(
    fc.anything(),
    fc.tuple(prefix, text).map((parts) => parts.join('')),
    fc.dictionary(tag, text, { maxKeys: 2 }).map(createVietQr),
  );
  const property = fc.property(input, (payload) => {
    const { type, minorAmount = null } = parseQrPayload(payload);
    assert.ok(['payment', 'unsupported'].includes(type));
    assert.ok(minorAmount === null || (Number.isSafeInteger(minorAmount) && minorAmount > 0));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
