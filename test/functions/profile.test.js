import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { PIN_SALT_BYTE_COUNT } from '@tich/domain/schemas/profile';
import { freezeWallet } from '../../backend/services/walletService.js';
import { createDeviceKey } from '../../dev/client/createAccountClient.js';
import { assertRefused } from '../support/assertions.js';
import { registerOtherDevice } from '../support/registerOtherDevice.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);
const merchant = await backend.createMerchant();

const NEW_PIN = '481593';

const withPin = (pin) => ({ authProof: { method: 'pin', pin } });
const createPinParams = (newPin) => ({
  newPin,
  salt: randomBytes(PIN_SALT_BYTE_COUNT).toString('hex'),
});
const payMerchant = (user, options) =>
  user.pay({ walletId: user.walletId, target: merchant.target, amount: 1_000 }, options);
const createPayer = () => backend.createUser({ balance: 50_000 });

async function assertSucceeded(request) {
  assert.equal((await request).state, 'succeeded');
}

test('changePin replaces the PIN', async () => {
  const user = await createPayer();
  await assertSucceeded(user.sendRequest('changePin', createPinParams(NEW_PIN), withPin(user.pin)));
  await assertRefused(payMerchant(user, withPin(user.pin)), 'wrongPin');
  await assertSucceeded(payMerchant(user, withPin(NEW_PIN)));
});

test('changePin refuses a wrong proof, a guessable PIN and params without a salt', async () => {
  const user = await createPayer();
  await assertRefused(
    user.sendRequest('changePin', createPinParams(NEW_PIN), withPin(NEW_PIN)),
    'wrongPin',
  );
  await assertRefused(user.sendRequest('changePin', createPinParams('123456')), 'invalidInput');
  await assertRefused(user.sendRequest('changePin', { newPin: NEW_PIN }), 'invalidInput');
  await assertSucceeded(payMerchant(user, withPin(user.pin)));
});

test('a repeat of changePin succeeds although its proof is now the old PIN', async () => {
  const user = await createPayer();
  const envelope = user.createEnvelope('changePin', createPinParams(NEW_PIN), withPin(user.pin));
  await user.call('changePin', envelope);
  await assertSucceeded(user.call('changePin', envelope));
});

test('removeDeviceKey leaves only the PIN', async () => {
  const user = await createPayer();
  await user.call('removeDeviceKey');
  await assertRefused(payMerchant(user), 'invalidProof');
  await assertSucceeded(payMerchant(user, withPin(user.pin)));
});

test('setDeviceKey takes the PIN and a point on the curve, and replaces the old key', async () => {
  const user = await createPayer();
  const { publicKey, privateKey } = createDeviceKey();
  await assertRefused(user.sendRequest('setDeviceKey', { publicKey }), 'invalidInput');
  await assertRefused(
    user.sendRequest('setDeviceKey', { publicKey: `04${'11'.repeat(64)}` }, withPin(user.pin)),
    'invalidInput',
  );
  await assertSucceeded(user.sendRequest('setDeviceKey', { publicKey }, withPin(user.pin)));

  await assertRefused(payMerchant(user), 'invalidProof');
  await assertSucceeded(
    payMerchant({ ...user, ...backend.openAccount({ ...user.login, privateKey }) }),
  );
});

test("revokeDevice takes a proof, and ends that device's access at once", async () => {
  const user = await createPayer();
  const otherPhone = await registerOtherDevice(backend, user);
  const params = { deviceId: otherPhone.deviceId };
  await assertRefused(user.sendRequest('revokeDevice', params, withPin(NEW_PIN)), 'wrongPin');
  await merchant.sendRequest('revokeDevice', params);
  assert.equal((await otherPhone.call('renewSession')).deviceId, otherPhone.deviceId);

  await assertSucceeded(user.sendRequest('revokeDevice', params));
  await assertRefused(otherPhone.call('renewSession'), 'deviceNotRegistered');
  await assertRefused(otherPhone.call('removeDeviceKey'), 'deviceNotRegistered');
});

test("signOutDevice revokes only the caller's device", async () => {
  const user = await createPayer();
  const otherPhone = await registerOtherDevice(backend, user);
  await otherPhone.call('signOutDevice');
  await assertRefused(otherPhone.call('renewSession'), 'deviceNotRegistered');
  await assertSucceeded(payMerchant(user));
});

test('a wallet that its owner froze receives, and pays only after a proof unfreezes it', async () => {
  const [user, sender] = await Promise.all([createPayer(), createPayer()]);
  const { walletId } = user;
  await user.call('freezeWallet', { walletId });
  await assertRefused(
    user.sendRequest('unfreezeWallet', { walletId }, withPin(NEW_PIN)),
    'wrongPin',
  );
  await assertRefused(payMerchant(user), 'walletFrozen');
  await assertSucceeded(
    sender.pay({ walletId: sender.walletId, target: { type: 'wallet', walletId }, amount: 1_000 }),
  );

  await assertSucceeded(user.sendRequest('unfreezeWallet', { walletId }));
  await assertSucceeded(payMerchant(user));
});

test("nobody freezes or unfreezes another person's wallet", async () => {
  const { walletId } = await createPayer();
  await assertRefused(merchant.call('freezeWallet', { walletId }), 'walletNotOwned');
  await assertRefused(merchant.sendRequest('unfreezeWallet', { walletId }), 'walletNotOwned');
});

test("a user cannot lift the operator's freeze, also by adding and lifting their own", async () => {
  const user = await createPayer();
  const { walletId } = user;
  await freezeWallet(backend.store, walletId, 'operator');
  await assertRefused(user.sendRequest('unfreezeWallet', { walletId }), 'freezeNotOwn');
  await user.call('freezeWallet', { walletId });
  await user.sendRequest('unfreezeWallet', { walletId });
  await assertRefused(payMerchant(user), 'walletFrozen');
});
