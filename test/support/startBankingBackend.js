import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { listContractViolations } from './bankContract.js';
import { assertBooksAgree, settleWithBank } from './bankFixtures.js';
import { startTestBackend } from './startTestBackend.js';

/**
 * Starts the backend of a test file. After each test it settles with the bank, and asserts that
 * the books agree and that all traffic followed the partner contract.
 */
export async function startBankingBackend() {
  const exchanges = [];
  const backend = await startTestBackend({
    bankOptions: { onExchange: (exchange) => exchanges.push(exchange) },
  });
  afterEach(async () => {
    await settleWithBank(backend);
    assert.deepEqual(exchanges.splice(0).flatMap(listContractViolations), []);
    await assertBooksAgree(backend);
  });
  after(() => backend.stop());
  return { ...backend, exchanges };
}
