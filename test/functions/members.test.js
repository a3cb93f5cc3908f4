import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { IMPORT_BATCH_SIZE } from '@tich/domain/identification';
import { createMemberSearchToken } from '@tich/domain/memberSearch';
import { DAY_MS } from '@tich/domain/time';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { assertRefused } from '../support/assertions.js';
import { createRosterCsv } from '../support/createRosterCsv.js';
import { startTestBackend } from '../support/startTestBackend.js';

let backend;
let createPoint;

before(async () => {
  backend = await startTestBackend();
  const identification = createIdentificationClient(backend);
  const admin = await identification.createAdmin();
  createPoint = (fields) => identification.createPoint({ admin, ...fields });
});

after(() => backend.stop());

const listNames = async (point, filters) =>
  (await point.listMembers(filters)).map(({ fullName }) => fullName);

describe('phone numbers', () => {
  test('a number becomes effective when its holder registers', async () => {
    const point = await createPoint();
    await point.addMember({ fullName: 'Lê Văn Cường', phone: '091 234 5678' });
    const user = await backend.registerAccount({ phone: '+84912345678' });
    assert.equal((await point.checkIn(user)).result.checkIn.fullName, 'Lê Văn Cường');
  });

  test('a member looks the same with and without an account', async () => {
    const point = await createPoint();
    const user = await backend.registerAccount();
    await point.addMember({ fullName: 'Lê An', phone: user.phone });
    await point.addMember({ fullName: 'Lê An', phone: '0912000001' });

    const members = await point.listMembers();
    const [first, second] = members.map(({ id, phone, searchTokens, accountKey, ...fields }) => ({
      ...fields,
      accountKeyLength: accountKey.length,
    }));
    assert.deepEqual(first, second);
    assert.ok(!JSON.stringify(members).includes(user.uid));
  });

  test('a recycled number inherits nothing, even after an edit or another import', async () => {
    const point = await createPoint();
    const formerHolder = await backend.registerAccount();
    const { phone } = formerHolder;
    const member = await point.addMember(formerHolder, { memberCode: 'HS001' });
    assert.equal((await formerHolder.sendRequest('requestDeletion', {})).state, 'succeeded');

    backend.clock.advance(DAY_MS);
    const newHolder = await backend.registerAccount({ phone });
    await point.call('updateMember', { ...member, memberId: member.id, fullName: 'Lê An' });
    await point.importRoster(`Mã,Họ tên,SĐT\nHS001,Lê Văn An,${phone}`);
    await assertRefused(point.checkIn(newHolder), 'notMember');

    await point.call('removeMember', { memberId: member.id });
    await point.addMember(newHolder);
    assert.equal((await point.checkIn(newHolder)).state, 'succeeded');
  });

  test("correcting a mistyped number takes the membership from that number's holder", async () => {
    const point = await createPoint();
    const [stranger, pupil] = [await backend.registerAccount(), await backend.registerAccount()];
    const { id: memberId, fullName } = await point.addMember(stranger);
    await point.call('updateMember', { memberId, fullName, phone: pupil.phone });

    await assertRefused(point.checkIn(stranger), 'notMember');
    assert.equal((await point.checkIn(pupil)).state, 'succeeded');
  });
});

test('a code and a number each belong to one member, until that member is removed', async () => {
  const point = await createPoint();
  const fields = { fullName: 'Lê An', phone: '0912000002', memberCode: 'HS001' };
  const { id: memberId } = await point.call('addMember', fields);
  await assertRefused(
    point.addMember(fields, { phone: '', memberCode: 'hs001' }),
    'memberCodeTaken',
  );
  await assertRefused(point.addMember(fields), 'memberPhoneTaken');

  await point.call('removeMember', { memberId });
  await assertRefused(point.call('updateMember', { ...fields, memberId }), 'memberNotFound');
  await point.call('addMember', fields);
  assert.deepEqual(await listNames(point), ['Lê An']);
});

test('lists members by given name, and finds them by name, code or number', async () => {
  const point = await createPoint();
  await point.importRoster('HS7001,Đỗ Đức Đạt,0912000003\nHS8002,Vũ Văn An,\nHS8003,Bùi Mỹ Duyên,');
  assert.deepEqual(await listNames(point), ['Vũ Văn An', 'Bùi Mỹ Duyên', 'Đỗ Đức Đạt']);

  for (const text of ['dat', 'ĐỨC Đ', 'do duc dat', 'hs7', '0912 000', '+84 912']) {
    const searchToken = createMemberSearchToken(text);
    assert.deepEqual(await listNames(point, { searchToken }), ['Đỗ Đức Đạt'], text);
  }
});

describe('import', () => {
  test('importing again updates, keeps other fields and never duplicates', async () => {
    const point = await createPoint({ serviceLevels: ['Bán trú'] });
    const settings = { serviceLevels: ['Bán trú'], endDay: '2027-05-31' };
    const { id } = await point.addMember({ fullName: 'Lê An' }, settings);
    const text = 'Mã,Họ tên,SĐT\nHS001,Lê An,0912000004\nHS002,Vũ Hà,\nHS003,Đỗ Tú,123';

    const first = await point.importRoster(text);
    const second = await point.importRoster(text);
    assert.deepEqual([first.changes.length, first.errors[0].rowNumber], [2, 4]);
    assert.deepEqual([second.changes.length, second.unchangedCount], [0, 2]);
    const [member, ...others] = await point.listMembers();
    assert.deepEqual(member, { ...member, ...settings, id, phone: '+84912000004' });
    assert.equal(others.length, 1);
  });

  test('two administrators who import one list at once add each person once', async () => {
    const point = await createPoint();
    const input = { fileName: '', base64: Buffer.from('Lê An\nLê An\nVũ Hà').toString('base64') };
    const previews = [
      await point.call('previewRoster', input),
      await point.call('previewRoster', input),
    ];
    assert.deepEqual(await listNames(point), []);
    for (const { changes } of previews) await point.call('importMembers', { members: changes });
    assert.deepEqual(await listNames(point), ['Lê An', 'Lê An', 'Vũ Hà']);
  });

  test('a member of a later batch can check in', async () => {
    const point = await createPoint();
    const { changes } = await point.importRoster(createRosterCsv(IMPORT_BATCH_SIZE + 1));
    const user = await backend.registerAccount({ phone: changes.at(-1).phone });
    assert.equal((await point.checkIn(user)).result.checkIn.memberId, changes.at(-1).memberId);
  });

  test('a batch with a repeated or taken code saves nothing', async () => {
    const point = await createPoint();
    await point.addMember({ fullName: 'Lê An' }, { memberCode: 'A1' });
    const importCodes = (codes) =>
      point.call('importMembers', {
        members: codes.map((memberCode, index) => ({
          memberId: `member${index}`,
          fullName: 'Vũ Hà',
          memberCode,
        })),
      });
    await assertRefused(importCodes(['B1', 'b1']), 'invalidInput');
    await assertRefused(importCodes(['B1', 'A1']), 'memberCodeTaken');
    assert.deepEqual(await listNames(point), ['Lê An']);
  });
});
