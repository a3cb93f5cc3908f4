import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RATE_LIMITS } from '@tich/domain/rateLimits';
import { SUCCEEDING_ROWS } from '../access/functionTable/functionRows.js';
import { startWorld } from '../access/startWorld.js';
import { assertRefused, getRefusalCode } from '../support/assertions.js';

const { backend, callers, callRow, resources } = await startWorld();
const { owner, stranger, customer, colleague, pupil } = resources;
after(() => backend.stop());

async function runWithMaxCount(limitName, maxCount, step) {
  const limit = RATE_LIMITS[limitName];
  RATE_LIMITS[limitName] = { ...limit, maxCount };
  try {
    return await step();
  } finally {
    RATE_LIMITS[limitName] = limit;
  }
}

for (const row of SUCCEEDING_ROWS) {
  for (const limitName of row.rateLimits ?? []) {
    test(`${row.title} costs and changes nothing past the limit ${limitName}`, async () => {
      const { code, changes, gatewayCallCount } = await runWithMaxCount(limitName, 0, () =>
        callRow(row, callers[row.callerName]),
      );
      const effects = changes.filter(({ path }) => !/^(rateLimits|requests)\//.test(path));
      assert.deepEqual([code, effects, gatewayCallCount], ['rateLimited', [], 0]);
    });
  }
}

test('no call without a limit reaches a gateway, challenges a card or names another person', async () => {
  const costlyTitles = [];
  for (const row of SUCCEEDING_ROWS.filter(
    ({ rateLimits, boundedBy }) => !rateLimits && !boundedBy,
  )) {
    const { answer, changes, gatewayCallCount } = await callRow(row, callers[row.callerName]);
    const namesPerson = [customer, colleague, pupil].some(({ fullName }) =>
      JSON.stringify(answer).includes(fullName),
    );
    const startsExchange = changes.some(
      ({ path, before }) =>
        !before &&
        /^(card(Challenges|Writes|Personalisations)|paymentRequests|usedCaptures)\//.test(path),
    );
    if (gatewayCallCount > 0 || namesPerson || startsExchange) costlyTitles.push(row.title);
  }
  assert.deepEqual(costlyTitles, []);
});

test("refused payments stop recording the payee's name at their limit", async () => {
  const target = { type: 'wallet', walletId: owner.walletId };
  const params = { walletId: stranger.walletId, target, amount: 10_000_000, total: 10_003_000 };
  await runWithMaxCount('refusedPayment', 1, async () => {
    await assertRefused(stranger.sendRequest('pay', params), 'insufficientBalance');
    await assertRefused(stranger.sendRequest('pay', params), 'rateLimited');
    assert.equal((await backend.listTransactions(stranger.uid)).length, 1);
    const { state } = await stranger.sendRequest('pay', {
      ...params,
      amount: 10_000,
      total: 10_003,
    });
    assert.equal(state, 'succeeded');
  });
});

test("a repeat of a card's enrolment, which extracts a template again, counts too", async () => {
  const envelope = owner.createEnvelope('enrollBiometric', resources.enrollmentParams);
  assert.equal((await owner.call('enrollBiometric', envelope)).state, 'succeeded');
  await runWithMaxCount('biometricEnrollment', 0, () =>
    assertRefused(owner.call('enrollBiometric', envelope), 'rateLimited'),
  );
});

test('a limit admits maxCount calls per user and window, in parallel too', async () => {
  const { maxCount, windowMs } = RATE_LIMITS.bankLink;
  const requestLink = (account) =>
    getRefusalCode(account.call('requestBankLink', resources.unlinkedAccount));
  const countAdmitted = async (account, length) => {
    const codes = await Promise.all(Array.from({ length }, () => requestLink(account)));
    return codes.filter((code) => code !== 'rateLimited').length;
  };
  assert.equal(await countAdmitted(stranger, maxCount), maxCount);
  assert.equal(await requestLink(stranger), 'rateLimited');
  assert.equal(await requestLink(colleague), undefined);
  assert.ok((await countAdmitted(customer, 2 * maxCount)) <= maxCount);
  backend.clock.advance(windowMs);
  assert.equal(await requestLink(stranger), undefined);
});
