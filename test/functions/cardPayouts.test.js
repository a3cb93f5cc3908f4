import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getSpentToday } from '@tich/domain/card/limits';
import { OWN_PHONE_SCOPE } from '@tich/domain/card/tapScopes';
import { DAY_MS } from '@tich/domain/time';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { assertLedgerBalanced } from '../support/assertions.js';
import { createBankPayee } from '../support/bankFixtures.js';
import { startCardBackend } from '../support/startCardBackend.js';
import { createCardHolder } from '../support/tillFixtures.js';

const AMOUNT = 100_000;
const TOTAL = 100_030;
const modality = 'fingerprint';

const backend = await startCardBackend();
const { bank, clock, store } = backend;
const biometrics = createBiometricClient(backend, { firstCaptureSeed: 1 });
after(() => assertLedgerBalanced(backend).finally(backend.stop));

const getSpentAmount = async ({ cardWalletId }) =>
  getSpentToday(await store.get(`wallets/${cardWalletId}`), clock.now());

async function payBankAccount(holder, { transfer = 'normal', isCardProof = true } = {}) {
  const { accountNumber, target } = createBankPayee();
  bank.setBehavior({ accountNumber, transfer });
  const authProof = isCardProof
    ? await biometrics.createCardProof(holder, holder.card, OWN_PHONE_SCOPE, { modality })
    : undefined;
  const answer = await holder.pay(
    { walletId: holder.cardWalletId, target, amount: AMOUNT },
    { authProof },
  );
  await bank.runPendingTasks();
  return answer;
}

test('a card payment that the bank refuses or reverses leaves the daily limit as it was', async () => {
  const holder = await createCardHolder(backend, { modality });
  const { result } = await payBankAccount(holder);
  const { refusal } = await payBankAccount(holder, { transfer: 'refusing' });
  assert.equal(refusal.code, 'bankRefused');
  assert.equal(await getSpentAmount(holder), TOTAL);
  await bank.reverseTransfer(result.transaction);
  assert.equal(await getSpentAmount(holder), 0);
});

test("a returned payment that did not count today does not raise today's limit", async () => {
  const holder = await createCardHolder(backend, { modality });
  const { result } = await payBankAccount(holder);
  clock.advance(DAY_MS);
  await payBankAccount(holder);
  await bank.reverseTransfer(result.transaction);
  await payBankAccount(holder, { transfer: 'refusing', isCardProof: false });
  assert.equal(await backend.getBalance(holder.cardWalletId), 500_000 - TOTAL);
  assert.equal(await getSpentAmount(holder), TOTAL);
});
