import { createShopCode } from '../../dev/samples/outsideCodes.js';

const LONE_SURROGATE = '\ud800';
const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'toString'];
const nestValue = (depth) => (depth === 0 ? 1 : [nestValue(depth - 1)]);

const WRONG_TYPES = [undefined, null, true, 0, 'text', [], [[]], {}, nestValue(20)];
const NUMBERS = [
  -1,
  1,
  0.5,
  5e-324,
  90,
  -180,
  500_000_000,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  -Number.MAX_SAFE_INTEGER,
  1e308,
];
const IDS = [
  ...PROTOTYPE_KEYS,
  '__name__',
  '',
  ' ',
  '.',
  '..',
  '/',
  'a/b',
  '../users/a',
  'a.b',
  '0',
  'a-b',
  'a-'.repeat(64),
];
const TEXTS = [
  LONE_SURROGATE,
  `a${LONE_SURROGATE}b`,
  '\0',
  '\u202e\u200b',
  '\u0301',
  '😀'.repeat(20),
  'ﷺ'.repeat(40),
  '%E0%A4%A',
  '=1+1',
  '`*~[]',
  'a'.repeat(2_000),
  'a'.repeat(70_000),
];
const DAYS = [
  '0000-01-01',
  '0001-01-01',
  '0099-12-31',
  '1969-12-31',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
];
const CODES = [
  ...PROTOTYPE_KEYS.flatMap((key) => [`tich://check-in/${key}/${key}`, `tich://card/${key}`]),
  'tich://check-in/a/999999999999.a',
  'https://img.vietqr.io/image/970418-TICH1-a.png',
  'https://img.vietqr.io/image/970418-tich3-a.png',
  `https://img.vietqr.io/image/970407-19000001-a.png?addInfo=${LONE_SURROGATE}`,
  'https://img.vietqr.io/image/970407-19000001-a.png?amount=9999999999999',
  `upi://pay?pa=${LONE_SURROGATE}/..&tn=${'a'.repeat(1_900)}`,
  `upi://pay?pa=${LONE_SURROGATE}`,
  'upi://pay?pa=__proto__&am=0.01',
  'upi://pay?pa=a@b&am=9999999999999',
  createShopCode('paynow', { name: 'A', amount: '9999999999999' }),
  createShopCode('vnpay', { name: LONE_SURROGATE, accountNumber: `${LONE_SURROGATE}/` }),
];

/** Beside hostile texts, these keep the format of `text`, so that they pass the schema. */
function listTextReplacements(text, key) {
  const middleIndex = Math.floor(text.length / 8) * 4;
  return [
    ...IDS,
    ...TEXTS,
    ...(key === 'payload' || key === 'cardCode' ? CODES : []),
    ...(/^\d{4}-\d\d-\d\d/.test(text) ? DAYS.map((day) => day + text.slice(day.length)) : []),
    text.toUpperCase(),
    text.slice(0, 2),
    text.slice(0, middleIndex),
    `${text.slice(0, middleIndex)}00${text.slice(middleIndex + 2)}`,
    text.replace(/[^_]/g, 'f'),
  ];
}

function listReplacements(value, key) {
  if (typeof value === 'string') return listTextReplacements(value, key);
  if (typeof value === 'number') return NUMBERS;
  if (Array.isArray(value)) return [2, 1_000].map((length) => Array(length).fill(value[0]));
  if (value && typeof value === 'object') {
    return PROTOTYPE_KEYS.map((name) => ({ ...value, [name]: { isPolluted: true } }));
  }
  return [false, ...NUMBERS, ...IDS];
}

/** Yields `{ path, replacement, result }`, where `result` is `value` with the field `path` replaced. */
export function* generateMutations(value, path = []) {
  for (const replacement of [...WRONG_TYPES, ...listReplacements(value, path.at(-1))]) {
    yield { path, replacement, result: replacement };
  }
  if (!value || typeof value !== 'object') return;
  for (const [key, child] of Object.entries(value)) {
    for (const mutation of generateMutations(child, [...path, key])) {
      const result = Array.isArray(value)
        ? value.with(key, mutation.result)
        : { ...value, [key]: mutation.result };
      yield { ...mutation, result };
    }
  }
}
