import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DAY_MS, getDayKey } from '@tich/domain/time';
import { execaNode } from 'execa';
import { reconcileDay } from '../../backend/services/banking/reconciliationService.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { createBankFundedUser, createBankPayee, settleWithBank } from '../support/bankFixtures.js';
import { startTestBackend } from '../support/startTestBackend.js';

const SCRIPT_PATH = fileURLToPath(
  new URL('../../backend/scripts/reconcileBank.js', import.meta.url),
);

const backend = await startTestBackend();
const { bank, clock, context } = backend;
after(backend.stop);
beforeEach(async () => {
  await settleWithBank(backend);
  clock.advance(DAY_MS);
});

const getToday = () => getDayKey(clock.now());
const listDifferences = async (dayKey) => (await reconcileDay(context, dayKey)).differences;

function runScript(args) {
  const env = {
    ...createDevEnvironment({ smsUrl: backend.sms.url, bankUrl: bank.url }),
    GCLOUD_PROJECT: backend.projectId,
  };
  return execaNode(SCRIPT_PATH, args, { env, reject: false });
}

test('lists a credit whose webhook was lost, until the job posts it under its own day', async () => {
  const { walletId } = await backend.createUser();
  const dayKey = getToday();
  bank.setBehavior({ webhook: 'lost' });
  const { creditId } = await bank.sendIncomingTransfer({ accountNumber: walletId, amount: 70_000 });

  const { exitCode, stdout } = await runScript(['--day', dayKey]);
  assert.equal(exitCode, 1);
  assert.deepEqual(JSON.parse(stdout).differences, [
    {
      reference: creditId,
      kind: 'missingInLedger',
      bankAmount: 70_000,
      ledgerAmount: 0,
      status: 'unknown',
    },
  ]);

  clock.advance(DAY_MS);
  await backend.runJob('settleBankTransfers');
  assert.equal((await runScript(['--day', dayKey])).exitCode, 0);
  assert.deepEqual(await listDifferences(getToday()), []);
});

test('lists a line that the bank has with another amount, and one that it lacks', async () => {
  await createBankFundedUser(backend, { balance: 10_000 });
  await createBankFundedUser(backend, { balance: 20_000 });
  const [changedEntry, movedEntry] = bank.getBooks().entries.slice(-2);
  changedEntry.amount = 11_000;
  movedEntry.bookedAt = new Date(0).toISOString();

  const differences = await listDifferences(getToday());
  assert.deepEqual(
    differences.map(({ kind, bankAmount, ledgerAmount }) => [kind, bankAmount, ledgerAmount]),
    [
      ['amountMismatch', 11_000, 10_000],
      ['missingAtBank', 0, 20_000],
    ],
  );
});

test('lists a payout that the bank has made and Tích still holds', async () => {
  const user = await createBankFundedUser(backend, { balance: 200_000 });
  bank.setBehavior({ transfer: 'timingOut' });
  await user.pay({ walletId: user.walletId, target: createBankPayee().target, amount: 100_000 });

  const { differences, pendingTransfers } = await reconcileDay(context, getToday());
  assert.deepEqual(
    differences.map(({ status, bankAmount }) => [status, bankAmount]),
    [['pending', -100_000]],
  );
  assert.deepEqual(
    pendingTransfers.map(({ reference }) => reference),
    [differences[0].reference],
  );
});

test('finds no difference in a credit that was reversed, a day later, before it was posted', async () => {
  const dayKey = getToday();
  bank.setBehavior({ transfer: 'reversing', webhook: 'outOfOrder' });
  await createBankFundedUser(backend, { balance: 10_000 });
  clock.advance(DAY_MS);
  await bank.runPendingTasks();
  assert.deepEqual([await listDifferences(dayKey), await listDifferences(getToday())], [[], []]);
});

test('reads an event feed and a statement of several pages', async () => {
  const { walletId } = await backend.createUser();
  bank.setBehavior({ webhook: 'lost' });
  for (let index = 0; index < 105; index += 1) {
    await bank.sendIncomingTransfer({ accountNumber: walletId, amount: 1_000 });
  }
  await backend.runJob('settleBankTransfers');

  const { statementLineCount, ledgerLineCount, differences } = await reconcileDay(
    context,
    getToday(),
  );
  assert.deepEqual([statementLineCount, ledgerLineCount, differences], [105, 105, []]);
});

test('the command refuses a day that is no date', async () => {
  const { exitCode, stderr } = await runScript(['--day', '2027-02-30']);
  assert.equal(exitCode, 2);
  assert.match(stderr, /--day must be a date/);
});
