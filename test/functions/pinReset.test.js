import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tich/domain/time';
import { execaNode } from 'execa';
import { approvePinReset } from '../../backend/services/profile/pinResetService.js';
import { grantRole } from '../../backend/services/roleService.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { assertRefused } from '../support/assertions.js';
import { registerOtherDevice } from '../support/registerOtherDevice.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);
const { clock, context } = backend;

const NEW_PIN = '481593';

/** Calls `name` as whoever holds the user's SIM, and none of their devices. */
const callWithSim = async (user, name, input = {}) =>
  backend.call(name, input, await backend.verifyPhone(user.phone));
const completeReset = (user) => callWithSim(user, 'completePinReset', { newPin: NEW_PIN });
const getStatus = async (user) => (await user.call('getPinResetOnDevice')).status;

async function createResettingUser(options) {
  const user = await backend.createUser(options);
  await callWithSim(user, 'requestPinReset');
  return user;
}

async function requestCode({ phone }) {
  await backend.call('requestCode', { phone, language: 'vi' });
  return backend.readLatestCode(phone);
}

test('an empty account gets a new PIN after 24 hours, once, and loses its devices', async () => {
  const user = await createResettingUser();
  clock.advance(DAY_MS - MINUTE_MS);
  await assertRefused(completeReset(user), 'pinResetNotReady');
  clock.advance(MINUTE_MS);
  await completeReset(user);

  await assertRefused(user.call('renewSession'), 'deviceNotRegistered');
  await assertRefused(completeReset(user), 'pinResetNotReady');
  await assertRefused(registerOtherDevice(backend, user), 'wrongPin');
  assert.equal(await getStatus(await registerOtherDevice(backend, user, NEW_PIN)), 'none');
});

test('a repeated request keeps the first time', async () => {
  const user = await createResettingUser();
  const expectedReset = {
    status: 'waiting',
    needsApproval: false,
    readyAt: clock.now().getTime() + DAY_MS,
  };
  clock.advance(HOUR_MS);
  await callWithSim(user, 'requestPinReset');
  assert.deepEqual(await callWithSim(user, 'getPinReset'), expectedReset);
});

test("an account with money needs both the wait and the operator's approval", async () => {
  const [approvedUser, otherUser] = await Promise.all([
    createResettingUser({ balance: 1 }),
    createResettingUser({ balance: 1 }),
  ]);
  await approvePinReset(context, approvedUser.uid);
  await assertRefused(completeReset(approvedUser), 'pinResetNotReady');
  clock.advance(DAY_MS);

  await assertRefused(completeReset(otherUser), 'pinResetNotReady');
  await completeReset(approvedUser);
});

for (const [change, applyChange] of Object.entries({
  'money arrives': (user) => backend.fundWallet(user.walletId, 1),
  'a role is granted': (user) => grantRole(backend.store, user.uid, 'pointAdmin'),
  'a bank is linked': (user) => linkBankAccount(backend.bank, user),
})) {
  test(`approval becomes necessary when ${change} during the wait`, async () => {
    const user = await createResettingUser();
    await applyChange(user);
    clock.advance(DAY_MS);
    assert.equal(await getStatus(user), 'awaitingApproval');
    await assertRefused(completeReset(user), 'pinResetNotReady');
  });
}

test('a registered device cancels a reset, and its approval with it', async () => {
  const user = await createResettingUser({ balance: 1 });
  await approvePinReset(context, user.uid);
  await assertRefused(callWithSim(user, 'cancelPinReset'), 'deviceNotRegistered');
  await user.call('cancelPinReset');
  await assert.rejects(approvePinReset(context, user.uid), { code: 'notFound' });

  await callWithSim(user, 'requestPinReset');
  clock.advance(DAY_MS);
  await assertRefused(completeReset(user), 'pinResetNotReady');
});

test('a reset expires after 14 days, and the job then removes it', async () => {
  const user = await createResettingUser();
  clock.advance(14 * DAY_MS);
  const recentUser = await createResettingUser();
  await assertRefused(completeReset(user), 'pinResetNotReady');

  await backend.runJob('expirePinResets');
  assert.equal((await backend.store.get(`users/${user.uid}`)).pinReset, null);
  assert.equal(await getStatus(recentUser), 'waiting');
});

test('a registered device needs a one-time code for each step, and stays signed in', async () => {
  const user = await backend.createUser();
  const otherPhone = await registerOtherDevice(backend, user);
  await assertRefused(user.call('requestPinReset'), 'signInExpired');
  await assertRefused(user.call('requestPinResetOnDevice', { code: '000000' }), 'codeExpired');
  await user.call('requestPinResetOnDevice', { code: await requestCode(user) });
  clock.advance(DAY_MS);

  await assertRefused(
    user.call('completePinResetOnDevice', { code: '000000', newPin: NEW_PIN }),
    'codeExpired',
  );
  await user.call('completePinResetOnDevice', { code: await requestCode(user), newPin: NEW_PIN });
  assert.equal(await getStatus(user), 'none');
  await assertRefused(otherPhone.call('renewSession'), 'deviceNotRegistered');
});

test("the operator's command lists, approves and rejects a reset", async () => {
  const user = await backend.createUser({ balance: 1 });
  const userPath = `users/${user.uid}`;
  // The command runs on the real clock.
  await backend.store.update(userPath, {
    pinReset: { requestedAt: new Date(Date.now() - DAY_MS), approvedAt: null },
  });
  const env = {
    ...createDevEnvironment({ smsUrl: backend.sms.url, bankUrl: backend.bank.url }),
    GCLOUD_PROJECT: backend.projectId,
  };
  const runCommand = async (...args) => {
    const { stdout } = await execaNode(
      new URL('../../backend/scripts/pinResets.js', import.meta.url),
      args,
      { env },
    );
    return stdout.split('\n').find((line) => line.includes(user.phone));
  };

  assert.match(await runCommand('list'), /'awaitingApproval'/);
  assert.match(await runCommand('approve', user.phone), /'ready'/);
  await runCommand('reject', user.phone);
  assert.equal((await backend.store.get(userPath)).pinReset, null);
});
