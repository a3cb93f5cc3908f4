import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CARD_LEVEL_ID } from '@tich/domain/card/layout';
import { generatePersonalisationBatches } from '../../backend/desfire/personalisation.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';

it('personalises the software card whatever the last byte of a key or of its CRC', () => {
  for (let lastByte = 0; lastByte < 256; lastByte += 1) {
    const key = Buffer.alloc(16).fill(lastByte, 15);
    const card = new CardEmulator();
    const batches = generatePersonalisationBatches({
      nfcUid: card.uid,
      deriveKey: () => key,
      createRandom: (byteCount) => Buffer.alloc(byteCount, lastByte),
      identityRecord: Buffer.alloc(32),
    });
    let step = batches.next();
    while (!step.done)
      step = batches.next(step.value.map((apdu) => Buffer.from(card.transceive(apdu))));
    assert.equal(card.toJSON().applications[CARD_LEVEL_ID].keys[0].value, key.toString('hex'));
  }
});
