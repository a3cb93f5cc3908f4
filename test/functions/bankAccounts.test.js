import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BANK_ACCOUNT_COUNT } from '@tich/domain/queries/banking';
import { HOUR_MS, MINUTE_MS } from '@tich/domain/time';
import { listBankAccounts } from '../../backend/services/banking/bankAccountService.js';
import {
  listBankingDeletionBlockers,
  removeBankingData,
} from '../../backend/services/banking/bankingDeletion.js';
import { freezeWallet } from '../../backend/services/walletService.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { assertRefused, getRefusalCode } from '../support/assertions.js';
import { createBankFundedUser, createBankPayee } from '../support/bankFixtures.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const backend = await startBankingBackend();
const { bank, clock, store, context } = backend;

async function requestLink(user, accountNumber = createBankPayee().accountNumber) {
  const { linkRequestId } = await user.call('requestBankLink', {
    bankBin: '970436',
    accountNumber,
  });
  const code = await backend.readLatestCode(user.phone);
  return { linkRequestId, code, accountNumber, wrongCode: code === '111111' ? '222222' : '111111' };
}

async function createLinkedUser() {
  const user = await createBankFundedUser(backend, { balance: 300_000 });
  const { bankAccountId, accountNumber } = await linkBankAccount(bank, user);
  const params = { walletId: user.walletId, bankAccountId, amount: 100_000 };
  return { user, params, bankAccountId, accountNumber };
}

test("links an account under the bank's name for it, only after the bank's code", async () => {
  const user = await backend.createUser();
  bank.setAccount({ accountNumber: '0011002233', holderName: 'NGUYEN VAN AN' });
  const typedAccount = { bankBin: '970436', accountNumber: '0011 0022 33' };
  assert.deepEqual(await user.call('lookUpBankAccount', typedAccount), {
    holderName: 'NGUYEN VAN AN',
  });

  const link = await requestLink(user, typedAccount.accountNumber);
  await assertRefused(
    user.call('confirmBankLink', { ...link, code: link.wrongCode }),
    'bankCodeWrong',
  );
  const params = { walletId: user.walletId, bankAccountId: link.linkRequestId, amount: 100_000 };
  await assertRefused(user.sendRequest('deposit', params), 'bankAccountNotLinked');

  const result = await user.call('confirmBankLink', link);
  assert.deepEqual(await user.call('confirmBankLink', link), result);
  const accounts = await listBankAccounts(store, user.uid);
  assert.deepEqual(
    accounts.map(({ accountNumber, holderName }) => [accountNumber, holderName]),
    [['0011002233', 'NGUYEN VAN AN']],
  );
  await assertRefused(user.call('requestBankLink', typedAccount), 'bankAccountAlreadyLinked');
});

test("refuses the bank's code after three wrong ones, after five minutes and from another user", async () => {
  const [user, stranger] = await Promise.all([backend.createUser(), backend.createUser()]);
  const guessedLink = await requestLink(user);
  for (const expectedCode of ['bankCodeWrong', 'bankCodeWrong', 'bankCodeExpired']) {
    const guess = { ...guessedLink, code: guessedLink.wrongCode };
    await assertRefused(user.call('confirmBankLink', guess), expectedCode);
  }
  await assertRefused(user.call('confirmBankLink', guessedLink), 'bankCodeExpired');

  const link = await requestLink(user);
  await assertRefused(stranger.call('confirmBankLink', link), 'bankCodeExpired');
  clock.advance(5 * MINUTE_MS);
  await assertRefused(user.call('confirmBankLink', link), 'bankCodeExpired');
  assert.deepEqual(await listBankAccounts(store, user.uid), []);
});

test('revokes the second consent to one account', async () => {
  const user = await backend.createUser();
  const firstLink = await requestLink(user);
  const secondLink = await requestLink(user, firstLink.accountNumber);
  await user.call('confirmBankLink', firstLink);
  await assertRefused(user.call('confirmBankLink', secondLink), 'bankAccountAlreadyLinked');
  await backend.runJob('revokeBankLinks');
  assert.equal(bank.getAccount(secondLink).link.status, 'revoked');
});

test('refuses accounts that cannot be linked', async () => {
  const user = await backend.createUser();
  bank.setBehavior({ accountNumber: '5550001', transfer: 'refusing' });
  for (const [bankBin, accountNumber, expectedCode] of [
    [context.settings.partnerBankBin, user.walletId, 'bankAccountNotLinkable'],
    ['971025', '0900000001', 'bankAccountNotLinkable'],
    ['123456', '0900000001', 'bankAccountNotLinkable'],
    ['970436', '00000000', 'bankAccountNotFound'],
    ['970436', '5550001', 'bankLinkDeclined'],
    ['970436', '12/34', 'invalidInput'],
  ]) {
    await assertRefused(user.call('requestBankLink', { bankBin, accountNumber }), expectedCode);
  }
});

test('limits the number of linked accounts', async () => {
  const user = await backend.createUser();
  for (let index = 0; index < MAX_BANK_ACCOUNT_COUNT; index += 1) await linkBankAccount(bank, user);
  clock.advance(HOUR_MS);
  await assertRefused(linkBankAccount(bank, user), 'bankAccountLimitReached');
});

test("nobody uses or deletes another user's bank account or wallet", async () => {
  const { params, bankAccountId } = await createLinkedUser();
  const stranger = await createLinkedUser();
  for (const action of ['deposit', 'withdraw']) {
    const sendRequest = (changes) =>
      stranger.user.sendRequest(action, { ...stranger.params, ...changes });
    await assertRefused(sendRequest({ bankAccountId }), 'bankAccountNotLinked');
    await assertRefused(sendRequest({ walletId: params.walletId }), 'walletNotOwned');
  }
  await assertRefused(
    stranger.user.call('deleteBankAccount', { bankAccountId }),
    'bankAccountNotLinked',
  );
});

test("a deposit's proof does not authorise a withdrawal", async () => {
  const { user, params } = await createLinkedUser();
  await assertRefused(
    user.call('withdraw', user.createEnvelope('deposit', params)),
    'invalidProof',
  );
});

test('a frozen wallet takes a deposit and makes no withdrawal', async () => {
  const { user, params } = await createLinkedUser();
  await assertRefused(
    user.sendRequest('withdraw', { ...params, amount: 300_001 }),
    'insufficientBalance',
  );
  await freezeWallet(store, user.walletId, 'operator');
  await assertRefused(user.sendRequest('withdraw', params), 'walletFrozen');

  assert.equal((await user.sendRequest('deposit', params)).state, 'pending');
  assert.equal(await backend.getBalance(user.walletId), 300_000);
  await bank.runPendingTasks();
  assert.equal(await backend.getBalance(user.walletId), 400_000);
});

test('a deposit that the bank account does not cover fails with that reason', async () => {
  const { user, params, accountNumber } = await createLinkedUser();
  bank.setAccount({ accountNumber, balance: 99_999 });
  const { result } = await user.sendRequest('deposit', params);
  await bank.runPendingTasks();
  const { status, failureReason } = await store.get(`transactions/${result.transaction.id}`);
  assert.deepEqual([status, failureReason], ['failed', 'bankInsufficientFunds']);
});

test('deletes an account after its withdrawal, and revokes it when the bank is back', async () => {
  const { user, params, bankAccountId, accountNumber } = await createLinkedUser();
  await user.sendRequest('withdraw', params);
  await assertRefused(user.call('deleteBankAccount', { bankAccountId }), 'bankAccountInUse');
  await bank.runPendingTasks();

  bank.setBehavior({ transfer: 'down' });
  await user.call('deleteBankAccount', { bankAccountId });
  await assertRefused(user.sendRequest('withdraw', params), 'bankAccountNotLinked');
  bank.resetBehaviors();
  await backend.runJob('revokeBankLinks');
  assert.equal(bank.getAccount({ accountNumber }).link.status, 'revoked');
});

test('of a withdrawal and a deletion that race, exactly one succeeds', async () => {
  const runRace = async () => {
    const { user, params, bankAccountId } = await createLinkedUser();
    const codes = await Promise.all([
      getRefusalCode(user.sendRequest('withdraw', params)),
      getRefusalCode(user.call('deleteBankAccount', { bankAccountId })),
    ]);
    const isDeleted = (await store.get(`bankAccounts/${bankAccountId}`)) === null;
    const expectedCodes = isDeleted
      ? ['bankAccountNotLinked', undefined]
      : [undefined, 'bankAccountInUse'];
    assert.deepEqual(codes, expectedCodes);
  };
  await Promise.all(Array.from({ length: 5 }, runRace));
});

test("a pending transfer blocks the user's deletion, which then removes the bank accounts", async () => {
  const { user, params, accountNumber } = await createLinkedUser();
  const { result } = await user.sendRequest('deposit', params);
  assert.deepEqual(await listBankingDeletionBlockers(context, store, user.uid), [
    { kind: 'pendingTransfer', transactionId: result.transaction.id, amount: 100_000 },
  ]);
  await bank.runPendingTasks();
  assert.deepEqual(await listBankingDeletionBlockers(context, store, user.uid), []);

  await removeBankingData(context, user.uid);
  await removeBankingData(context, user.uid);
  await backend.runJob('revokeBankLinks');
  assert.deepEqual(await listBankAccounts(store, user.uid), []);
  assert.equal(bank.getAccount({ accountNumber }).link.status, 'revoked');
});
