import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/assertions.js';
import { startBiometricBackend } from '../support/startBiometricBackend.js';

const backend = await startBiometricBackend();
after(backend.stop);

const listLogFields = async (point, name) =>
  (await point.listCheckIns()).map((checkIn) => checkIn[name]);

test("a pupil's printed code asks for a touch, and a blocked card's is refused and logged", async () => {
  const point = await backend.createPoint();
  const pupil = await backend.createPupil(point);
  const { printedQr: payload } = await backend.getCardDocument(pupil.card);
  await assertRefused(point.call('listPrintedCodeModalities', { payload }), 'cardTouchRequired');

  await point.call('blockMemberCard', pupil.reference);
  await assertRefused(point.call('listPrintedCodeModalities', { payload }), 'cardBlocked');
  assert.deepEqual(await listLogFields(point, 'reason'), ['cardBlocked']);
  assert.deepEqual(await listLogFields(point, 'fullName'), [pupil.fullName]);
});

test('the third failed match at a reader is logged, and so is an attempt during the lock', async () => {
  const holder = await backend.createHolder();
  await backend.enroll(holder.user, { card: holder.card });
  const expectedLogs = [[], [], ['biometricMismatch'], ['methodLocked', 'biometricMismatch']];
  for (const expectedReasons of expectedLogs) {
    backend.clock.advance(1_000);
    await backend.matchAtReader(holder, { person: 'other' });
    assert.deepEqual(await listLogFields(holder.point, 'reason'), expectedReasons);
  }
});

test("a tap right after an administrator's exit record goes in", async () => {
  const point = await backend.createPoint({ purpose: 'parking' });
  const { card, reference } = await backend.createPupil(point);
  await backend.checkInAtReader(point, card);
  await point.call('recordExit', { visitId: reference.memberId });
  const { result } = await backend.checkInAtReader(point, card);
  assert.equal(result.checkIn.direction, 'in');
});
