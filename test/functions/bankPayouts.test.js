import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@tich/domain/time';
import { OUTSIDE_CODES, createShopCode } from '../../dev/samples/outsideCodes.js';
import { assertRefused } from '../support/assertions.js';
import { createBankFundedUser, createBankPayee } from '../support/bankFixtures.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const backend = await startBankingBackend();
const { bank, clock } = backend;

async function preparePayout(behavior = {}) {
  const payer = await createBankFundedUser(backend, { balance: 500_000 });
  const { accountNumber, target } = createBankPayee();
  bank.setAccount({ accountNumber, holderName: 'DO THI LAN', balance: 0 });
  const params = await payer.createPayParams({ walletId: payer.walletId, target, amount: 100_000 });
  const envelope = payer.createEnvelope('pay', params);
  bank.setBehavior({ accountNumber, ...behavior });
  return {
    payer,
    params,
    sendPayment: () => payer.call('pay', envelope),
    getStatus: () => payer.call('getRequestStatus', { clientRequestId: envelope.clientRequestId }),
    getBalances: async () => ({
      payer: await backend.getBalance(payer.walletId),
      payee: bank.getAccount({ accountNumber }).balance,
    }),
  };
}

test('pays a bank account in one request to the bank, under the enquired name', async () => {
  const { sendPayment, getBalances } = await preparePayout();
  const exchangeCount = backend.exchanges.length;

  const { state, result } = await sendPayment();

  assert.equal(state, 'succeeded');
  const { type, status, fee, counterparty, counterpartyDetail } = result.transaction;
  assert.deepEqual([type, status, fee, counterparty], ['transfer', 'succeeded', 30, 'DO THI LAN']);
  assert.match(counterpartyDetail, /^Techcombank ••••\s\d{4}$/);
  assert.deepEqual(await getBalances(), { payer: 399_970, payee: 100_000 });
  assert.deepEqual(
    backend.exchanges.slice(exchangeCount).map(({ operationId }) => operationId),
    ['submitTransfer'],
  );
});

test("charges the payment fee on a merchant network, and forwards the shop's code", async () => {
  const payer = await createBankFundedUser(backend, { balance: 500_000 });
  const target = { type: 'code', payload: OUTSIDE_CODES.vnpay };
  const { result } = await payer.pay({ walletId: payer.walletId, target, amount: 100_000 });

  assert.deepEqual([result.transaction.type, result.transaction.fee], ['payment', 10]);
  assert.equal(bank.getBooks().transfers.at(-1).instruction.beneficiary.payload, target.payload);
});

test("pays a card number, and keeps it out of the payer's transaction", async () => {
  const payer = await createBankFundedUser(backend, { balance: 500_000 });
  const accountNumber = '9704070000001234';
  const target = { type: 'code', payload: createShopCode('napasCard', { accountNumber }) };
  const { result } = await payer.pay({ walletId: payer.walletId, target, amount: 100_000 });

  assert.equal(bank.getBooks().transfers.at(-1).instruction.beneficiary.accountType, 'card');
  assert.ok(!JSON.stringify(result).includes(accountNumber));
});

test('refuses a payee that the bank does not confirm', async () => {
  const payer = await backend.createUser();
  const codeByBehavior = [
    [{ lookup: 'accountNotFound' }, 'bankAccountNotFound'],
    [{ lookup: 'noRoute' }, 'schemeNotPayable'],
    [{ transfer: 'down' }, 'bankUnavailable'],
  ];
  for (const [behavior, expectedCode] of codeByBehavior) {
    const { accountNumber, target } = createBankPayee();
    bank.setBehavior({ accountNumber, ...behavior });
    await assertRefused(payer.call('resolvePayee', { target }), expectedCode);
  }
});

test('refuses a static code in đồng with a surcharge', async () => {
  const payer = await backend.createUser();
  const payload = createShopCode('vnpay', {
    extraFields: [
      ['55', '02'],
      ['56', '2000'],
    ],
  });
  const resolution = payer.call('resolvePayee', { target: { type: 'code', payload } });
  await assertRefused(resolution, 'surchargeNotPayable');
});

test("does not pay on another payer's name enquiry", async () => {
  const { params } = await preparePayout();
  const other = await createBankFundedUser(backend, { balance: 500_000 });
  const payment = other.sendRequest('pay', { ...params, walletId: other.walletId });
  await assertRefused(payment, 'payeeNotVerified');
  assert.equal(await backend.getBalance(other.walletId), 500_000);
});

test('sends nothing to the bank when the balance does not cover the fee', async () => {
  const { payer, params, getBalances } = await preparePayout();
  await assertRefused(payer.pay({ ...params, amount: 500_000 }), 'insufficientBalance');
  assert.deepEqual(await getBalances(), { payer: 500_000, payee: 0 });
});

test('a refused payout gives the reason and returns the amount and the fee', async () => {
  const { sendPayment, getBalances } = await preparePayout({ transfer: 'refusing' });
  await assertRefused(sendPayment(), 'bankRefused');
  assert.deepEqual(await getBalances(), { payer: 500_000, payee: 0 });
});

test('a timeout keeps the funds held, and the job finds that the bank has paid', async () => {
  const { sendPayment, getStatus, getBalances } = await preparePayout({
    transfer: 'timingOut',
    webhook: 'lost',
  });
  assert.equal((await sendPayment()).state, 'pending');
  assert.deepEqual(await getBalances(), { payer: 399_970, payee: 100_000 });

  await backend.runJob('settleBankTransfers');

  assert.equal((await getStatus()).state, 'succeeded');
  assert.deepEqual(await getBalances(), { payer: 399_970, payee: 100_000 });
});

for (const [outageMinutes, expectedCode, expectedBalances] of [
  [2, undefined, { payer: 399_970, payee: 100_000 }],
  [6, 'bankTransferExpired', { payer: 500_000, payee: 0 }],
]) {
  test(`after an outage of ${outageMinutes} minutes a payout ${expectedCode ? 'expires' : 'is made'}`, async () => {
    const { sendPayment, getStatus, getBalances } = await preparePayout({ transfer: 'down' });
    await sendPayment();
    clock.advance(MINUTE_MS);
    await backend.runJob('settleBankTransfers');
    assert.equal((await getStatus()).state, 'pending');

    clock.advance((outageMinutes - 1) * MINUTE_MS);
    bank.resetBehaviors();
    await backend.runJob('settleBankTransfers');

    assert.equal((await getStatus()).refusal?.code, expectedCode);
    assert.deepEqual(await getBalances(), expectedBalances);
  });
}

test('a resent request, the job and the webhook that race for one refusal release it once', async () => {
  const { sendPayment, getBalances } = await preparePayout({ transfer: 'down' });
  await sendPayment();
  bank.resetBehaviors();
  bank.setBehavior({ transfer: 'refusing', webhook: 'early' });
  clock.advance(MINUTE_MS);

  await Promise.all([sendPayment(), backend.runJob('settleBankTransfers')]);

  assert.deepEqual(await getBalances(), { payer: 500_000, payee: 0 });
});
