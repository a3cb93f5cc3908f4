import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { getDayKey } from '@tich/domain/time';
import { reconcileDay } from '../../backend/services/banking/reconciliationService.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { MODES } from '../../dev/standIns/bank/behaviors.js';
import {
  assertBooksAgree,
  createBankFundedUser,
  createBankPayee,
  settleWithBank,
} from '../support/bankFixtures.js';
import { startTestBackend } from '../support/startTestBackend.js';

const AMOUNT = 100_000;
const TRANSFER_FEE = 30;

let backend;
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
  backend = await startTestBackend();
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
after(() => backend.stop());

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
        await assertBooksAgree(backend);
      });
    }
  }

  test('and the day reconciles', async () => {
    const report = await reconcileDay(backend.context, getDayKey(backend.clock.now()));
    assert.equal(report.statementLineCount, backend.bank.getBooks().entries.length);
    assert.deepEqual([report.differences, report.pendingTransfers], [[], []]);
  });
});
