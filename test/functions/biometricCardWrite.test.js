import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MAX_PENDING_SECRET_COUNT } from '../../backend/services/biometric/templateSecrets.js';
import { connectCard } from '../../dev/client/createCardClient.js';
import { relayWrite } from '../../src/services/card/cardRelay.js';
import { assertRefused } from '../support/assertions.js';
import { interruptRelay } from '../support/interruptRelay.js';
import { startBiometricBackend } from '../support/startBiometricBackend.js';

let backend;
before(async () => {
  backend = await startBiometricBackend();
});
after(() => backend.stop());

async function startEnrollment({ user, card }) {
  const params = await backend.createEnrollmentParams({ card });
  return (await user.sendRequest('enrollBiometric', params)).result;
}

describe('writing a template to a card', () => {
  it('leaves a working template when it is interrupted after any APDU', async () => {
    const holder = await backend.createHolder();
    const { user, card } = holder;
    const earlier = await backend.enroll(user, { card });
    const enrollment = await startEnrollment(holder);
    const startWrite = (challenge) =>
      user.call('startTemplateWrite', { ...enrollment, ...challenge });
    const isInterruptedAfter = (apduCount) =>
      relayWrite(interruptRelay(connectCard(user, card), apduCount), startWrite).then(
        () => false,
        (error) => error.code === 'cardRemoved',
      );

    const heldEarlierRecord = [];
    for (let apduCount = 1; await isInterruptedAfter(apduCount); apduCount++) {
      const proof = await backend.createReaderProof(holder);
      heldEarlierRecord.push(proof.tap.files.face === earlier.record);
      assert.equal((await backend.sendReaderProof(holder, proof)).state, 'succeeded');
    }
    // The last interruption loses only the receipt: the card has committed, and the server has not heard.
    assert.deepEqual(heldEarlierRecord.slice(-2), [true, false]);
    assert.equal(heldEarlierRecord.indexOf(false), heldEarlierRecord.length - 1);
  });

  it('survives a lost answer to the enrolment and to the receipt', async () => {
    const holder = await backend.createHolder();
    const { user, card } = holder;
    const envelope = user.createEnvelope(
      'enrollBiometric',
      await backend.createEnrollmentParams({ card }),
    );
    await user.call('enrollBiometric', envelope);
    const { result } = await user.call('enrollBiometric', envelope);
    assert.equal(await backend.getTemplate(card.uid), null);

    const receipt = await backend.writeTemplate(user, card, result);
    await user.call('finishTemplateWrite', receipt);
    await user.call('finishTemplateWrite', receipt);
    const secrets = await backend.listSecrets(card.uid);
    assert.deepEqual(
      secrets.map(({ ciphertext, deleteAt }) => [ciphertext, deleteAt]),
      [[null, null]],
    );
    assert.equal((await backend.matchAtReader(holder)).state, 'succeeded');
  });

  it('refuses another card, another caller, an altered record and a removed enrolment', async () => {
    const holder = await backend.createHolder();
    const { user, card } = holder;
    const enrollment = await startEnrollment(holder);
    const { card: secondCard } = await backend.linkCard(user);
    const altered = { ...enrollment, record: enrollment.record.slice(0, -32) + '00'.repeat(16) };

    await assertRefused(backend.writeTemplate(user, secondCard, enrollment), 'otherCardTouched');
    await assertRefused(
      backend.writeTemplate(holder.point.admin, card, enrollment),
      'cardNotOwned',
    );
    await assertRefused(backend.writeTemplate(user, card, altered), 'templateUnreadable');
    await user.call('removeBiometric', { modality: 'face', cardId: card.uid });
    await assertRefused(backend.writeTemplate(user, card, enrollment), 'enrollmentExpired');
  });

  it('keeps a bounded number of keys for abandoned enrolments, and lets them expire', async () => {
    const holder = await backend.createHolder();
    for (let count = 0; count <= MAX_PENDING_SECRET_COUNT; count++) await startEnrollment(holder);
    const secrets = await backend.listSecrets(holder.card.uid);
    assert.equal(secrets.length, MAX_PENDING_SECRET_COUNT);
    assert.ok(secrets.every(({ deleteAt }) => deleteAt > backend.clock.now()));
  });
});

describe('startTemplateErasure', () => {
  it('wipes a removed template from the card and keeps the others', async () => {
    const holder = await backend.createHolder();
    const { user, card } = holder;
    await backend.enroll(user, { card });
    await backend.enroll(user, { card, modality: 'hand' });
    const { files } = (await backend.createReaderProof(holder)).tap;
    const isOnCard = (record) => JSON.stringify(card).includes(record);

    await user.call('removeBiometric', { modality: 'hand', cardId: card.uid });
    await backend.writeCard(user, card, (challenge) =>
      user.call('startTemplateErasure', { cardId: card.uid, ...challenge }),
    );
    assert.deepEqual([isOnCard(files.hand), isOnCard(files.face)], [false, true]);
    assert.equal((await backend.matchAtReader(holder)).state, 'succeeded');
  });
});
