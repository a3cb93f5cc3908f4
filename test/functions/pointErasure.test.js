import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { removeIdentificationData } from '../../backend/services/identification/identificationDeletion.js';
import { setRoleByPhone } from '../../backend/services/identification/roleRequestService.js';
import { createRosterCsv } from '../support/createRosterCsv.js';
import { startCardBackend } from '../support/startCardBackend.js';

const backend = await startCardBackend();
after(backend.stop);

async function countDocuments(point, collectionName) {
  const collection = `identificationPoints/${point.id}/${collectionName}`;
  return (await backend.store.aggregate({ collection }, {})).count;
}

test("deleting the last administrator erases a point's roster and releases its cards", async () => {
  const [point, user] = await Promise.all([backend.createPoint(), backend.registerAccount()]);
  await point.importRoster(createRosterCsv(120));
  await point.addMember(user, { memberCode: 'GV01' });
  const pupil = await backend.createPupil(point);
  await Promise.all([point.checkIn(user), backend.checkInAtReader(point, pupil.card)]);
  await point.call('setIdentificationPointStatus', { status: 'archived' });

  await removeIdentificationData(backend.context, point.admin.uid);
  for (const name of ['members', 'memberKeys', 'visits']) {
    assert.equal(await countDocuments(point, name), 0, name);
  }
  const { status, holderName } = await backend.getCardDocument(pupil.card);
  assert.deepEqual([status, holderName], ['issued', null]);
  assert.deepEqual(
    (await point.listCheckIns()).map(({ userId, memberCode }) => [userId, memberCode]),
    [[user.uid, null]],
  );

  await removeIdentificationData(backend.context, user.uid);
  assert.equal((await point.listCheckIns())[0].fullName, null);
});

test('the roster stays for a colleague whose role can be granted again', async () => {
  const [point, { phone }] = await Promise.all([backend.createPoint(), backend.registerAccount()]);
  await point.addMember({ fullName: 'Lê An' });
  await point.call('addPointAdmin', { phone });
  await setRoleByPhone(backend.context, { phone, role: 'pointAdmin', isGranted: false });
  await point.call('setIdentificationPointStatus', { status: 'archived' });

  await removeIdentificationData(backend.context, point.admin.uid);
  assert.equal(await countDocuments(point, 'members'), 1);
});
