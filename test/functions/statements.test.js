import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDayStart, HOUR_MS } from '@tich/domain/time';
import { assertRefused } from '../support/assertions.js';
import { createBankFundedUser, createBankPayee } from '../support/bankFixtures.js';
import { startTestBackend } from '../support/startTestBackend.js';
import { insertTransactions } from '../support/statementFixtures.js';

const backend = await startTestBackend();
after(backend.stop);

const NO_TOTALS = { count: 0, moneyIn: 0, moneyOut: 0 };

test('totals add up to the balance, with fees, a pending and a failed transfer', async () => {
  const payer = await createBankFundedUser(backend, { balance: 100_000 });
  const { walletId } = payer;
  await payer.pay({ walletId, target: (await backend.createMerchant()).target, amount: 30_000 });
  for (const transfer of ['refusing', 'slow']) {
    const { accountNumber, target } = createBankPayee();
    backend.bank.setBehavior({ accountNumber, transfer });
    await payer.pay({ walletId, target, amount: 10_000 });
    if (transfer === 'refusing') await backend.bank.runPendingTasks({ accountNumber });
  }

  const totals = await payer.call('getStatementTotals');
  assert.deepEqual(totals, { count: 4, moneyIn: 100_000, moneyOut: 40_006 });
  assert.equal(totals.moneyIn - totals.moneyOut, await backend.getBalance(walletId));
  assert.deepEqual(await payer.call('getStatementTotals', { walletId, type: 'payment' }), {
    count: 1,
    moneyIn: 0,
    moneyOut: 30_003,
  });
});

test('a period includes its first instant and excludes its last', async () => {
  const user = await backend.createUser();
  const [from, before] = ['2027-01-05', '2027-01-06'].map(getDayStart);
  await insertTransactions(backend, user, { count: 30, latestAt: before, intervalMs: HOUR_MS });
  const { count } = await user.call('getStatementTotals', {
    from: from.toISOString(),
    before: before.toISOString(),
  });
  assert.equal(count, 24);
});

test("another user's owner, wallet or point id yields no totals", async () => {
  const payer = await createBankFundedUser(backend, { balance: 100_000 });
  const [merchant, stranger] = await Promise.all([backend.createMerchant(), backend.createUser()]);
  await payer.pay({ walletId: payer.walletId, target: merchant.target, amount: 30_000 });
  for (const filter of [
    { ownerId: merchant.uid },
    { walletId: merchant.walletId },
    { pointId: merchant.point.id },
  ]) {
    assert.equal((await merchant.call('getStatementTotals', filter)).moneyIn, 29_994);
    assert.deepEqual(await stranger.call('getStatementTotals', filter), NO_TOTALS);
  }
});

test('rejects a malformed filter', async () => {
  const user = await backend.createUser();
  for (const filter of [
    { type: 'gift' },
    { from: 'yesterday' },
    { from: '0000-01-01T00:00:00Z' },
    { walletId: 'a/b' },
  ]) {
    await assertRefused(user.call('getStatementTotals', filter), 'invalidInput');
  }
});
