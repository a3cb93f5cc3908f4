import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { APPLICATION_ID, CARD_FILES } from '@tich/domain/card/layout';
import { OWN_PHONE_SCOPE } from '@tich/domain/card/tapScopes';
import { startCardWrite, verifyCardWrite } from '../../backend/services/card/cardWriteService.js';
import { inspectTap } from '../../backend/services/card/tapService.js';
import { connectCard } from '../../dev/client/createCardClient.js';
import { relayWrite } from '../../src/services/card/cardRelay.js';
import { assertRefused } from '../support/assertions.js';
import { interruptRelay } from '../support/interruptRelay.js';
import { startCardBackend } from '../support/startCardBackend.js';

// Select, two to authenticate, five for the hand file and one for the identity file.
const APDU_COUNT_BEFORE_COMMIT = 9;

let backend;
let holder;
let card;
let context;
before(async () => {
  backend = await startCardBackend();
  holder = await backend.createUser();
  ({ card } = await backend.linkCard(holder));
  context = {
    ...backend.context,
    user: { id: holder.uid },
    caller: { uid: holder.uid, deviceId: holder.auth.token.deviceId },
  };
});
after(() => backend.stop());

function createWriteStarter(record, templateRefs) {
  return async ({ cardChallenge }) =>
    startCardWrite(context, {
      card: await backend.getCardDocument(card),
      cardChallenge,
      records: { hand: record },
      templateRefs,
      payload: 'kept',
    });
}

const verifyReceipt = (receipt) =>
  backend.store.runTransaction((transaction) => verifyCardWrite(context, transaction, receipt));

async function readCardState() {
  const { tap } = await backend.readTap(holder, card, OWN_PHONE_SCOPE);
  const { templateRefs } = await inspectTap(context, backend.store, tap, OWN_PHONE_SCOPE);
  const { content } = card.toJSON().applications[APPLICATION_ID].files[CARD_FILES.hand.fileNumber];
  return { templateRefs, content };
}

describe('a write to a card', () => {
  it('stores the record and its reference, and gives a receipt that serves once', async () => {
    const record = randomBytes(CARD_FILES.hand.byteCount);
    const receipt = await backend.writeCard(
      holder,
      card,
      createWriteStarter(record, { hand: 'first' }),
    );
    const forgedReceipt = { ...receipt, commitResponse: `${'00'.repeat(8)}9100` };
    await assert.rejects(verifyReceipt(forgedReceipt), { code: 'cardResponseInvalid' });
    assert.equal((await verifyReceipt(receipt)).payload, 'kept');
    await assert.rejects(verifyReceipt(receipt), { code: 'tapExpired' });
    assert.deepEqual(await readCardState(), {
      templateRefs: { hand: 'first' },
      content: record.toString('hex'),
    });
  });

  it('keeps the earlier content if the card leaves at any APDU before the commit', async () => {
    const expectedState = await readCardState();
    const startWrite = createWriteStarter(randomBytes(CARD_FILES.hand.byteCount), {
      hand: 'second',
    });
    for (let apduCount = 1; apduCount <= APDU_COUNT_BEFORE_COMMIT; apduCount += 1) {
      const relay = interruptRelay(connectCard(holder, card), apduCount);
      await assert.rejects(relayWrite(relay, startWrite), { code: 'cardRemoved' });
      assert.deepEqual(await readCardState(), expectedState);
    }
  });

  it('erases a file with zeros', async () => {
    await verifyReceipt(await backend.writeCard(holder, card, createWriteStarter(null, {})));
    assert.deepEqual(await readCardState(), {
      templateRefs: {},
      content: '00'.repeat(CARD_FILES.hand.byteCount),
    });
  });

  it("gives no commit without the card's answer", async () => {
    const { writeId } = await createWriteStarter(null, {})({ cardChallenge: '00'.repeat(16) });
    await assertRefused(
      holder.call('commitCardWrite', { writeId, cardResponse: '00'.repeat(32) }),
      'cardNotAuthentic',
    );
    await assert.rejects(verifyReceipt({ writeId, commitResponse: '9100' }), {
      code: 'cardNotAuthentic',
    });
  });
});
