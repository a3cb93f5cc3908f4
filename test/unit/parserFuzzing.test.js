import assert from 'node:assert/strict';
import { CARD_FILES } from '@tich/domain/card/layout';
import { LINK_SCOPE } from '@tich/domain/card/tapScopes';
import { MODALITIES } from '@tich/domain/biometrics';
import { calculateCrc16 } from '@tich/domain/qr/crc16';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { idSchema } from '@tich/domain/schemas/common';
import { rosterMemberSchema } from '@tich/domain/schemas/identification';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { extractCapture, loadModality } from '../../backend/biometrics/modalities.js';
import { buildChallengeApdu } from '../../backend/desfire/authentication.js';
import { generatePersonalisationBatches } from '../../backend/desfire/personalisation.js';
import { encodeApdu } from '../../backend/services/card/cardExchanges.js';
import { openCardRecord, sealCardRecord } from '../../backend/services/card/cardRecords.js';
import { parseRoster } from '../../backend/services/identification/roster/parseRoster.js';
import { captureRefusal } from '../../backend/utils/captureRefusal.js';
import { CLASS_ROSTER_CSV } from '../../dev/samples/classRoster.js';
import { encodeSample } from '../../dev/samples/encodeSample.js';
import { OUTSIDE_CODES } from '../../dev/samples/outsideCodes.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { relayTap } from '../../src/services/card/cardRelay.js';
import { createWorkbook } from '../support/createWorkbook.js';
import { FUZZ_SCALE, FUZZ_SEED, defineFuzzTest } from '../support/fuzzing.js';

// Each test corrupts a valid input, which reaches further into a parser than random bytes do.
// `captureRefusal` lets any error but a typed refusal fail the test.

const TOKENS = [
  '__proto__',
  'constructor',
  '\ud800',
  '\0',
  '😀',
  '%',
  '&',
  '/',
  '.',
  '-',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '<',
  '0',
  '9',
  '99',
  '1e9',
];
const KEY = Buffer.alloc(16, 7);
const IDENTITY_FILE = { key: Buffer.alloc(32, 7), nfcUid: '04112233445566', fileName: 'identity' };
const PLAINTEXT = Buffer.from('identity');
const RECORD = sealCardRecord({ ...IDENTITY_FILE, plaintext: PLAINTEXT });

function createEditsArbitrary(insertion) {
  const edit = fc.tuple(fc.nat(), fc.constantFrom(0, 1, 1, 1, 2, 8, Infinity), insertion);
  return fc.array(edit, { minLength: 1, maxLength: 3 });
}
const tokens = fc.constantFrom(...TOKENS);
const textEdits = createEditsArbitrary(tokens);
const byteEdits = createEditsArbitrary(
  fc.oneof(
    fc.uint8Array({ maxLength: 2 }),
    tokens.map((token) => Buffer.from(token)),
  ),
);

function applyEdits(original, edits) {
  const items = [...original];
  for (const [offset, deleteCount, insertion] of edits)
    items.splice(offset % (items.length + 1), deleteCount, ...insertion);
  return typeof original === 'string' ? items.join('') : Buffer.from(items);
}

function assertProperty(runCount, ...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), {
    seed: FUZZ_SEED,
    numRuns: runCount * FUZZ_SCALE,
    endOnFailure: true,
  });
}

/** Personalises a blank card and taps it. Each response passes through `changeResponse` first. */
async function personaliseAndTap(changeResponse) {
  const card = new CardEmulator();
  let responseCount = 0;
  const transceive = (apdu) => changeResponse(Buffer.from(card.transceive(apdu)), responseCount++);
  const batches = generatePersonalisationBatches({
    nfcUid: card.uid,
    identityRecord: RECORD,
    deriveKey: () => KEY,
    createRandom: (byteCount) => Buffer.alloc(byteCount, 3),
  });
  card.enterField();
  let step = batches.next();
  while (!step.done) step = batches.next(step.value.map(transceive));
  const callFunction = (_name, { cardChallenge }) => ({
    apdu: encodeApdu(
      buildChallengeApdu({
        key: KEY,
        rndA: KEY,
        cardChallenge: Buffer.from(cardChallenge ?? KEY, 'hex'),
      }),
    ),
    templates: [{ modality: 'face', location: 'card' }],
  });
  const { tap } = await relayTap({ nfcUid: card.uid, transceive, callFunction }, LINK_SCOPE);
  return { tap, responseCount };
}

async function checkRoster(bytes, fileName) {
  const { value } = await captureRefusal(() => parseRoster(bytes, fileName));
  for (const member of value?.members ?? []) rosterMemberSchema.parse(member);
}

defineFuzzTest('a corrupted QR code is unsupported, or has a safe amount and storable text', () => {
  const payloads = fc.constantFrom(
    ...Object.values(OUTSIDE_CODES),
    'https://img.vietqr.io/image/vcb-19000001-print.png?amount=5000&addInfo=a',
    'tich://check-in/point/1.token',
    'tich://card/token',
  );
  return assertProperty(5_000, payloads, textEdits, (original, edits) => {
    const payload = applyEdits(original, edits).replace(
      /^(.*6304)\w{4}$/s,
      (_, text) => text + calculateCrc16(text),
    );
    const { type, minorAmount } = parseQrPayload(payload);
    assert.ok(
      type === 'unsupported' || (payload.isWellFormed() && Number.isSafeInteger(minorAmount ?? 0)),
    );
  });
});

defineFuzzTest('an accepted id is one path segment, and no inherited key of a map', () =>
  assertProperty(1_000, textEdits, (edits) => {
    const { data: id } = idSchema.safeParse(applyEdits('', edits));
    assert.ok(!id || (!/[./]/.test(id) && !(id in {})));
  }),
);

defineFuzzTest(
  'a corrupted card response is refused, or yields files of a valid size',
  async () => {
    const { tap, responseCount } = await personaliseAndTap((response) => response);
    assert.equal(tap.files.identity, RECORD.toString('hex'));
    await assertProperty(
      600,
      fc.nat(responseCount - 1),
      byteEdits,
      async (corruptedIndex, edits) => {
        const changeResponse = (response, index) =>
          index === corruptedIndex ? applyEdits(response, edits) : response;
        const { value } = await captureRefusal(() => personaliseAndTap(changeResponse));
        for (const [fileName, hex] of Object.entries(value?.tap.files ?? {})) {
          assert.ok(hex.length <= 2 * CARD_FILES[fileName].byteCount);
        }
      },
    );
  },
);

defineFuzzTest('a corrupted card record opens to nothing, or to its own plaintext', () =>
  assertProperty(3_000, byteEdits, (edits) => {
    const plaintext = openCardRecord({ ...IDENTITY_FILE, record: applyEdits(RECORD, edits) });
    assert.deepEqual(plaintext ?? PLAINTEXT, PLAINTEXT);
  }),
);

defineFuzzTest('a corrupted text roster is refused, or yields valid members', () =>
  assertProperty(300, fc.constantFrom('utf8', 'utf16le'), byteEdits, (encoding, edits) =>
    checkRoster(
      applyEdits(Buffer.from(`\ufeff${CLASS_ROSTER_CSV}`, encoding), edits),
      'roster.csv',
    ),
  ),
);

defineFuzzTest('a corrupted workbook is refused, or yields valid members', () => {
  const workbook = createWorkbook({
    Lớp: [
      ['Họ và tên', 'Số điện thoại'],
      ['Lê An', 912_000_111],
    ],
  });
  const parts = unzipSync(workbook);
  return assertProperty(
    16,
    fc.constantFrom(null, ...Object.keys(parts)),
    byteEdits,
    (path, edits) => {
      const bytes = path
        ? zipSync({ ...parts, [path]: applyEdits(parts[path], edits) })
        : applyEdits(workbook, edits);
      return checkRoster(bytes, 'roster.xlsx');
    },
  );
});

for (const name of MODALITIES) {
  defineFuzzTest(
    `a corrupted ${name} template gets a score, and a corrupted image no untyped error`,
    async () => {
      const [modality, image] = await Promise.all([
        loadModality(name),
        encodeSample(name, { captureSeed: 1 }),
      ]);
      const features = await extractCapture(modality, image);
      await assertProperty(60, byteEdits, (edits) => {
        const score = modality.compareFeatures(applyEdits(features.template, edits), features);
        // NaN is below every threshold, so it is a mismatch.
        assert.ok(Number.isFinite(score) || !(score >= modality.threshold));
      });
      await assertProperty(8, byteEdits, async (edits) => {
        const { value } = await captureRefusal(() =>
          extractCapture(modality, applyEdits(image, edits)),
        );
        assert.ok(!value || value.template.length < CARD_FILES[name].byteCount);
      });
    },
  );
}
