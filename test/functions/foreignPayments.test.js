import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@tich/domain/time';
import { OUTSIDE_CODES, createShopCode } from '../../dev/samples/outsideCodes.js';
import { assertRefused } from '../support/assertions.js';
import { createBankFundedUser } from '../support/bankFixtures.js';
import { startBankingBackend } from '../support/startBankingBackend.js';

const backend = await startBankingBackend();
const { bank, clock } = backend;
const payer = await createBankFundedUser(backend, { balance: 20_000_000 });

async function createQuoteParams(payload, typedAmount) {
  const { quote } = await payer.call('resolvePayee', { target: { type: 'code', payload } });
  const foreignAmount = typedAmount ?? quote.fixedForeignAmount;
  const target = { type: 'quote', quoteId: quote.id, foreignAmount };
  return payer.createPayParams({ walletId: payer.walletId, target });
}

for (const [scheme, typedAmount, currency, expectedAmount, expectedFee] of [
  ['promptpay', null, 'THB', 150_710, 16],
  ['khqr', 12_000, 'KHR', 78_750, 8],
  ['laoqr', null, 'LAK', 115_406, 12],
  ['paynow', 450, 'SGD', 91_869, 10],
  ['sgqr', null, 'SGD', 138_825, 14],
  ['duitnow', null, 'MYR', 94_955, 10],
  ['qris', 2_500_000, 'IDR', 39_483, 4],
  ['qrph', null, 'PHP', 107_319, 11],
  ['pix', null, 'BRL', 90_586, 10],
  ['upi', null, 'INR', 35_607, 4],
  ['epc', null, 'EUR', 379_282, 114],
]) {
  test(`pays a ${scheme} code in ${currency}`, async () => {
    const params = await createQuoteParams(OUTSIDE_CODES[scheme], typedAmount);
    const { state, result } = await payer.sendRequest('pay', params);
    const { amount, fee, foreign } = result.transaction;
    assert.deepEqual(
      [state, foreign.currency, amount, fee],
      ['succeeded', currency, expectedAmount, expectedFee],
    );
  });
}

test('pays at the quoted rate after the market has moved', async () => {
  const params = await createQuoteParams(OUTSIDE_CODES.promptpay);
  bank.setBehavior({ rate: '900' });
  const { result } = await payer.sendRequest('pay', params);
  assert.deepEqual(result.transaction.foreign, {
    currency: 'THB',
    rate: '812.45',
    minorAmount: 18_550,
  });
});

test("adds a static code's surcharge to the typed amount", async () => {
  const extraFields = [
    ['55', '03'],
    ['57', '10'],
  ];
  const params = await createQuoteParams(createShopCode('promptpay', { extraFields }), 10_000);
  const { transaction } = (await payer.sendRequest('pay', params)).result;
  assert.deepEqual([transaction.foreign.minorAmount, transaction.amount], [11_000, 89_370]);
});

test('refuses a payment that departs from its quote, and moves no money', async () => {
  const params = await createQuoteParams(OUTSIDE_CODES.promptpay);
  const expectedBalance = await backend.getBalance(payer.walletId);
  const sendPayment = (changes, user = payer) =>
    user.sendRequest('pay', { ...params, walletId: user.walletId, ...changes });

  await assertRefused(sendPayment({ amount: 100_000, total: 100_010 }), 'amountMismatch');
  await assertRefused(
    sendPayment({
      target: { ...params.target, foreignAmount: 10_000 },
      amount: 81_245,
      total: 81_254,
    }),
    'amountMismatch',
  );
  await assertRefused(
    sendPayment({ target: { ...params.target, foreignAmount: 185.5 } }),
    'invalidInput',
  );
  await assertRefused(
    sendPayment({ target: { type: 'code', payload: OUTSIDE_CODES.promptpay } }),
    'quoteExpired',
  );
  await assertRefused(sendPayment({}, await backend.createUser()), 'quoteExpired');
  clock.advance(2 * MINUTE_MS);
  await assertRefused(sendPayment(), 'quoteExpired');
  assert.equal(await backend.getBalance(payer.walletId), expectedBalance);
});

test('returns the money if the quote expires while the bank is down', async () => {
  const envelope = payer.createEnvelope('pay', await createQuoteParams(OUTSIDE_CODES.promptpay));
  const expectedBalance = await backend.getBalance(payer.walletId);
  bank.setBehavior({ transfer: 'down' });
  assert.equal((await payer.call('pay', envelope)).state, 'pending');

  clock.advance(4 * MINUTE_MS);
  bank.resetBehaviors();
  await assertRefused(payer.call('pay', envelope), 'quoteExpired');
  assert.equal(await backend.getBalance(payer.walletId), expectedBalance);
});

test('names the scheme that the bank has no route to', async () => {
  bank.setBehavior({ lookup: 'noRoute' });
  await assert.rejects(
    payer.call('resolvePayee', { target: { type: 'code', payload: OUTSIDE_CODES.pix } }),
    {
      details: { code: 'schemeNotPayable', scheme: 'pix' },
    },
  );
});
