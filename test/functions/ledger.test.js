import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { postJournalEntry } from '../../backend/services/ledgerService.js';
import { assertLedgerBalanced } from '../support/assertions.js';
import { startTestBackend } from '../support/startTestBackend.js';

const backend = await startTestBackend();
after(backend.stop);
const { walletId } = await backend.createUser({ balance: 10_000 });

function postEntries(...lineLists) {
  return backend.store.runTransaction(async (transaction) => {
    for (const lines of lineLists)
      await postJournalEntry(backend.context, transaction, { kind: 'transfer', lines });
  });
}

const createDebitLines = (amount) => [
  { walletId, amount: -amount },
  { account: 'bankClearing', amount },
];

test('rejects lines that do not sum to zero', async () => {
  await assert.rejects(postEntries([{ walletId, amount: 1 }]), /lines must sum to 0, received 1/);
});

test('rejects a fractional amount and an unknown account', async () => {
  await assert.rejects(postEntries(createDebitLines(0.5)), /integer amount/);
  await assert.rejects(
    postEntries([
      { walletId, amount: 1 },
      { account: 'other', amount: -1 },
    ]),
    /account other/,
  );
});

test('adds up the debits of several entries in one transaction', async () => {
  await assert.rejects(postEntries(createDebitLines(6_000), createDebitLines(6_000)), {
    code: 'insufficientBalance',
  });
  await postEntries(createDebitLines(6_000), createDebitLines(4_000));
  assert.equal(await backend.getBalance(walletId), 0);
  await assertLedgerBalanced(backend);
});
