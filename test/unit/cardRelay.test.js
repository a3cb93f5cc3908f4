import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LINK_SCOPE } from '@tich/domain/card/tapScopes';
import { relayPersonalisation, relayTap } from '../../src/services/card/cardRelay.js';
import { parseHex } from '../support/cardVectors.js';

const createData = (byteCount, status = '00') => `${'ab'.repeat(byteCount)}91${status}`;
const AUTHENTICATION_RESPONSES = ['9100', createData(16, 'af'), createData(32)];
// The header of a record of 40 bytes, in a file of 224.
const RECORD_HEADER = '01010800';

/** Returns a relay whose card gives `responses` in turn, and then the last one for ever. */
function createRelay(responses, { nfcUid = '04112233445566', templates = [] } = {}) {
  const relay = {
    nfcUid,
    apdus: [],
    transceive: async (apdu) => parseHex(responses[relay.apdus.push(apdu) - 1] ?? responses.at(-1)),
    callFunction: async () => ({ apdu: '90af000000', apdus: ['9060000000'], templates }),
  };
  return relay;
}

describe('relayTap', () => {
  const failures = {
    'a bank card': [['6e00'], 'foreignTag'],
    'an empty answer': [[''], 'foreignTag'],
    'a short challenge': [['9100', createData(15, 'af')], 'cardResponseInvalid'],
    'a delayed authentication': [['9100', '91ad'], 'cardResponseInvalid'],
    'an oversized file': [[...AUTHENTICATION_RESPONSES, createData(4096)], 'cardResponseInvalid'],
    'a short file': [[...AUTHENTICATION_RESPONSES, createData(10)], 'cardResponseInvalid'],
    'endless frames': [[...AUTHENTICATION_RESPONSES, createData(59, 'af')], 'cardResponseInvalid'],
    'endless empty frames': [[...AUTHENTICATION_RESPONSES, '91af'], 'cardResponseInvalid'],
  };
  for (const [description, [responses, code]] of Object.entries(failures)) {
    it(`rejects ${description} with ${code}`, () =>
      assert.rejects(relayTap(createRelay(responses), LINK_SCOPE), { code }));
  }

  it('sends nothing to a tag with a 4-byte UID', async () => {
    const relay = createRelay([], { nfcUid: '08112233' });
    await assert.rejects(relayTap(relay, LINK_SCOPE), { code: 'foreignTag' });
    assert.deepEqual(relay.apdus, []);
  });

  it('joins the frames of a file, and keeps only its record', async () => {
    const frames = [
      RECORD_HEADER + createData(55, 'af'),
      createData(59, 'af'),
      createData(59, 'af'),
      createData(47),
    ];
    const { tap } = await relayTap(
      createRelay([...AUTHENTICATION_RESPONSES, ...frames]),
      LINK_SCOPE,
    );
    assert.deepEqual(tap.files, { identity: RECORD_HEADER + 'ab'.repeat(36) });
  });

  it('reads the templates on the card, no further than their records', async () => {
    const templates = [
      { modality: 'face', location: 'server' },
      { modality: 'hand', location: 'card' },
    ];
    const relay = createRelay([...AUTHENTICATION_RESPONSES, RECORD_HEADER + createData(220)], {
      templates,
    });
    const { tap } = await relayTap(relay, LINK_SCOPE, { readsTemplates: true });
    assert.deepEqual(Object.keys(tap.files), ['identity', 'hand']);
    assert.equal(relay.apdus.length, 5);
  });
});

describe('relayPersonalisation', () => {
  it('rejects an oversized response on the phone', () =>
    assert.rejects(relayPersonalisation(createRelay(['91a0', createData(300)])), {
      code: 'cardResponseInvalid',
    }));
});
