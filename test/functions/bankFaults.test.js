import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getDayKey } from '@tich/domain/time';
import { reconcileDay } from '../../backend/services/banking/reconciliationService.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { MODES } from '../../dev/standIns/bank/behaviors.js';
import { createBankFundedUser, createBankPayee, settleWithBank } from '../support/bankFixtures.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const AMOUNT = 100_000;
const TRANSFER_FEE = 30;

const backend = await startBankingBackend();
const users = {};

async function sendTwice(user, action, params) {
  const envelope = user.createEnvelope(action, params);
  await user.call(action, envelope);
  await user.call(action, envelope);
  return envelope.clientRequestId;
}

const sendFundingRequest = (action) => (user) =>
  sendTwice(user, action, {
    walletId: user.walletId,
    bankAccountId: user.bankAccountId,
    amount: AMOUNT,
  });

const OPERATIONS = {
  pay: {
    balanceChange: -(AMOUNT + TRANSFER_FEE),
    start: (user) => sendTwice(user, 'pay', user.payParams),
  },
  deposit: { balanceChange: AMOUNT, start: sendFundingRequest('deposit') },
  withdraw: { balanceChange: -AMOUNT, start: sendFundingRequest('withdraw') },
  incomingTransfer: {
    balanceChange: AMOUNT,
    async start({ walletId }) {
      await backend.bank.sendIncomingTransfer({ accountNumber: walletId, amount: AMOUNT });
    },
  },
};

const mapOperations = (step) =>
  Promise.all(Object.entries(OPERATIONS).map(([name, operation]) => step(name, operation)));

before(async () => {
  await mapOperations(async (name) => {
    const user = await createBankFundedUser(backend, { balance: 10_000_000 });
    const { target } = createBankPayee();
    users[name] = {
      ...user,
      ...(await linkBankAccount(backend.bank, user)),
      payParams: await user.createPayParams({ walletId: user.walletId, target, amount: AMOUNT }),
    };
  });
});

async function assertOutcome({ name, balanceBefore, clientRequestId }, transferMode) {
  const user = users[name];
  const isRefused = transferMode === 'refusing' && name !== 'incomingTransfer';
  const expectedChange =
    isRefused || transferMode === 'reversing' ? 0 : OPERATIONS[name].balanceChange;
  const balance = await backend.getBalance(user.walletId);
  assert.equal(balance - balanceBefore, expectedChange, name);

  const transactions = await backend.listTransactions(user.uid);
  const statementSum = transactions.reduce((sum, row) => sum + row.moneyIn - row.moneyOut, 0);
  assert.equal(statementSum, balance, name);
  assert.equal(transactions.filter(({ status }) => status === 'pending').length, 0, name);
  if (!clientRequestId) return;

  const { state } = await user.call('getRequestStatus', { clientRequestId });
  const statuses = transactions
    .filter((row) => row.clientRequestId === clientRequestId)
    .map(({ status }) => status);
  assert.deepEqual(statuses, [{ succeeded: 'succeeded', refused: 'failed' }[state]], name);
  if (transferMode !== 'reversing') assert.equal(state, isRefused ? 'refused' : 'succeeded', name);
}

describe('a payout, a deposit, a withdrawal and an incoming transfer each end once', () => {
  for (const transfer of MODES.transfer) {
    for (const webhook of MODES.webhook) {
      test(`with transfer mode ${transfer} and webhook mode ${webhook}`, async () => {
        backend.bank.setBehavior({ transfer, webhook });
        const runs = await mapOperations(async (name, { start }) => ({
          name,
          balanceBefore: await backend.getBalance(users[name].walletId),
          clientRequestId: await start(users[name]),
        }));

        await settleWithBank(backend);

        await Promise.all(runs.map((run) => assertOutcome(run, transfer)));
      });
    }
  }

  test('and every day reconciles', async () => {
    const { entries } = backend.bank.getBooks();
    const dayKeys = new Set(entries.map(({ bookedAt }) => getDayKey(new Date(bookedAt))));
    let lineCount = 0;
    for (const dayKey of dayKeys) {
      const report = await reconcileDay(backend.context, dayKey);
      assert.deepEqual([report.differences, report.pendingTransfers], [[], []]);
      lineCount += report.statementLineCount;
    }
    assert.equal(lineCount, entries.length);
  });
});
