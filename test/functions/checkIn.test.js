import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { LIVE_CODE_INTERVAL_MS } from '@tich/domain/identification';
import { DAY_MS, SECOND_MS, getDayKey } from '@tich/domain/time';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { assertRefused } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

let backend;
let createPoint;
let user;

before(async () => {
  backend = await startTestBackend();
  const identification = createIdentificationClient(backend);
  const admin = await identification.createAdmin();
  createPoint = (fields) => identification.createPoint({ admin, ...fields });
  user = await backend.registerAccount({ fullName: 'An Nguyen' });
});

after(() => backend.stop());

const listOutcomes = async (point) =>
  (await point.listCheckIns()).map(({ result, reason }) => reason ?? result).sort();

describe('membership', () => {
  test('admits a member under the name in the roster', async () => {
    const point = await createPoint({ serviceLevels: ['Học sinh'] });
    const member = await point.addMember(user, { fullName: 'Nguyễn Văn An', memberCode: 'HS001' });
    const answer = await point.checkIn(user);

    assert.equal(answer.state, 'succeeded');
    const [{ id, userId, memberId, fullName, serviceLevel, result, authMethod }] =
      await point.listCheckIns();
    assert.deepEqual(
      { id, userId, memberId, fullName, serviceLevel, result, authMethod },
      {
        id: answer.result.checkIn.id,
        userId: user.uid,
        memberId: member.id,
        fullName: 'Nguyễn Văn An',
        serviceLevel: 'Học sinh',
        result: 'admitted',
        authMethod: 'phoneBiometric',
      },
    );
  });

  test('refuses and logs everyone at a members-only point with no members', async () => {
    const point = await createPoint();
    const answer = await point.checkIn(user);
    await assertRefused(point.checkIn(point.admin), 'notMember');

    assert.equal(answer.result.checkIn.fullName, 'An Nguyen');
    assert.deepEqual(await listOutcomes(point), ['notMember', 'notMember']);
  });

  test('admits a stranger at an open point, by PIN too', async () => {
    const point = await createPoint({ isMembersOnly: false });
    const answer = await point.checkIn(user, {}, { authProof: { method: 'pin', pin: user.pin } });
    assert.deepEqual([answer.state, answer.result.checkIn.authMethod], ['succeeded', 'pin']);
  });

  test('admits through the end date and refuses on the next day', async () => {
    const point = await createPoint();
    await point.addMember(user, { endDay: getDayKey(backend.clock.now()) });
    assert.equal((await point.checkIn(user)).state, 'succeeded');
    backend.clock.advance(DAY_MS);
    await assertRefused(point.checkIn(user), 'membershipEnded');
  });

  test("offers and accepts only the member's service levels", async () => {
    const point = await createPoint({ purpose: 'service', serviceLevels: ['Ưu tiên', 'Thường'] });
    await point.addMember(user, { serviceLevels: ['Thường'] });
    const preview = await user.call('resolveCheckIn', { payload: await point.getPosterCode() });

    assert.deepEqual(preview.serviceLevels, ['Thường']);
    await assertRefused(point.checkIn(user, { serviceLevel: 'Ưu tiên' }), 'serviceLevelNotAllowed');
    await assertRefused(point.checkIn(user, { serviceLevel: 'VIP' }), 'serviceLevelNotAllowed');
    assert.equal((await point.checkIn(user)).result.checkIn.serviceLevel, 'Thường');
  });

  test('refuses a member who was removed between the scan and the confirmation', async () => {
    const point = await createPoint();
    const member = await point.addMember(user);
    const params = await point.createCheckInParams(user);
    await point.call('removeMember', { memberId: member.id });
    await assertRefused(user.sendRequest('checkIn', params), 'notMember');
  });
});

describe('codes', () => {
  const scanCode = (payload) => user.call('resolveCheckIn', { payload });

  test('an attendance point takes its poster only if the administrator chose so', async () => {
    const strictPoint = await createPoint();
    const posterPoint = await createPoint({ acceptsPoster: true });
    await assertRefused(scanCode(await strictPoint.getPosterCode()), 'liveCodeRequired');
    assert.equal((await scanCode(await posterPoint.getPosterCode())).point.id, posterPoint.id);
  });

  test('a replaced poster stops working', async () => {
    const point = await createPoint({ purpose: 'entry' });
    const oldPayload = await point.getPosterCode();
    const { qrPayload } = await point.call('replacePosterCode');
    await assertRefused(scanCode(oldPayload), 'checkInCodeInvalid');
    assert.equal((await scanCode(qrPayload)).point.id, point.id);
  });

  test('a live code changes after 15 s and is valid for 45 s', async () => {
    const point = await createPoint();
    backend.clock.advance(LIVE_CODE_INTERVAL_MS - (backend.clock.now() % LIVE_CODE_INTERVAL_MS));
    const [current, next] = (await point.call('getLiveCodes')).codes;
    await assertRefused(scanCode(next.qrPayload), 'checkInCodeExpired');

    backend.clock.advance(15 * SECOND_MS);
    assert.equal(await point.getLiveCode(), next.qrPayload);
    backend.clock.advance(30 * SECOND_MS - 1);
    assert.equal((await scanCode(current.qrPayload)).point.id, point.id);
    backend.clock.advance(1);
    await assertRefused(scanCode(current.qrPayload), 'checkInCodeExpired');
  });

  test("refuses another point's token, an unknown point and other kinds of code", async () => {
    const [point, otherPoint] = [await createPoint(), await createPoint()];
    const payload = await point.getLiveCode();
    await assertRefused(scanCode(payload.replace(point.id, otherPoint.id)), 'checkInCodeInvalid');
    await assertRefused(scanCode(payload.replace(point.id, 'unknown')), 'checkInCodeInvalid');
    await assertRefused(scanCode('tich://check-in/unknown/token'), 'checkInCodeInvalid');
    await assertRefused(scanCode(payload.replace(point.id, '__name__')), 'unsupportedCode');
    await assertRefused(scanCode('tich://card/token'), 'unsupportedCode');
  });

  test('a person who scanned in time has two minutes to confirm', async () => {
    const point = await createPoint({ isMembersOnly: false });
    const params = await point.createCheckInParams(user);
    backend.clock.advance(120 * SECOND_MS);
    assert.equal((await user.sendRequest('checkIn', params)).state, 'succeeded');
    backend.clock.advance(1);
    await assertRefused(user.sendRequest('checkIn', params), 'confirmationExpired');
  });

  test('a ticket serves one user at one point, unchanged', async () => {
    const point = await createPoint({ isMembersOnly: false });
    const otherPoint = await createPoint({ isMembersOnly: false });
    const params = await point.createCheckInParams(user);
    const extendedTicket = { ...params.ticket, expiresAt: params.ticket.expiresAt + DAY_MS };

    for (const [account, changes] of [
      [point.admin, {}],
      [user, { pointId: otherPoint.id }],
      [user, { ticket: extendedTicket }],
    ]) {
      const answer = account.sendRequest('checkIn', { ...params, ...changes });
      await assertRefused(answer, 'checkInCodeInvalid');
    }
    await assertRefused(user.sendRequest('checkIn', { pointId: point.id }), 'methodNotAllowed');
    assert.deepEqual(await point.listCheckIns(), []);
  });

  test('an archived point takes no check-in until it is restored', async () => {
    const point = await createPoint({ purpose: 'entry', isMembersOnly: false });
    const params = await point.createCheckInParams(user);
    await point.call('setIdentificationPointStatus', { status: 'archived' });
    await assertRefused(scanCode(await point.getPosterCode()), 'checkInPointClosed');
    await assertRefused(user.sendRequest('checkIn', params), 'checkInPointClosed');

    await point.call('setIdentificationPointStatus', { status: 'active' });
    assert.equal((await point.checkIn(user)).state, 'succeeded');
  });
});

describe('requests', () => {
  test('concurrent copies of a request log one check-in and share its answer', async () => {
    const point = await createPoint({ purpose: 'service', isMembersOnly: false });
    const envelope = user.createEnvelope('checkIn', await point.createCheckInParams(user));
    const answers = await Promise.all([1, 2, 3, 4].map(() => user.call('checkIn', envelope)));

    for (const answer of answers) assert.deepEqual(answer, answers[0]);
    assert.deepEqual(await listOutcomes(point), ['admitted']);
  });

  test('a resent refusal is logged once', async () => {
    const point = await createPoint();
    const envelope = user.createEnvelope('checkIn', await point.createCheckInParams(user));
    await assertRefused(user.call('checkIn', envelope), 'notMember');
    await assertRefused(user.call('checkIn', envelope), 'notMember');
    assert.deepEqual(await listOutcomes(point), ['notMember']);
  });

  test('a wrong PIN logs nothing', async () => {
    const point = await createPoint({ isMembersOnly: false });
    const authProof = { method: 'pin', pin: '740193' };
    await assertRefused(point.checkIn(user, {}, { authProof }), 'wrongPin');
    assert.deepEqual(await point.listCheckIns(), []);
  });
});
