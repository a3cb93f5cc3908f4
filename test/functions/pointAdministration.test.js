import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { identificationController } from '../../backend/controllers/identificationController.js';
import {
  listIdentificationDeletionBlockers,
  removeIdentificationData,
} from '../../backend/services/identification/identificationDeletion.js';
import { setRoleByPhone } from '../../backend/services/identification/roleRequestService.js';
import {
  DEFAULT_IDENTIFICATION_POINT,
  createIdentificationClient,
} from '../../dev/client/createIdentificationClient.js';
import { assertRefused, getRefusalCode } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

let backend;
let identification;

before(async () => {
  backend = await startTestBackend();
  identification = createIdentificationClient(backend);
});

after(() => backend.stop());

const readPoint = ({ id }) => backend.store.get(`identificationPoints/${id}`);
const revokeAdminRole = ({ phone }) =>
  setRoleByPhone(backend.context, { phone, role: 'pointAdmin', isGranted: false });

test("a payer, another point's administrator and a revoked one can do nothing at a point", async () => {
  const point = await identification.createPoint();
  const member = await point.addMember({ fullName: 'Lê An' });
  const [payer, revoked] = [await backend.registerAccount(), await backend.registerAccount()];
  await point.call('addPointAdmin', { phone: revoked.phone });
  await revokeAdminRole(revoked);
  const { admin: neighbour } = await identification.createPoint();
  const pointBefore = await readPoint(point);

  const callableNames = Object.entries(identificationController)
    .filter(([, { schema }]) => 'pointId' in schema.shape)
    .map(([name]) => name);
  for (const caller of [payer, neighbour, revoked]) {
    const input = {
      ...DEFAULT_IDENTIFICATION_POINT,
      ...{ pointId: point.id, memberId: member.id, visitId: member.id, userId: point.admin.uid },
      ...{ fullName: 'Vũ Hà', phone: caller.phone, status: 'archived', result: 'excused' },
      ...{ fileName: '', base64: 'QW4=', fromDay: '2027-01-01', toDay: '2027-01-31' },
      members: [{ memberId: member.id, fullName: 'Vũ Hà' }],
    };
    for (const name of callableNames) {
      assert.equal(await getRefusalCode(caller.call(name, input)), 'permissionDenied', name);
    }
  }
  const creation = payer.call('createIdentificationPoint', DEFAULT_IDENTIFICATION_POINT);
  await assertRefused(creation, 'permissionDenied');
  assert.ok(callableNames.includes('importMembers'));
  assert.deepEqual(await readPoint(point), pointBefore);
});

test('a members-only point is unlisted unless listed, and an archived one always is', async () => {
  const point = await identification.createPoint();
  const isListed = async () => (await readPoint(point)).isListed;
  assert.equal(await isListed(), false);
  await point.update({ isListed: true, adminIds: [] });
  assert.equal(await isListed(), true);
  await point.call('setIdentificationPointStatus', { status: 'archived' });
  await point.update({ isListed: true });
  assert.equal(await isListed(), false);
  await point.call('setIdentificationPointStatus', { status: 'active' });
  assert.equal(await isListed(), true);
});

describe('co-administrators', () => {
  test('a colleague gets the role and the point, and the last one cannot leave', async () => {
    const point = await identification.createPoint();
    const colleague = await backend.registerAccount({ fullName: 'Vũ Hà' });
    await assertRefused(point.call('removePointAdmin', { userId: point.admin.uid }), 'lastAdmin');
    await point.call('addPointAdmin', { phone: colleague.phone });
    const prefetchedCode = await point.getLiveCode();
    await point.call('removePointAdmin', { userId: point.admin.uid });

    await assertRefused(point.call('getLiveCodes'), 'permissionDenied');
    const scan = colleague.call('resolveCheckIn', { payload: prefetchedCode });
    await assertRefused(scan, 'checkInCodeInvalid');
    const admins = await colleague.call('listPointAdmins', { pointId: point.id });
    assert.deepEqual(
      admins.map(({ fullName }) => fullName),
      ['Vũ Hà'],
    );
  });

  test('of two who leave at once, one stays', async () => {
    const point = await identification.createPoint();
    const colleague = await backend.registerAccount();
    await point.call('addPointAdmin', { phone: colleague.phone });
    const refusalCodes = await Promise.all(
      [point.admin, colleague].map(({ call, uid }) =>
        getRefusalCode(call('removePointAdmin', { pointId: point.id, userId: uid })),
      ),
    );
    assert.deepEqual(refusalCodes.sort(), ['lastAdmin', undefined]);
  });

  test("a colleague neither undoes the operator's revocation nor leaves to a revoked one", async () => {
    const point = await identification.createPoint();
    const revoked = await backend.registerAccount();
    await point.call('addPointAdmin', { phone: revoked.phone });
    await revokeAdminRole(revoked);
    await revoked.call('requestAdminRole', { organization: 'Trường Hồ Gươm' });

    for (const phone of [revoked.phone, '0912000009']) {
      await assertRefused(point.call('addPointAdmin', { phone }), 'colleagueNotEligible');
    }
    await assertRefused(point.call('removePointAdmin', { userId: point.admin.uid }), 'lastAdmin');
  });
});

describe('account deletion', () => {
  test('waits for an active point that has no other administrator', async () => {
    const point = await identification.createPoint();
    const listBlockers = () =>
      listIdentificationDeletionBlockers(backend.context, backend.store, point.admin.uid);
    assert.deepEqual(await listBlockers(), [
      { kind: 'soleAdmin', pointId: point.id, name: point.name },
    ]);
    await point.call('setIdentificationPointStatus', { status: 'archived' });
    assert.deepEqual(await listBlockers(), []);
  });

  test("removes the user's id and name, keeps the roster's, and frees their space", async () => {
    const user = await backend.registerAccount({ fullName: 'Tên Trong Hồ Sơ' });
    const classroom = await identification.createPoint();
    const carPark = await identification.createPoint({
      purpose: 'parking',
      isMembersOnly: false,
      capacity: 1,
    });
    await classroom.addMember(user, { fullName: 'Lê An' });
    await classroom.call('addPointAdmin', { phone: user.phone });
    const { id: memberId } = await classroom.addMember({ fullName: 'Vũ Hà' });
    await user.call('markAttendance', { pointId: classroom.id, memberId, result: 'excused' });
    await Promise.all([classroom.checkIn(user), carPark.checkIn(user)]);

    await removeIdentificationData(backend.context, user.uid);
    await removeIdentificationData(backend.context, user.uid);
    const remainingText = JSON.stringify([
      await readPoint(classroom),
      await classroom.listCheckIns(),
      await carPark.listCheckIns(),
      await backend.store.query({ collectionGroup: 'visits' }, {}, { limit: 100 }),
    ]);
    assert.doesNotMatch(remainingText, new RegExp(`${user.uid}|${user.fullName}`));
    assert.match(remainingText, /Lê An/);
    assert.equal((await carPark.checkIn(carPark.admin)).state, 'succeeded');
    await assertRefused(carPark.checkIn(classroom.admin), 'pointFull');
  });
});
