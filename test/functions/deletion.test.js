import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { userTemplatesQuery } from '@tich/domain/queries/biometric';
import { getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { freezeWallet } from '../../backend/services/walletService.js';
import { createBackendClient } from '../../dev/client/createBackendClient.js';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { createBankFundedUser, settleWithBank } from '../support/bankFixtures.js';
import { startCardBackend } from '../support/startCardBackend.js';

const backend = await startCardBackend();
after(backend.stop);
const { store } = backend;
const biometrics = createBiometricClient(backend);
const firestore = getFirestore(getApp(backend.projectId));

const requestDeletion = async (user) => (await user.sendRequest('requestDeletion', {})).result;
const listBlockerKinds = async (user) =>
  (await user.call('listDeletionBlockers')).map(({ kind }) => kind);
const countTemplates = async ({ uid }) =>
  (await store.aggregate(userTemplatesQuery, { userId: uid })).count;
const getStatus = async ({ uid }) => (await store.get(`users/${uid}`)).status;

async function getStatusAfterJob(user) {
  await backend.runJob('finishDeletions');
  return getStatus(user);
}

/** Lists the top-level collections in which any document, or one below it, contains `text`. */
async function findCollectionsWith(text, parent = firestore) {
  const collectionIds = new Set();
  for (const collection of await parent.listCollections()) {
    for (const document of (await collection.get()).docs) {
      const hasText =
        JSON.stringify(document.data()).includes(text) ||
        (await findCollectionsWith(text, document.ref)).length > 0;
      if (hasText) collectionIds.add(collection.id);
    }
  }
  return [...collectionIds];
}

test('leaves the name only in the ledger, and the phone and bank account nowhere', async () => {
  const user = await backend.createMerchant({ fullName: 'Đỗ Thị Xoan', balance: 10_001 });
  const shop = await backend.createMerchant();
  await user.pay({ walletId: user.walletId, target: shop.target, amount: 10_000 });
  const { accountNumber } = await linkBankAccount(backend.bank, user);
  const { walletId: cardWalletId } = await backend.linkCard(user);
  const { cardId } = await store.get(`wallets/${cardWalletId}`);
  await biometrics.enroll(user, { modality: 'fingerprint' });
  await (await backend.createPoint({ isMembersOnly: false, purpose: 'entry' })).checkIn(user);

  assert.deepEqual(await requestDeletion(user), { isDeleted: true, blockers: [] });

  assert.deepEqual(await findCollectionsWith(user.fullName), ['transactions']);
  assert.deepEqual(await findCollectionsWith(user.phone), []);
  assert.deepEqual(await findCollectionsWith(accountNumber), []);
  assert.equal(await countTemplates(user), 0);
  assert.equal(await store.get(`credentials/${user.uid}`), null);
  assert.equal((await store.get(`cards/${cardId}`)).status, 'blocked');
  assert.equal((await backend.listTransactions(user.uid)).length, 1);
  await assertRefused(user.call('renewSession'), 'accountClosed');
  await assertRefused(shop.call('resolvePayee', { target: user.target }), 'payeeNotFound');
  await assertRefused(
    shop.call('resolvePayee', { target: { type: 'wallet', walletId: user.walletId } }),
    'payeeClosed',
  );
  await assertLedgerBalanced(backend);
});

test('takes a proof, and then removes the templates although a balance blocks the rest', async () => {
  const user = await backend.createUser({ balance: 700 });
  await biometrics.enroll(user, { modality: 'fingerprint' });
  await assertRefused(
    user.sendRequest('requestDeletion', {}, { authProof: { method: 'pin', pin: '111222' } }),
    'wrongPin',
  );
  assert.equal(await countTemplates(user), 1);

  const expectedBlocker = {
    kind: 'balance',
    walletId: user.walletId,
    walletKind: 'phone',
    amount: 700,
  };
  assert.deepEqual(await requestDeletion(user), { isDeleted: false, blockers: [expectedBlocker] });
  assert.equal(await countTemplates(user), 0);
  assert.equal(await getStatusAfterJob(user), 'active');
});

test('waits for the balance and then for its withdrawal, and finishes by itself', async () => {
  const user = await createBankFundedUser(backend, { balance: 50_000 });
  const { bankAccountId, accountNumber } = await linkBankAccount(backend.bank, user);
  await requestDeletion(user);
  await backend.bank.setBehavior({ accountNumber, transfer: 'slow' });
  await user.sendRequest('withdraw', { walletId: user.walletId, bankAccountId, amount: 50_000 });
  assert.deepEqual(await listBlockerKinds(user), ['pendingTransfer']);
  assert.equal(await getStatusAfterJob(user), 'active');

  await settleWithBank(backend);
  assert.equal(await getStatusAfterJob(user), 'deleted');
});

test("waits until a point's sole administrator has handed it over", async () => {
  const point = await backend.createPoint();
  await requestDeletion(point.admin);
  assert.deepEqual(await listBlockerKinds(point.admin), ['soleAdmin']);

  await point.call('addPointAdmin', { phone: (await backend.createUser()).phone });
  assert.equal(await getStatusAfterJob(point.admin), 'deleted');
});

test("does not let a user escape the operator's freeze", async () => {
  const user = await backend.createUser();
  await freezeWallet(store, user.walletId, 'operator');
  assert.equal((await requestDeletion(user)).isDeleted, false);
  assert.deepEqual(await listBlockerKinds(user), ['operatorFreeze']);
});

test('a cancelled request deletes nothing, also when its copy arrives later', async () => {
  const point = await backend.createPoint();
  const envelope = point.admin.createEnvelope('requestDeletion', {});
  await point.admin.call('requestDeletion', envelope);
  await point.admin.call('cancelDeletion');
  await point.call('setIdentificationPointStatus', { status: 'archived' });
  await point.admin.call('requestDeletion', envelope);
  assert.equal(await getStatusAfterJob(point.admin), 'active');
});

test('a payment that races the deletion either blocks it or is refused', async () => {
  const [user, sender] = await Promise.all([
    backend.createUser(),
    backend.createUser({ balance: 5_000 }),
  ]);
  const params = await sender.createPayParams({
    walletId: sender.walletId,
    target: { type: 'wallet', walletId: user.walletId },
    amount: 1_000,
  });
  const [{ isDeleted }, { state }] = await Promise.all([
    requestDeletion(user),
    sender.sendRequest('pay', params),
  ]);
  assert.equal(state, isDeleted ? 'refused' : 'succeeded');
  await assertLedgerBalanced(backend);
});

test('the job resumes a removal that failed after the account was closed', async () => {
  const user = await backend.createUser();
  const auth = { deleteUser: () => Promise.reject(new Error('Auth is unavailable')) };
  const failingAccount = createBackendClient({ ...backend.context, auth }).openAccount(user.login);
  await assert.rejects(requestDeletion(failingAccount), /Auth is unavailable/);
  assert.equal(await getStatus(user), 'closed');
  assert.equal(await getStatusAfterJob(user), 'deleted');
});

test('whoever registers the number later inherits nothing', async () => {
  const user = await backend.createUser();
  const point = await backend.createPoint({ isMembersOnly: true });
  await point.addMember(user);
  const earlierSignIn = await backend.verifyPhone(user.phone);
  await requestDeletion(user);

  const device = { name: 'Pixel 9', publicKey: null };
  await assertRefused(
    backend.call('registerDevice', { pin: user.pin, device }, earlierSignIn),
    'accountClosed',
  );
  const successor = await backend.createUser({ phone: user.phone });
  assert.notEqual(successor.uid, user.uid);
  assert.notEqual(successor.walletId, user.walletId);
  assert.equal((await point.checkIn(successor)).state, 'refused');
});
