import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import {
  LINK_SCOPE,
  OWN_PHONE_SCOPE,
  createAssignScope,
  createReaderScope,
  createTillScope,
} from '@tich/domain/card/tapScopes';
import { connectCard } from '../../dev/client/createCardClient.js';
import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';
import { relayTap } from '../../src/services/card/cardRelay.js';
import { assertRefused } from '../support/assertions.js';
import { interruptRelay } from '../support/interruptRelay.js';
import { startCardBackend } from '../support/startCardBackend.js';

const TAP_APDU_COUNT = 4;

let backend;
before(async () => {
  backend = await startCardBackend();
});
after(() => backend.stop());

async function createClass(pointFields) {
  const point = await backend.createPoint(pointFields);
  return { point, ...(await backend.createPupil(point)) };
}

async function listOutcomes(point) {
  return (await point.listCheckIns()).map(({ result, reason, fullName }) => [
    reason ?? result,
    fullName,
  ]);
}

describe('a tap at a reader', () => {
  it('admits a pupil after four APDUs and one round trip', async () => {
    const { point, card, fullName } = await createClass();
    const relay = connectCard(point.admin, card);
    const steps = [];
    const recordingRelay = {
      ...relay,
      transceive(apdu) {
        steps.push(apdu[1]);
        return relay.transceive(apdu);
      },
      callFunction(name, data) {
        steps.push(name);
        return relay.callFunction(name, data);
      },
    };
    const { tap } = await relayTap(recordingRelay, createReaderScope(point.id));
    assert.deepEqual(steps, [0x5a, 0x71, 'startCardTap', 0xaf, 0xad]);

    const { result } = await backend.sendReaderTap(point, tap);
    assert.equal(result.checkIn.authMethod, 'cardTap');
    assert.deepEqual(await listOutcomes(point), [['admitted', fullName]]);
  });

  it("admits a linked card's holder, and tells the reader nothing of the wallet", async () => {
    const [point, holder] = [await backend.createPoint(), await backend.createUser()];
    await point.addMember(holder);
    const { card, walletId } = await backend.linkCard(holder);
    const reading = await backend.readTap(point.admin, card, createReaderScope(point.id));
    const answer = await backend.sendReaderTap(point, reading.tap);
    assert.equal(answer.result.checkIn.fullName, holder.fullName);
    assert.doesNotMatch(JSON.stringify([reading, answer]), new RegExp(`${walletId}|balance`));
  });

  it('refuses and logs a cloned UID, with the files or without', async () => {
    const { point, card, fullName } = await createClass();
    for (const clone of [card.createClone(), new CardEmulator({ uid: card.uid })]) {
      await assertRefused(backend.checkInAtReader(point, clone), 'cardNotAuthentic');
    }
    assert.deepEqual(await listOutcomes(point), Array(2).fill(['cardNotAuthentic', fullName]));
    assert.equal((await backend.checkInAtReader(point, card)).state, 'succeeded');
  });

  it('refuses and logs a blank, an unassigned and a blocked card', async () => {
    const { point, card, fullName, reference } = await createClass();
    await point.admin.call('blockMemberCard', reference);
    await assertRefused(backend.checkInAtReader(point, card), 'cardBlocked');
    await assertRefused(backend.checkInAtReader(point, await backend.issueCard()), 'cardNotLinked');
    await assertRefused(backend.checkInAtReader(point, new CardEmulator()), 'cardUnknown');
    assert.deepEqual((await listOutcomes(point)).sort(), [
      ['cardBlocked', fullName],
      ['cardNotLinked', null],
      ['cardUnknown', null],
    ]);
  });

  it("gives another point no name for a pupil's UID", async () => {
    const { card } = await createClass();
    const otherPoint = await backend.createPoint();
    await assertRefused(
      backend.checkInAtReader(otherPoint, card.createClone()),
      'cardNotAuthentic',
    );
    assert.deepEqual(await listOutcomes(otherPoint), [['cardNotAuthentic', null]]);
  });

  it('refuses a card that is blocked after its tap', async () => {
    const { point, card, reference } = await createClass();
    const tap = await backend.readReaderTap(point, card);
    await point.admin.call('blockMemberCard', reference);
    await assertRefused(backend.sendReaderTap(point, tap), 'cardBlocked');
  });

  it('refuses a tap alone where the point requires a match', async () => {
    const { point, card } = await createClass({ requiresMatch: true });
    await assertRefused(backend.checkInAtReader(point, card), 'matchRequired');
  });

  it('records nothing for a card pulled away at any APDU, and then takes it', async () => {
    const { point, card } = await createClass();
    for (let apduCount = 1; apduCount <= TAP_APDU_COUNT; apduCount += 1) {
      const relay = interruptRelay(connectCard(point.admin, card), apduCount);
      await assert.rejects(relayTap(relay, createReaderScope(point.id)), { code: 'cardRemoved' });
    }
    assert.deepEqual(await listOutcomes(point), []);
    assert.equal((await backend.checkInAtReader(point, card)).state, 'succeeded');
  });
});

describe("a tap's challenge", () => {
  it('serves one of several concurrent requests, and repeats of that one', async () => {
    const { point, card } = await createClass();
    const tap = await backend.readReaderTap(point, card);
    const clientRequestIds = Array.from({ length: 3 }, () => randomUUID());
    const sendTap = (clientRequestId) => backend.sendReaderTap(point, tap, { clientRequestId });
    const answers = await Promise.all(clientRequestIds.map(sendTap));
    assert.deepEqual(answers.map(({ state, refusal }) => refusal?.code ?? state).sort(), [
      'succeeded',
      'tapExpired',
      'tapExpired',
    ]);
    const winnerIndex = answers.findIndex(({ state }) => state === 'succeeded');
    assert.deepEqual(await sendTap(clientRequestIds[winnerIndex]), answers[winnerIndex]);
  });

  it('refuses a response replayed from an earlier challenge, and allows no second answer', async () => {
    const { point, card } = await createClass();
    const { cardResponse } = await backend.readReaderTap(point, card);
    const tap = await backend.readReaderTap(point, card);
    await assertRefused(backend.sendReaderTap(point, { ...tap, cardResponse }), 'cardNotAuthentic');
    await assertRefused(backend.sendReaderTap(point, tap), 'tapExpired');
  });

  it("refuses another card's identity record, or none", async () => {
    const { point, card } = await createClass();
    const otherPupil = await backend.createPupil(point, { fullName: 'Vũ Hải Yến' });
    for (const files of [(await backend.readReaderTap(point, otherPupil.card)).files, {}]) {
      const tap = await backend.readReaderTap(point, card);
      await assertRefused(backend.sendReaderTap(point, { ...tap, files }), 'cardNotAuthentic');
    }
  });

  it('lasts 30 seconds and not 31', async () => {
    const { point, card } = await createClass();
    const taps = [
      await backend.readReaderTap(point, card),
      await backend.readReaderTap(point, card),
    ];
    backend.clock.advance(30_000);
    assert.equal((await backend.sendReaderTap(point, taps[0])).state, 'succeeded');
    backend.clock.advance(1_000);
    await assertRefused(backend.sendReaderTap(point, taps[1]), 'tapExpired');
  });

  it('serves no other point or purpose', async () => {
    const { point, card } = await createClass();
    const otherPoint = await backend.createPoint({ admin: point.admin, isMembersOnly: false });
    await assertRefused(
      backend.sendReaderTap(otherPoint, await backend.readReaderTap(point, card)),
      'tapExpired',
    );
    const { tap } = await backend.readTap(point.admin, card, createAssignScope(point.id));
    await assertRefused(backend.sendReaderTap(point, tap), 'tapExpired');
  });

  it('serves no other caller, even a co-administrator', async () => {
    const { point, card } = await createClass();
    const colleague = await backend.createAdmin();
    await backend.store.update(`identificationPoints/${point.id}`, {
      adminIds: [point.admin.uid, colleague.uid],
    });
    const tap = await backend.readReaderTap(point, card);
    await assertRefused(backend.sendReaderTap({ ...point, admin: colleague }, tap), 'tapExpired');
    assert.equal((await backend.sendReaderTap(point, tap)).state, 'succeeded');
  });

  it("is given only to the point's administrator, or to a merchant", async () => {
    const { point, card } = await createClass();
    const stranger = await backend.createAdmin();
    for (const scope of [
      createReaderScope(point.id),
      createAssignScope(point.id),
      createTillScope('order1'),
    ]) {
      await assertRefused(backend.readTap(stranger, card, scope), 'permissionDenied');
    }
    assert.deepEqual(await listOutcomes(point), []);
  });

  it('is refused for malformed input', async () => {
    const user = await backend.createUser();
    const input = { nfcUid: '04'.repeat(7), cardChallenge: '00'.repeat(16), scope: LINK_SCOPE };
    for (const change of [
      { nfcUid: '../users/abcde' },
      { cardChallenge: '00'.repeat(17) },
      { scope: { purpose: 'reader' } },
    ]) {
      await assertRefused(user.call('startCardTap', { ...input, ...change }), 'invalidInput');
    }
  });
});

describe("a tap on the holder's own phone", () => {
  it('checks the holder in, and does not pay', async () => {
    const [holder, merchant] = [await backend.createUser(), await backend.createMerchant()];
    const point = await backend.createPoint({ isMembersOnly: false });
    const { card, walletId } = await backend.linkCard(holder);
    const { tap } = await backend.readTap(holder, card, OWN_PHONE_SCOPE);
    const options = { authProof: { method: 'cardTap', tap } };
    await assertRefused(
      holder.pay({ walletId, target: merchant.target, amount: 1_000 }, options),
      'invalidInput',
    );
    const { checkIn } = (await point.checkIn(holder, {}, options)).result;
    assert.deepEqual([checkIn.result, checkIn.authMethod], ['admitted', 'cardTap']);
  });

  it("refuses someone else's card", async () => {
    const { card } = await backend.linkCard(await backend.createUser());
    await assertRefused(
      backend.readTap(await backend.createUser(), card, OWN_PHONE_SCOPE),
      'cardNotOwned',
    );
  });
});

describe('leaveReaderMode', () => {
  it("takes the administrator's PIN", async () => {
    const { admin, id: pointId } = await backend.createPoint();
    const leave = (pin) =>
      admin.sendRequest('leaveReaderMode', { pointId }, { authProof: { method: 'pin', pin } });
    await assertRefused(leave('000000'), 'wrongPin');
    assert.equal((await leave(admin.pin)).state, 'succeeded');
  });
});
