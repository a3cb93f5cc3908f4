import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { MINUTE_MS } from '@tich/domain/time';
import { redactErrors } from '../../backend/middleware/errorRedaction.js';
import { JOB_NAMES, SUCCEEDING_ROWS } from '../access/functionTable/functionRows.js';
import { findSecrets } from '../access/secrets.js';
import { startWorld } from '../access/startWorld.js';

// The access table and the fuzzer check the message of every refusal that they meet.

const { backend, callers, callRow, resources } = await startWorld();
const { owner, stranger, bankAccount } = resources;
after(() => backend.stop());

/** Returns the text that `step` prints. The test runner's own reports are binary, and pass through. */
async function captureOutput(testContext, step) {
  let output = '';
  for (const stream of [process.stdout, process.stderr]) {
    const write = stream.write.bind(stream);
    testContext.mock.method(stream, 'write', (chunk, ...args) => {
      if (typeof chunk !== 'string') return write(chunk, ...args);
      output += chunk;
      return true;
    });
  }
  await step().finally(() => testContext.mock.restoreAll());
  return output;
}

async function callEveryFunction() {
  const messages = [];
  for (const row of SUCCEEDING_ROWS)
    messages.push((await callRow(row, callers[row.callerName])).error?.message ?? '');
  return messages.join(' ');
}

test('a call that succeeds logs nothing', async (testContext) => {
  assert.equal(await captureOutput(testContext, callEveryFunction), '');
});

test("an unexpected error, which Cloud Functions logs, masks a wallet's account number", async () => {
  await backend.store.delete(`wallets/${stranger.walletId}`);
  const target = { type: 'wallet', walletId: stranger.walletId };
  await assert.rejects(owner.pay({ walletId: owner.walletId, target, amount: 10_000 }), (error) => {
    assert.ok(error.message.includes(`TICH•••• ${stranger.walletId.slice(-4)}`));
    return !inspect(error, { depth: null }).includes(stranger.walletId);
  });
});

test('the errors inside an error are masked too', async () => {
  const cause = new Error(`wallets/${owner.walletId} of ${owner.phone}`);
  const handle = () => Promise.reject(new AggregateError([new Error('failed', { cause })]));
  await assert.rejects(redactErrors(handle), (error) => {
    assert.equal(
      error.errors[0].cause.message,
      `wallets/TICH•••• ${owner.walletId.slice(-4)} of +•••• ${owner.phone.slice(-4)}`,
    );
    return !inspect(error, { depth: null }).includes(owner.walletId);
  });
});

test('with the SMS gateway and the bank down, errors and logs hold no secret', async (testContext) => {
  // A network error can quote the URL and the body, which hold codes, passwords and accounts.
  const { kannelUrl, bankUrl } = backend.context.settings;
  const sendRequest = fetch;
  testContext.mock.method(globalThis, 'fetch', (url, options) =>
    [kannelUrl, bankUrl].some((origin) => String(url).startsWith(origin))
      ? Promise.reject(new TypeError(`${url} refused ${options.body}`))
      : sendRequest(url, options),
  );
  let messages;
  const output = await captureOutput(testContext, async () => {
    messages = await callEveryFunction();
    await owner.sendRequest('withdraw', {
      walletId: owner.walletId,
      bankAccountId: bankAccount.bankAccountId,
      amount: 10_000,
    });
    backend.clock.advance(MINUTE_MS);
    for (const name of JOB_NAMES) await backend.runJob(name);
  });
  assert.match(messages, /Kannel must answer.*the bank must answer/);
  assert.match(output, /requests to the bank failed/);
  assert.deepEqual(findSecrets(resources, `${messages}\n${output}`), []);
});
