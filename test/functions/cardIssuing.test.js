import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { APPLICATION_ID, CARD_LEVEL_ID } from '@tich/domain/card/layout';
import { LINK_SCOPE } from '@tich/domain/card/tapScopes';
import { countCardsByKeyVersion } from '../../backend/services/card/cardKeys.js';
import { connectCard } from '../../dev/client/createCardClient.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { relayPersonalisation } from '../../src/services/card/cardRelay.js';
import { assertRefused } from '../support/assertions.js';
import { interruptRelay } from '../support/interruptRelay.js';
import { startCardBackend } from '../support/startCardBackend.js';

const BLANK_CARD_APDU_COUNT = 42;

let backend;
let issuer;
before(async () => {
  backend = await startCardBackend();
  issuer = await backend.getIssuer();
});
after(() => backend.stop());

const personalise = (card, account = issuer) => relayPersonalisation(connectCard(account, card));

function listKeys(card) {
  return Object.values(card.toJSON().applications).flatMap(({ keys }) => keys);
}

async function assertWorkingCard(card) {
  assert.deepEqual(
    listKeys(card).map(({ algorithm, version }) => `${algorithm} ${version}`),
    Array(4).fill('aes 1'),
  );
  const { tap } = await backend.readTap(issuer, card, LINK_SCOPE);
  assert.equal((await issuer.call('checkCardTap', { tap, scope: LINK_SCOPE })).id, card.uid);
}

describe('personaliseCard', () => {
  it('gives a blank card its files, its face and a rising progress', async () => {
    const card = new CardEmulator();
    const progressValues = [];
    const result = await relayPersonalisation(connectCard(issuer, card), (progress) =>
      progressValues.push(progress),
    );

    const { status, last4, printedQr } = await backend.getCardDocument(card);
    assert.equal(status, 'issued');
    assert.deepEqual(result, { card: { id: card.uid, last4, printedQr }, wasIssued: false });
    assert.equal(8192 - card.toJSON().freeByteCount, 4736);
    assert.deepEqual(
      progressValues,
      progressValues.map((_, index) => index / progressValues.length),
    );
    await assertWorkingCard(card);
  });

  it('gives every card and key number another key', async () => {
    const cards = [await backend.issueCard(), await backend.issueCard()];
    assert.equal(new Set(cards.flatMap(listKeys).map(({ value }) => value)).size, 8);
  });

  it('resumes to a working card after an interruption at each APDU', async () => {
    async function interruptAndResume(apduCount) {
      const card = new CardEmulator();
      const relay = interruptRelay(connectCard(issuer, card), apduCount);
      await assert.rejects(
        relayPersonalisation(relay),
        { code: 'cardRemoved' },
        `APDU ${apduCount}`,
      );
      assert.notEqual((await backend.getCardDocument(card))?.status, 'issued');
      assert.equal((await personalise(card)).wasIssued, false);
      await assertWorkingCard(card);
    }
    await Promise.all(
      Array.from({ length: BLANK_CARD_APDU_COUNT }, (_, index) => interruptAndResume(index + 1)),
    );
    const relay = interruptRelay(
      connectCard(issuer, new CardEmulator()),
      BLANK_CARD_APDU_COUNT + 1,
    );
    await assert.doesNotReject(relayPersonalisation(relay));
  });

  it('requires the cardIssuer role', async () => {
    await assertRefused(
      personalise(new CardEmulator(), await backend.createUser()),
      'permissionDenied',
    );
  });

  it("sends no key to a blank card that has an issued card's UID", async () => {
    const card = await backend.issueCard();
    const copy = new CardEmulator({ uid: card.uid });
    assert.equal((await personalise(copy)).wasIssued, true);
    await backend.linkCard(await backend.createUser(), card);
    await assertRefused(personalise(copy), 'cardInUse');
    assert.deepEqual(listKeys(copy), listKeys(new CardEmulator()));
  });

  it('refuses a 4K card and records nothing', async () => {
    const card = new CardEmulator({ storageCode: 0x18 });
    await assertRefused(personalise(card), 'cardModelUnsupported');
    assert.equal(await backend.getCardDocument(card), null);
  });

  it('refuses a card that another system has locked or filled', async () => {
    const keys = [{ algorithm: 'aes', value: '11'.repeat(16), version: 7 }];
    const lockedCard = new CardEmulator({
      applications: { [CARD_LEVEL_ID]: { keySettings: 0x0b, keys, files: {} } },
    });
    await assertRefused(personalise(lockedCard), 'cardNotBlank');
    assert.equal(lockedCard.toJSON().applications[APPLICATION_ID], undefined);
    await assertRefused(personalise(new CardEmulator({ freeByteCount: 1024 })), 'cardNotBlank');
  });

  it('refuses a chip whose UID is not nfcUid', async () => {
    const relay = { ...connectCard(issuer, new CardEmulator()), nfcUid: new CardEmulator().uid };
    await assertRefused(relayPersonalisation(relay), 'cardNotAuthentic');
  });

  it('refuses missing responses and a superseded session', async () => {
    const nfcUid = new CardEmulator().uid;
    const { sessionId } = await issuer.call('personaliseCard', { nfcUid });
    await assertRefused(
      issuer.call('personaliseCard', { nfcUid, sessionId }),
      'cardResponseInvalid',
    );
    await issuer.call('personaliseCard', { nfcUid });
    await assertRefused(issuer.call('personaliseCard', { nfcUid, sessionId }), 'tapExpired');
  });
});

describe('master key rotation', () => {
  it('issues under the newest key, and serves an older card until its key is removed', async () => {
    const keyRing = backend.context.secrets.cardMasterKeys;
    const olderCard = await backend.issueCard();
    keyRing.keys.set(2, Buffer.alloc(16, 9));
    keyRing.currentVersion = 2;
    const newerCard = await backend.issueCard();
    assert.deepEqual((await countCardsByKeyVersion(backend.context))[2], {
      personalising: 0,
      issued: 1,
      active: 0,
      blocked: 0,
    });
    await assertWorkingCard(olderCard);

    keyRing.keys.delete(1);
    await assertRefused(backend.readTap(issuer, olderCard, LINK_SCOPE), 'cardKeyRetired');
    await assertWorkingCard(newerCard);
  });
});
