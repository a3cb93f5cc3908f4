import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS, addDays, getDayKey, getDayStart } from '@tich/domain/time';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { assertRefused } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

let backend;
let createPoint;
let users;

before(async () => {
  backend = await startTestBackend();
  const identification = createIdentificationClient(backend);
  const admin = await identification.createAdmin();
  createPoint = (fields) => identification.createPoint({ admin, isMembersOnly: false, ...fields });
  users = await Promise.all([1, 2, 3, 4].map(() => backend.registerAccount()));
});

after(() => backend.stop());

function advanceToNextDay(timeOfDayMs) {
  const now = backend.clock.now();
  backend.clock.advance(getDayStart(addDays(getDayKey(now), 1)) - now + timeOfDayMs);
}

beforeEach(() => advanceToNextDay(7 * HOUR_MS));

const checkIn = async (point, user, choices) => (await point.checkIn(user, choices)).result.checkIn;

async function assertSummary(point, expectedCounts) {
  const summary = await point.call('getTodaySummary');
  assert.deepEqual(summary, { ...summary, ...expectedCounts });
}

describe('attendance', () => {
  test('counts a person once a day, and the day ends at midnight in Vietnam', async () => {
    const point = await createPoint();
    await point.addMember(users[0]);
    const first = await checkIn(point, users[0]);
    advanceToNextDay(-1);
    const repeat = await checkIn(point, users[0]);

    assert.deepEqual([repeat.isRepeat, repeat.createdAt], [true, first.createdAt]);
    await assertSummary(point, { presentCount: 1, absentCount: 0, arrivalCount: 1 });
    backend.clock.advance(1);
    await assertSummary(point, { presentCount: 0, absentCount: 1, arrivalCount: 0 });
    await checkIn(point, users[0]);
    assert.equal((await point.listCheckIns()).length, 2);
  });

  test('counts as absent only the current members who have no record', async () => {
    const point = await createPoint({ isMembersOnly: true });
    await point.addMember(users[0]);
    await point.addMember(users[1]);
    await point.addMember({ fullName: 'Đã Chuyển Trường' }, { endDay: '2020-01-01' });
    await checkIn(point, users[0]);
    await checkIn(point, users[2]);
    await assertSummary(point, { presentCount: 1, absentCount: 1, refusedCount: 1 });
  });

  test('a mark names its administrator, and a later mark or arrival replaces it', async () => {
    const point = await createPoint();
    const { id: memberId } = await point.addMember(users[0]);
    const markMember = (result) => point.call('markAttendance', { memberId, result });

    await markMember('admitted');
    await markMember('admitted');
    await assertSummary(point, { presentCount: 1, absentCount: 0, arrivalCount: 0 });
    const marks = await point.listCheckIns({ memberId });
    assert.deepEqual(
      marks.map(({ markedById, markedByName }) => [markedById, markedByName]),
      [[point.admin.uid, 'Phạm Thu Hà']],
    );

    await markMember('absent');
    await assertSummary(point, { presentCount: 0, absentCount: 1 });
    await markMember('excused');
    await assertSummary(point, { excusedCount: 1, absentCount: 0 });
    await checkIn(point, users[0]);
    await assertSummary(point, { presentCount: 1, excusedCount: 0, absentCount: 0 });
    assert.equal((await point.listCheckIns({ memberId })).length, 4);
  });

  test('groups arrivals into the narrowest intervals that cover them', async () => {
    const point = await createPoint();
    const listCounts = async () => (await point.call('getTodayArrivals')).map(({ count }) => count);
    assert.deepEqual(await listCounts(), []);

    await checkIn(point, users[0]);
    await checkIn(point, users[1]);
    backend.clock.advance(12 * MINUTE_MS);
    await checkIn(point, users[2]);
    assert.deepEqual(await listCounts(), [2, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
    advanceToNextDay(-1);
    await checkIn(point, users[3]);
    assert.deepEqual(await listCounts(), [0, 0, 0, 3, 0, 0, 0, 0, 0, 0, 0, 1]);
  });
});

describe('entry and parking', () => {
  test('records in and out, with the length of a stay that spans midnight', async () => {
    const point = await createPoint({ purpose: 'entry' });
    assert.equal((await checkIn(point, users[0])).direction, 'in');
    backend.clock.advance(20 * HOUR_MS);
    await assertSummary(point, { insideCount: 1 });

    const exit = await checkIn(point, users[0]);
    assert.deepEqual([exit.direction, exit.durationMs], ['out', 20 * HOUR_MS]);
    await assertSummary(point, { insideCount: 0, arrivalCount: 0 });
    await assertRefused(point.checkIn(users[1], { direction: 'out' }), 'notInside');
  });

  test('concurrent arrivals never exceed the capacity', async () => {
    const point = await createPoint({ purpose: 'parking', capacity: 2 });
    const checkIns = await Promise.all(users.map((user) => checkIn(point, user)));
    assert.deepEqual(checkIns.map(({ result, reason }) => reason ?? result).sort(), [
      'admitted',
      'admitted',
      'pointFull',
      'pointFull',
    ]);
  });

  test('entering twice takes one space, which an exit frees', async () => {
    const point = await createPoint({ purpose: 'parking', capacity: 1 });
    await checkIn(point, users[0]);
    backend.clock.advance(HOUR_MS);
    assert.equal((await checkIn(point, users[0], { direction: 'in' })).result, 'admitted');
    await assertRefused(point.checkIn(users[1]), 'pointFull');
    await checkIn(point, users[0]);
    assert.equal((await checkIn(point, users[1])).result, 'admitted');
  });

  test('a capacity that is set later counts those already inside', async () => {
    const point = await createPoint({ purpose: 'parking' });
    await checkIn(point, users[0]);
    await point.update({ capacity: 1 });
    await assertRefused(point.checkIn(users[1]), 'pointFull');
  });

  test("an administrator's exit record frees the space once", async () => {
    const point = await createPoint({ purpose: 'parking', capacity: 1 });
    await checkIn(point, users[0]);
    await point.call('recordExit', { visitId: users[0].uid });
    await assertRefused(point.call('recordExit', { visitId: users[0].uid }), 'notInside');
    assert.equal((await checkIn(point, users[1])).result, 'admitted');
    await assertRefused(point.checkIn(users[2]), 'pointFull');
  });

  test('a person who joins or is removed while inside can still leave', async () => {
    const point = await createPoint({ purpose: 'parking', capacity: 2 });
    const member = await point.addMember(users[0]);
    await checkIn(point, users[0]);
    await checkIn(point, users[1]);
    await point.update({ isMembersOnly: true });
    await point.call('removeMember', { memberId: member.id });
    await point.addMember(users[1]);

    for (const user of users.slice(0, 2)) {
      const exit = await checkIn(point, user);
      assert.deepEqual([exit.result, exit.direction], ['admitted', 'out']);
    }
    await assertSummary(point, { insideCount: 0 });
    await assertRefused(point.checkIn(users[0]), 'notMember');
  });

  test('shows no open stay once the point has another purpose', async () => {
    const point = await createPoint({ purpose: 'entry' });
    await checkIn(point, users[0]);
    await point.update({ purpose: 'service' });
    const preview = await users[0].call('resolveCheckIn', { payload: await point.getLiveCode() });
    assert.deepEqual([preview.direction, preview.enteredAt], [null, null]);
  });

  test('takes no attendance mark', async () => {
    const point = await createPoint({ purpose: 'entry' });
    const { id: memberId } = await point.addMember(users[0]);
    const mark = point.call('markAttendance', { memberId, result: 'excused' });
    await assertRefused(mark, 'notAttendancePoint');
  });
});

describe('a visitor who becomes a member', () => {
  const ADDITIONS = {
    'by hand': (point, { phone }) => point.addMember({ fullName: 'Lê An', phone }),
    'by import': (point, { phone }) => point.importRoster(`Họ tên,SĐT\nLê An,${phone}`),
  };
  for (const [title, addMember] of Object.entries(ADDITIONS)) {
    test(`is present once and not absent, when added ${title}`, async () => {
      const point = await createPoint();
      await checkIn(point, users[0]);
      await addMember(point, users[0]);

      await assertSummary(point, { presentCount: 1, absentCount: 0 });
      assert.equal((await checkIn(point, users[0])).isRepeat, true);
      const [member] = await point.listMembers();
      assert.equal((await point.listCheckIns({ memberId: member.id })).length, 1);
    });
  }

  test('is absent if the visit was on an earlier day', async () => {
    const point = await createPoint();
    await checkIn(point, users[0]);
    advanceToNextDay(HOUR_MS);
    await point.addMember(users[0]);
    await assertSummary(point, { presentCount: 0, absentCount: 1 });
  });

  test('keeps a mark that is later than the visit', async () => {
    const point = await createPoint();
    const { id: memberId, fullName } = await point.addMember({ fullName: 'Lê An' });
    await checkIn(point, users[0]);
    backend.clock.advance(MINUTE_MS);
    await point.call('markAttendance', { memberId, result: 'excused' });
    await point.call('updateMember', { memberId, fullName, phone: users[0].phone });
    await assertSummary(point, { presentCount: 0, excusedCount: 1, absentCount: 0 });
  });
});

describe('service', () => {
  test('numbers each service level from 1 each day', async () => {
    const point = await createPoint({ purpose: 'service', serviceLevels: ['BHYT', 'Dịch vụ/VIP'] });
    const takeNumber = async (user, serviceLevel) =>
      (await checkIn(point, user, { serviceLevel })).queueNumber;

    assert.equal(await takeNumber(users[0], 'BHYT'), 1);
    assert.equal(await takeNumber(users[0], 'BHYT'), 1);
    assert.equal(await takeNumber(users[1], 'BHYT'), 2);
    assert.equal(await takeNumber(users[1], 'Dịch vụ/VIP'), 1);
    backend.clock.advance(HOUR_MS);
    assert.equal(await takeNumber(users[0], 'BHYT'), 3);
    advanceToNextDay(0);
    assert.equal(await takeNumber(users[1], 'BHYT'), 1);
  });

  test('gives concurrent arrivals distinct numbers without a gap', async () => {
    const point = await createPoint({ purpose: 'service' });
    const checkIns = await Promise.all(users.map((user) => checkIn(point, user)));
    assert.deepEqual(checkIns.map(({ queueNumber }) => queueNumber).sort(), [1, 2, 3, 4]);
  });
});
