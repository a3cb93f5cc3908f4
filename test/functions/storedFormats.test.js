// Release 1.0.0 wrote `test/fixtures/version1/`, and users still hold such data. If a test here
// fails, change the code or add a migration. Never write the fixtures again.
import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { createReaderScope } from '@tich/domain/card/tapScopes';
import { DAY_MS } from '@tich/domain/time';
import { deriveCardKey } from '../../backend/services/card/cardKeys.js';
import { decodeCustomToken } from '../../dev/client/createBackendClient.js';
import { assertLedgerBalanced, assertRefused } from '../support/assertions.js';
import { readPinnedCapture, startVersion1Backend } from '../support/startVersion1Backend.js';

function assertAdmitted({ result, refusal }, { uid }, expectedMethod) {
  assert.equal(refusal, undefined);
  const { userId, authMethod } = result.checkIn;
  assert.deepEqual([result.checkIn.result, userId, authMethod], ['admitted', uid, expectedMethod]);
}

describe('what version 1 stored', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await startVersion1Backend();
    fixture.backend.clock.advance(DAY_MS);
  });
  afterEach(() => fixture.backend.stop());

  it('finds the account by its number, and verifies its PIN', async () => {
    const { backend, payer } = fixture;
    const auth = await backend.verifyPhone(payer.phone);
    const registerDevice = (pin) =>
      backend.call('registerDevice', { pin, device: { name: 'Pixel 12', publicKey: null } }, auth);
    await assertRefused(registerDevice('907153'), 'wrongPin');
    assert.equal(decodeCustomToken((await registerDevice(payer.pin)).token).uid, payer.uid);
  });

  it('answers a copy of a recorded request without paying again', async () => {
    const { backend, payer, payment } = fixture;
    const { result } = await payer.call('pay', payment.request);
    assert.equal(result.transaction.reference, payment.reference);
    assert.equal(await backend.getBalance(payer.walletId), 449_995);
  });

  it("accepts the signature of that release's app", async () => {
    const { backend, payer, payment } = fixture;
    await backend.store.delete(`requests/${payer.uid}_${payment.request.clientRequestId}`);
    assert.equal((await payer.call('pay', payment.request)).result.balance, 399_990);
  });

  it('pays the printed codes of a point and a wallet, and refunds a stored payment', async () => {
    const { backend, payer, merchant, printedCodes, payment } = fixture;
    const payCode = ({ pay, walletId }, payload) =>
      pay({ walletId, target: { type: 'code', payload }, amount: 10_000 });
    await payCode(payer, printedCodes.paymentPoint);
    await payCode(merchant, printedCodes.wallet);
    const transactionId = `${payment.reference}-in`;
    await merchant.sendRequest('refundPayment', { transactionId, amount: 20_000 });
    assert.equal(await backend.getBalance(payer.walletId), 449_995 - 10_001 + 10_000 + 20_000);
    await assertLedgerBalanced(backend);
  });

  it('admits the member by the printed poster', async () => {
    const { payer, point, printedCodes } = fixture;
    const answer = await point.checkIn(payer, { payload: printedCodes.poster });
    assertAdmitted(answer, payer, 'phoneBiometric');
  });

  it('finds the card by its printed code', async () => {
    const { payer, card, printedCodes } = fixture;
    const { id } = await payer.call('resolveCardCode', { payload: printedCodes.card });
    assert.equal(id, card.uid);
  });

  it('derives the four keys on the card', async () => {
    const { backend, card } = fixture;
    const document = await backend.getCardDocument(card);
    const matches = Object.entries(card.toJSON().applications).flatMap(
      ([applicationId, { keys }]) =>
        keys.map(
          ({ value }, keyNumber) =>
            deriveCardKey(backend.context, document, applicationId, keyNumber).toString('hex') ===
            value,
        ),
    );
    assert.deepEqual(matches, [true, true, true, true]);
  });

  for (const modality of ['face', 'hand', 'fingerprint']) {
    const capture = readPinnedCapture(modality);

    it(`matches the ${modality} template on the card`, async () => {
      const { backend, payer, point, card } = fixture;
      const scope = createReaderScope(point.id);
      const { tap } = await backend.readTap(point.admin, card, scope, { readsTemplates: true });
      assert.ok(tap.files[modality]);
      const authProof = { method: 'cardBiometric', tap, ...capture };
      assertAdmitted(await backend.sendReaderProof({ point }, authProof), payer, 'cardBiometric');
    });

    it(`matches the ${modality} template on the server`, async () => {
      const { payer, point } = fixture;
      const authProof = { method: 'serverBiometric', ...capture };
      assertAdmitted(await point.checkIn(payer, {}, { authProof }), payer, 'serverBiometric');
    });
  }
});
