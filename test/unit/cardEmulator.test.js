import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { AesSession } from '../../dev/standIns/card/AesSession.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { formatHex, getSessionKeys, listCardVectors, parseHex } from '../support/cardVectors.js';

const SELECT_APDU = '905A00000301020300';
const ZERO_KEY = '00'.repeat(16);
const EV2_VECTORS = listCardVectors('ev2SecureMessaging');

const parseBytes = (hex) => Uint8Array.from(parseHex(hex));
const sendApdu = (card, apdu) => formatHex(card.transceive(parseHex(apdu)));

function createCard(memory, randomValues) {
  return new CardEmulator(memory, { createRandom: () => parseBytes(randomValues.shift()) });
}

function replayAuthentication(card, authentication) {
  assert.equal(sendApdu(card, authentication.commandApdu1), authentication.responseApdu1);
  assert.equal(sendApdu(card, authentication.commandApdu2), authentication.responseApdu2);
}

/** Returns a card with the vector's key in a selected application. */
function createVectorCard({ authentication, transactionIdentifier }, files = {}) {
  const keys = [0, 1, 2].map((keyNumber) => ({
    algorithm: 'aes',
    value: keyNumber === Number(authentication.keyNumber) ? authentication.key : ZERO_KEY,
    version: 0,
  }));
  const applications = { '000000': { keys: [] }, '010203': { keySettings: 0x0b, keys, files } };
  const card = createCard({ applications }, [authentication.rndB, transactionIdentifier]);
  sendApdu(card, SELECT_APDU);
  return card;
}

describe('the software card in published exchanges', () => {
  for (const vector of EV2_VECTORS.filter((candidate) => candidate.authentication)) {
    it(`reproduces the authentication and key commands of ${vector.id}`, () => {
      const card = createVectorCard(vector);
      replayAuthentication(card, vector.authentication);
      for (const exchange of vector.exchanges.filter(({ name }) => name.includes('Key'))) {
        assert.equal(sendApdu(card, exchange.commandApdu), exchange.responseApdu);
        const key = card.toJSON().applications['010203'].keys[Number(exchange.commandHeader)];
        assert.equal(key.value.toUpperCase(), exchange.changeKey?.newKey ?? ZERO_KEY);
      }
    });
  }

  for (const vector of EV2_VECTORS) {
    for (const exchange of vector.exchanges) {
      it(`reproduces ${exchange.name} at counter ${exchange.commandCounter} of ${vector.id}`, () => {
        const session = new AesSession({
          ...getSessionKeys(vector),
          counter: exchange.commandCounter,
        });
        const apdu = parseBytes(exchange.commandApdu);
        const header = parseBytes(exchange.commandHeader);
        const payload = session.unwrapCommand(
          exchange.commMode,
          apdu[1],
          header,
          apdu.slice(5 + header.length, -1),
        );
        assert.equal(formatHex(payload), exchange.commandData);
        const response = session.wrapResponse(exchange.commMode, parseBytes(exchange.responseData));
        if (!exchange.endsAuthentication)
          assert.equal(`${formatHex(response)}9100`, exchange.responseApdu);
      });
    }
  }

  for (const { id, authentication, changeKeySettings, changeKey } of listCardVectors(
    'legacyDesAuthentication',
  )) {
    it(`reproduces ${id}`, () => {
      const card = createCard({}, [authentication.rndB]);
      replayAuthentication(card, authentication);
      assert.equal(sendApdu(card, changeKeySettings.commandApdu), changeKeySettings.responseApdu);
      assert.equal(sendApdu(card, changeKey.commandApdu), changeKey.responseApdu);
      assert.deepEqual(card.toJSON().applications['000000'].keys, [
        { algorithm: 'aes', value: changeKey.newKey, version: parseHex(changeKey.keyVersion)[0] },
      ]);
    });
  }

  for (const { id, exchanges } of listCardVectors('plainTraces').filter(({ chip }) =>
    chip.endsWith('4K'),
  )) {
    it(`reproduces ${id}`, () => {
      const card = new CardEmulator({
        uid: '043568da051a90',
        storageCode: 0x18,
        freeByteCount: 5120,
      });
      for (const { name, commandApdu, responseApdu } of exchanges) {
        assert.equal(sendApdu(card, commandApdu), responseApdu, name);
      }
    });
  }
});

describe('the software card', () => {
  const READ_APDU = '90AD0000070100000002000000';
  const WRITE_APDU = '908D00000901000000020000BEEF00';
  const COMMIT_APDU = '90C7000000';
  const keyOneVector = EV2_VECTORS.find(({ authentication }) => authentication?.keyNumber === '01');

  function createFileCard(accessRights) {
    return createVectorCard(keyOneVector, {
      1: { isBackup: true, modeSetting: 0, accessRights, content: 'cafe' },
    });
  }

  function createAuthenticatedCard(accessRights = 0x1220) {
    const card = createFileCard(accessRights);
    replayAuthentication(card, keyOneVector.authentication);
    return card;
  }

  it('refuses a read before authentication', () => {
    assert.equal(sendApdu(createFileCard(0x1220), READ_APDU), '91AE');
  });

  it('lets the read key read but not write, and ends the session at the error', () => {
    const card = createAuthenticatedCard();
    const responses = [READ_APDU, WRITE_APDU, READ_APDU].map((apdu) => sendApdu(card, apdu));
    assert.deepEqual(responses, ['CAFE9100', '919D', '91AE']);
  });

  it('refuses a reader that has another key', () => {
    const card = createFileCard(0x1220).createClone();
    sendApdu(card, SELECT_APDU);
    sendApdu(card, keyOneVector.authentication.commandApdu1);
    assert.equal(sendApdu(card, keyOneVector.authentication.commandApdu2), '91AE');
  });

  const refusals = {
    'a read past the end of the file': ['90AD0000070101000002000000', '91BE'],
    'a missing file': ['90AD0000070900000002000000', '91F0'],
    'a commit without a MAC': [COMMIT_APDU, '917E'],
    'a commit with a wrong MAC': [`90C700000900${'11'.repeat(8)}00`, '911E'],
    'an unknown instruction': ['9001000000', '911C'],
    'a wrong Lc': ['905A00000501020300', '917E'],
    'a missing application': ['905A00000309090900', '91A0'],
  };
  for (const [description, [apdu, expectedResponse]] of Object.entries(refusals)) {
    it(`refuses ${description}`, () =>
      assert.equal(sendApdu(createAuthenticatedCard(), apdu), expectedResponse));
  }

  it('aborts an authentication that another command interrupts', () => {
    const card = createFileCard(0x1220);
    sendApdu(card, keyOneVector.authentication.commandApdu1);
    assert.equal(sendApdu(card, READ_APDU), '91CA');
  });

  it('keeps a write only once it is committed, also through JSON', () => {
    const card = createFileCard(0xeeee);
    sendApdu(card, WRITE_APDU);
    card.enterField();
    for (const apdu of [SELECT_APDU, COMMIT_APDU]) sendApdu(card, apdu);
    assert.equal(sendApdu(card, READ_APDU), 'CAFE9100');

    for (const apdu of [WRITE_APDU, COMMIT_APDU]) sendApdu(card, apdu);
    const reloadedCard = new CardEmulator(JSON.parse(JSON.stringify(card)));
    sendApdu(reloadedCard, SELECT_APDU);
    assert.equal(sendApdu(reloadedCard, READ_APDU), 'BEEF9100');
  });

  it('charges a backup file twice its size against 8 KB', () => {
    const card = new CardEmulator();
    for (const apdu of ['90CA0000050102030F8300', SELECT_APDU]) sendApdu(card, apdu);
    assert.equal(sendApdu(card, '90CB0000070100EEEE01100000'), '910E');
    assert.equal(sendApdu(card, '90CB0000070100EEEE00100000'), '9100');
    assert.equal(sendApdu(card, '90CD0000070200EEEE01000000'), '910E');
  });
});
