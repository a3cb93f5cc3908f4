import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DEFAULT_IDENTIFICATION_POINT } from '../../dev/client/createIdentificationClient.js';
import { assertRefused } from '../support/assertions.js';
import { runOperatorCommand } from '../support/runOperatorCommand.js';
import { startTestBackend } from '../support/startTestBackend.js';

let backend;

before(async () => {
  backend = await startTestBackend();
});

after(() => backend.stop());

const runRolesCommand = (...operands) => runOperatorCommand(backend, 'roles.js', operands);

const readRequest = ({ uid }) => backend.store.get(`roleRequests/${uid}`);
const sendRequest = (user) => user.call('requestAdminRole', { organization: 'Trường Hồ Gươm' });

test('lists a request, grants it, and revokes the role at once', async () => {
  const user = await backend.registerAccount({ phone: '+84912345678', fullName: 'Lê Minh Châu' });
  const createPoint = () => user.call('createIdentificationPoint', DEFAULT_IDENTIFICATION_POINT);
  await sendRequest(user);
  await assertRefused(createPoint(), 'permissionDenied');
  assert.equal(
    (await runRolesCommand('requests')).stdout,
    '2027-01-11 09:00\t+84912345678\tLê Minh Châu\tTrường Hồ Gươm',
  );

  await runRolesCommand('grant', '0912 345 678', 'pointAdmin');
  assert.equal((await runRolesCommand('list', 'pointAdmin')).stdout, '+84912345678\tLê Minh Châu');
  assert.deepEqual((await createPoint()).adminIds, [user.uid]);
  await assertRefused(sendRequest(user), 'alreadyPointAdmin');

  await runRolesCommand('revoke', user.phone, 'pointAdmin');
  await assertRefused(createPoint(), 'permissionDenied');
  assert.equal((await readRequest(user)).status, 'revoked');
});

test('declines a request with a reason, and the user may ask again', async () => {
  const user = await backend.registerAccount();
  await sendRequest(user);
  await runRolesCommand('decline', user.phone, '--reason', 'Thiếu giấy giới thiệu');
  const { status, reason } = await readRequest(user);
  assert.deepEqual([status, reason], ['declined', 'Thiếu giấy giới thiệu']);

  await sendRequest(user);
  assert.equal((await readRequest(user)).status, 'pending');
});

test('exits with 2 and names the cause for a bad command, role or number', async () => {
  const cases = [
    [['promote'], /^COMMAND must be/],
    [['grant', '0912345678', 'merchant'], /^role is invalid/],
    [['grant', '0912999999', 'cardIssuer'], /^phone must belong to a registered user/],
  ];
  for (const [operands, expectedMessage] of cases) {
    const { exitCode, stderr } = await runRolesCommand(...operands);
    assert.equal(exitCode, 2);
    assert.match(stderr, expectedMessage);
  }
});
