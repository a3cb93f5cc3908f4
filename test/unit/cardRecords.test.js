import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { openCardRecord, sealCardRecord } from '../../backend/services/card/cardRecords.js';

const FILE = { key: Buffer.alloc(32, 1), nfcUid: '04112233445566', fileName: 'face' };
const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

describe('card records', () => {
  const plaintext = Buffer.alloc(512, 7);
  const record = sealCardRecord({ ...FILE, plaintext });

  it('start with the format, the type and the length, and fill the file', () => {
    assert.equal(record.toString('hex', 0, 4), '01020002');
    assert.equal(record.length, 544);
    assert.throws(
      () => sealCardRecord({ ...FILE, plaintext: Buffer.alloc(513) }),
      /must fit 544 bytes/,
    );
  });

  it('open with trailing bytes', () => {
    assert.deepEqual(
      openCardRecord({ ...FILE, record: Buffer.concat([record, Buffer.alloc(9)]) }),
      plaintext,
    );
  });

  it('do not open on another card, in another file or under another key', () => {
    for (const change of [
      { nfcUid: '04112233445567' },
      { fileName: 'fingerprint' },
      { key: Buffer.alloc(32) },
    ]) {
      assert.equal(openCardRecord({ ...FILE, ...change, record }), null);
    }
  });

  it('do not open when altered or cut at any byte', () => {
    for (const [index, byte] of record.entries()) {
      assert.equal(
        openCardRecord({ ...FILE, record: Buffer.from(record.with(index, byte ^ 1)) }),
        null,
      );
      assert.equal(openCardRecord({ ...FILE, record: record.subarray(0, index) }), null);
    }
  });

  it('do not open from arbitrary bytes', () => {
    const isRefused = (bytes) =>
      openCardRecord({ ...FILE, record: Buffer.of(1, 2, 0, 0, ...bytes) }) === null;
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), isRefused),
      PROPERTY_OPTIONS,
    );
  });
});
