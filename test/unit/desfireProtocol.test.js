import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildApdu, buildAuthenticateApdu, parseResponse } from '@tich/domain/card/apdu';
import { buildChallengeApdu, openSession } from '../../backend/desfire/authentication.js';
import {
  buildChangeKeyCommand,
  buildCreateFileCommand,
  buildWriteCommands,
} from '../../backend/desfire/commands.js';
import { diversifyKey } from '../../backend/desfire/keyDiversification.js';
import {
  buildLegacyChallengeApdu,
  buildLegacyChangeKeyApdu,
  buildLegacyKeySettingsApdu,
  openLegacySession,
} from '../../backend/desfire/legacyDes.js';
import { verifyResponse, wrapCommand } from '../../backend/desfire/secureMessaging.js';
import { formatHex, getSessionKeys, listCardVectors, parseHex } from '../support/cardVectors.js';

const INVALID_RESPONSE = { code: 'cardResponseInvalid' };

function createHandshake({ key, rndA, responseApdu1, responseApdu2 }) {
  return {
    key: parseHex(key),
    rndA: parseHex(rndA),
    cardChallenge: parseHex(responseApdu1).subarray(0, -2),
    cardResponse: parseHex(responseApdu2).subarray(0, -2),
  };
}

function createCommand({ instruction, commMode, commandHeader, commandData, changeKey }) {
  if (changeKey) {
    return buildChangeKeyCommand({
      keyNumber: parseHex(commandHeader)[0],
      oldKey: parseHex(changeKey.oldKey),
      newKey: parseHex(changeKey.newKey),
      keyVersion: parseHex(changeKey.keyVersion)[0],
    });
  }
  return {
    instruction: parseHex(instruction)[0],
    mode: commMode,
    header: parseHex(commandHeader),
    payload: parseHex(commandData),
  };
}

function flipBit(bytes, index) {
  return Buffer.from(bytes.with(index, bytes[index] ^ 1));
}

describe('diversifyKey', () => {
  const [vector, shortInputVector] = listCardVectors('keyDiversification');
  const diversifyVector = ({ masterKey, diversificationInput }) =>
    diversifyKey(parseHex(masterKey), parseHex(diversificationInput));

  it(`reproduces ${vector.id}`, () => {
    assert.equal(formatHex(diversifyVector(vector)), vector.diversifiedKey);
  });

  it(`refuses ${shortInputVector.id}, where standard CMAC would give another key`, () => {
    assert.throws(() => diversifyVector(shortInputVector), /16 to 31 bytes, received 7/);
  });
});

describe('the server in EV2 exchanges', () => {
  const vectors = listCardVectors('ev2SecureMessaging');

  for (const { authentication, ...vector } of vectors.filter(
    (candidate) => candidate.authentication,
  )) {
    it(`reproduces the authentication of ${vector.id}`, () => {
      const handshake = createHandshake(authentication);
      if (!authentication.pcdCap2) {
        assert.equal(
          formatHex(buildAuthenticateApdu(Number(authentication.keyNumber))),
          authentication.commandApdu1,
        );
      }
      assert.equal(formatHex(buildChallengeApdu(handshake)), authentication.commandApdu2);
      assert.deepEqual(openSession(handshake), getSessionKeys(vector));
      assert.equal(openSession({ ...handshake, rndA: flipBit(handshake.rndA, 0) }), null);
    });
  }

  for (const vector of vectors) {
    for (const exchange of vector.exchanges) {
      it(`reproduces ${exchange.name} at counter ${exchange.commandCounter} of ${vector.id}`, () => {
        const message = [getSessionKeys(vector), exchange.commandCounter, createCommand(exchange)];
        const response = parseHex(exchange.responseApdu);
        assert.equal(formatHex(wrapCommand(...message)), exchange.commandApdu);
        assert.doesNotThrow(() => verifyResponse(...message, response));
        assert.throws(() => verifyResponse(...message, flipBit(response, 0)), INVALID_RESPONSE);
      });
    }
  }
});

describe('the server in legacy DES exchanges', () => {
  for (const vector of listCardVectors('legacyDesAuthentication')) {
    it(`reproduces ${vector.id}`, () => {
      const { authentication, changeKeySettings, changeKey } = vector;
      const handshake = createHandshake(authentication);
      assert.equal(formatHex(buildLegacyChallengeApdu(handshake)), authentication.commandApdu2);
      const sessionKey = openLegacySession(handshake);
      assert.equal(formatHex(sessionKey), vector.sessionKey);
      const settingsApdu = buildLegacyKeySettingsApdu(
        sessionKey,
        parseHex(changeKeySettings.keySettings)[0],
      );
      assert.equal(formatHex(settingsApdu), changeKeySettings.commandApdu);
      const keyChange = {
        newKey: parseHex(changeKey.newKey),
        keyVersion: parseHex(changeKey.keyVersion)[0],
      };
      assert.equal(
        formatHex(buildLegacyChangeKeyApdu(sessionKey, keyChange)),
        changeKey.commandApdu,
      );
    });
  }

  it('opens no session for a response that does not hold the rotated rndA', () => {
    const [rndA, cardChallenge, cardResponse] = [1, 2, 3].map((byte) => Buffer.alloc(8, byte));
    assert.equal(openLegacySession({ rndA, cardChallenge, cardResponse }), null);
  });
});

describe('file commands', () => {
  for (const vector of listCardVectors('ev1FileCreation')) {
    it(`reproduces the framing of ${vector.id}`, () => {
      const apdu = buildApdu(parseHex(vector.instruction)[0], parseHex(vector.commandHeader));
      assert.equal(formatHex(apdu), vector.commandApdu);
    });
  }

  it('creates a Plain backup file that key 1 reads and key 2 writes', () => {
    assert.equal(
      formatHex(buildCreateFileCommand({ fileNumber: 3, byteCount: 1056 }).header),
      '03002012200400',
    );
  });

  it('splits 1 KB into five writes', () => {
    const headers = buildWriteCommands(3, Buffer.alloc(1024)).map(({ header }) =>
      formatHex(header),
    );
    assert.deepEqual(headers, [
      '03000000E00000',
      '03E00000E00000',
      '03C00100E00000',
      '03A00200E00000',
      '03800300800000',
    ]);
  });
});

describe('parseResponse', () => {
  const invalidResponses = {
    'a missing response': undefined,
    'an empty response': parseHex(''),
    'half a status word': parseHex('91'),
    "a bank card's status word": parseHex('9000'),
    'an error status': parseHex('919D'),
    'an oversized response': parseHex(`${'00'.repeat(257)}9100`),
  };
  for (const [description, response] of Object.entries(invalidResponses)) {
    it(`refuses ${description}`, () =>
      assert.throws(() => parseResponse(response), INVALID_RESPONSE));
  }

  it('refuses data of another size than byteCount', () => {
    assert.throws(() => parseResponse(parseHex('019100'), { byteCount: 2 }), INVALID_RESPONSE);
  });
});
