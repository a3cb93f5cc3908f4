import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDayKey } from '@tich/domain/time';
import { loadConfiguration } from '../../backend/configuration.js';
import { eventSchema } from '../../backend/gateways/bank/bankMessages.js';
import { createSignatureHeaders } from '../../backend/gateways/bank/bankSignature.js';
import { createHttpBankGateway } from '../../backend/gateways/bank/httpBankGateway.js';
import { createDevEnvironment } from '../../dev/backend/environment.js';
import { connectFakeBank } from '../../dev/standIns/bank/connectFakeBank.js';
import { startFakeBank } from '../../dev/standIns/bank/startFakeBank.js';
import { listenOnLoopback } from '../../dev/standIns/listenOnLoopback.js';
import { contract, listContractViolations, operations } from '../support/bankContract.js';
import { createTestClock } from '../support/createTestClock.js';

const ACCOUNT = { bankBin: '970436', accountNumber: '0011002233' };
const BENEFICIARY = { scheme: 'vietqr', accountType: 'account', ...ACCOUNT };
const expiresAt = '2030-01-01T00:00:00.000Z';
const PAYOUT = {
  type: 'payout',
  amount: 81_245,
  beneficiary: BENEFICIARY,
  senderName: 'An',
  expiresAt,
};

const clock = createTestClock();
const exchanges = [];
const webhookServer = await listenOnLoopback((_request, response) => response.writeHead(204).end());
const bankServer = await startFakeBank({
  clock,
  usesTimers: false,
  webhookUrl: webhookServer.url,
  onExchange: (exchange) => exchanges.push(exchange),
});
after(() => Promise.all([bankServer.stop(), webhookServer.stop()]));

function createGateway(bankUrl, environmentChanges) {
  const environment = createDevEnvironment({ smsUrl: bankUrl, bankUrl });
  return createHttpBankGateway(loadConfiguration({ ...environment, ...environmentChanges }));
}

const bank = connectFakeBank(bankServer.url);
const gateway = createGateway(bankServer.url);

async function exerciseLink() {
  const { linkId } = await gateway.requestLink({ ...ACCOUNT, phone: '+84900000001' });
  const { code } = (await bank.getAccount(ACCOUNT)).link;
  const wrongCode = code === '111111' ? '222222' : '111111';
  await assert.rejects(gateway.confirmLink(linkId, wrongCode), { code: 'bankCodeWrong' });
  await gateway.confirmLink(linkId, code);
  await gateway.submitTransfer('CASHIN', { type: 'cashIn', amount: 5_000, linkId, expiresAt });
  await bank.runPendingTasks();
  await gateway.revokeLink(linkId);
  await gateway.submitTransfer('CASHOUT', { type: 'cashOut', amount: 5_000, linkId, expiresAt });
}

async function exercisePayouts() {
  await gateway.enquireName(BENEFICIARY);
  await assert.rejects(gateway.enquireName({ ...BENEFICIARY, accountNumber: '0000' }), {
    code: 'bankAccountNotFound',
  });
  await gateway.submitTransfer('PAYOUT', PAYOUT);
  await bank.reverseTransfer({ reference: 'PAYOUT' });
  const beneficiary = { scheme: 'promptpay', accountNumber: '0066000000001' };
  const { quoteId } = await gateway.createQuote({ beneficiary, currency: 'THB' });
  await gateway.submitTransfer('FOREIGN', {
    ...PAYOUT,
    beneficiary,
    exchange: { quoteId, minorAmount: 10_000 },
  });
}

test('the gateway and the stand-in follow the OpenAPI document in every operation', async () => {
  await exerciseLink();
  await exercisePayouts();
  const { creditId } = await bank.sendIncomingTransfer({ accountNumber: 'TICH9', amount: 7_000 });
  await gateway.submitTransfer('RETURN', { type: 'return', amount: 7_000, creditId });
  await bank.runPendingTasks();
  await bank.setBehavior({ transfer: 'down' });
  await assert.rejects(gateway.listEvents(), { code: 'bankUnavailable' });
  await bank.resetBehaviors();
  const { events } = await gateway.listEvents('V1');
  const { entries } = await gateway.getStatement(getDayKey(clock.now()));

  assert.deepEqual(exchanges.flatMap(listContractViolations), []);
  const listIds = (items) => new Set(items.map(({ operationId }) => operationId));
  assert.deepEqual(listIds(exchanges), listIds(operations));
  assert.deepEqual(
    new Set(events.map((event) => eventSchema.parse(event).data.status)),
    new Set(['succeeded', 'failed', 'reversed']),
  );
  assert.deepEqual(
    entries.map(({ amount }) => amount),
    [5_000, -81_245, 81_245, -81_245, 7_000, -7_000],
  );
});

test('the contract check reports a wrong request and a wrong answer', async () => {
  await gateway.submitTransfer('CHECKED', PAYOUT);
  const exchange = exchanges.at(-1);
  for (const changes of [
    { body: { ...PAYOUT, amount: 0.5 } },
    { answer: { ...exchange.answer, bookedAt: undefined } },
    { parameters: { reference: 'a b' } },
    { headers: { ...exchange.headers, 'x-signature': undefined } },
    { method: 'post' },
  ]) {
    assert.equal(
      listContractViolations({ ...exchange, ...changes }).length,
      1,
      Object.keys(changes)[0],
    );
  }
});

test("signs the document's example", () => {
  const { secret, timestampMs, signature, ...message } = contract.info['x-signature-example'];
  assert.equal(createSignatureHeaders(secret, message, timestampMs)['x-signature'], signature);
});

test('the stand-in makes one transfer per reference, and only for a signed request', async () => {
  const expectedBalance = (await bank.getBooks()).settlementBalance - PAYOUT.amount;
  const report = await gateway.submitTransfer('REPEATED', PAYOUT);
  assert.deepEqual(await gateway.submitTransfer('REPEATED', PAYOUT), report);
  await assert.rejects(gateway.submitTransfer('REPEATED', { ...PAYOUT, amount: 1 }), /409/);
  const otherGateway = createGateway(bankServer.url, { BANK_API_SECRET: 'another-secret' });
  await assert.rejects(otherGateway.submitTransfer('UNSIGNED', PAYOUT), /401/);
  assert.equal((await bank.getBooks()).settlementBalance, expectedBalance);
});

test("one account's behaviour leaves the other accounts alone", async () => {
  await bank.setBehavior({ accountNumber: '5550001', transfer: 'down' });
  await assert.rejects(gateway.enquireName({ ...BENEFICIARY, accountNumber: '5550001' }), /503/);
  assert.ok((await gateway.enquireName(BENEFICIARY)).holderName);
});

for (const [description, status, text] of [
  ['an HTML error page', 502, '<html>Bad gateway</html>'],
  ['an unknown error code', 422, '{"code":"constructor"}'],
  ['a success without its booking time', 200, '{"reference":"R","amount":1,"status":"succeeded"}'],
  ['a null body', 200, 'null'],
]) {
  test(`the gateway treats ${description} as an unknown outcome`, async (context) => {
    const server = await listenOnLoopback((_request, response) =>
      response.writeHead(status).end(text),
    );
    context.after(server.stop);
    await assert.rejects(createGateway(server.url).submitTransfer('R', PAYOUT), {
      code: 'bankUnavailable',
    });
  });
}
