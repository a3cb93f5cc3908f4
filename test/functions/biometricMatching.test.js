import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { MODALITIES } from '@tich/domain/biometrics';
import { OWN_PHONE_SCOPE } from '@tich/domain/card/tapScopes';
import { MINUTE_MS } from '@tich/domain/time';
import { assertRefused, getRefusalCode } from '../support/assertions.js';
import { darkenImage } from '../support/editImage.js';
import { startBiometricBackend } from '../support/startBiometricBackend.js';

let backend;
before(async () => {
  backend = await startBiometricBackend();
});
after(() => backend.stop());

async function createEnrolledHolder({ location = 'card', modality } = {}) {
  const holder = await backend.createHolder();
  const card = location === 'card' ? holder.card : undefined;
  return { ...holder, enrollment: await backend.enroll(holder.user, { modality, card }) };
}

describe('cardBiometric', () => {
  for (const modality of MODALITIES) {
    for (const location of ['card', 'server']) {
      it(`accepts only the holder's ${modality}, with the template on the ${location}`, async () => {
        const holder = await createEnrolledHolder({ modality, location });
        await assertRefused(
          backend.matchAtReader(holder, { modality, person: 'other' }),
          'biometricMismatch',
        );
        const { result } = await backend.matchAtReader(holder, { modality });
        assert.equal(result.checkIn.result, 'admitted');
        assert.equal(result.checkIn.authMethod, 'cardBiometric');
      });
    }
  }

  it("pays from the card's wallet and from no other", async () => {
    const { user, card, cardWalletId } = await createEnrolledHolder();
    const { target } = await backend.createMerchant();
    const payFrom = async (walletId) => {
      await backend.fundWallet(walletId, 100_000);
      const authProof = await backend.createCardProof(user, card, OWN_PHONE_SCOPE);
      await user.pay({ walletId, target, amount: 50_000 }, { authProof });
      return backend.getBalance(walletId);
    };
    assert.equal(await payFrom(cardWalletId), 49_995);
    assert.equal(await payFrom(user.walletId), 100_000);
  });

  it('cancels the action at the third failed match, then locks the card for a minute', async () => {
    const holder = await createEnrolledHolder();
    const proof = await backend.createReaderProof(holder);
    const clientRequestId = randomUUID();
    const answers = [];
    for (let attempt = 0; attempt < 3; attempt++) {
      const capture = await backend.createCapture({ person: 'other' });
      answers.push(
        await backend.sendReaderProof(holder, { ...proof, ...capture }, clientRequestId),
      );
    }
    // The whole answers are compared, so that a score in one would fail the test.
    assert.deepEqual(answers, [
      { state: 'open', refusal: { code: 'biometricMismatch', remainingAttemptCount: 2 } },
      { state: 'open', refusal: { code: 'biometricMismatch', remainingAttemptCount: 1 } },
      { state: 'refused', refusal: { code: 'tooManyAttempts' } },
    ]);
    await assertRefused(backend.sendReaderProof(holder, proof, clientRequestId), 'tooManyAttempts');
    await assertRefused(backend.matchAtReader(holder), 'methodLocked');
    backend.clock.advance(MINUTE_MS);
    assert.equal((await backend.matchAtReader(holder)).state, 'succeeded');
  });

  it('gives parallel captures three tries in all', async () => {
    const holder = await createEnrolledHolder();
    const proofs = [];
    while (proofs.length < 5)
      proofs.push(await backend.createReaderProof(holder, { person: 'other' }));
    const codes = await Promise.all(
      proofs.map((proof) => getRefusalCode(backend.sendReaderProof(holder, proof))),
    );
    assert.deepEqual(codes.sort(), [
      ...Array(3).fill('biometricMismatch'),
      'methodLocked',
      'methodLocked',
    ]);
  });

  it('counts no poor capture, and uses the tap up only at a match', async () => {
    const holder = await createEnrolledHolder();
    const proof = await backend.createReaderProof(holder);
    const darkProof = { ...proof, image: await darkenImage(proof.image) };
    const clientRequestId = randomUUID();
    for (let attempt = 0; attempt < 4; attempt++) {
      assert.deepEqual(await backend.sendReaderProof(holder, darkProof, clientRequestId), {
        state: 'open',
        refusal: { code: 'captureTooDark', remainingAttemptCount: 3 },
      });
    }
    assert.equal(
      (await backend.sendReaderProof(holder, proof, clientRequestId)).state,
      'succeeded',
    );
    await assertRefused(
      backend.sendReaderProof(holder, { ...proof, ...(await backend.createCapture()) }),
      'tapExpired',
    );
  });

  it('refuses a match 31 seconds after the tap', async () => {
    const holder = await createEnrolledHolder();
    const proof = await backend.createReaderProof(holder);
    backend.clock.advance(31_000);
    await assertRefused(backend.sendReaderProof(holder, proof), 'tapExpired');
  });

  it('repeats the answer to a resent request, and refuses its capture under a new one', async () => {
    const holder = await createEnrolledHolder();
    const proof = await backend.createReaderProof(holder);
    const clientRequestId = randomUUID();
    const answer = await backend.sendReaderProof(holder, proof, clientRequestId);
    assert.deepEqual(await backend.sendReaderProof(holder, proof, clientRequestId), answer);

    const paddedImage = Buffer.concat([Buffer.from(proof.image, 'base64'), Buffer.of(0)]).toString(
      'base64',
    );
    for (const image of [proof.image, paddedImage, ...holder.enrollment.params.images]) {
      const replay = { ...(await backend.createReaderProof(holder)), image };
      await assertRefused(backend.sendReaderProof(holder, replay), 'captureReused');
    }
  });

  it('does not decrypt a template copied to another card', async () => {
    const [source, holder] = [await createEnrolledHolder(), await createEnrolledHolder()];
    const proof = await backend.createReaderProof(holder);
    for (const record of [source.enrollment.record, '01', null]) {
      proof.tap.files.face = record;
      await assertRefused(backend.sendReaderProof(holder, proof), 'templateUnreadable');
    }
  });

  it('refuses a modality that is not enrolled, and a template of another model', async () => {
    const holder = await createEnrolledHolder();
    await assertRefused(backend.matchAtReader(holder, { modality: 'hand' }), 'templateNotFound');
    await backend.store.update(`templateSecrets/${holder.enrollment.templateRef}`, {
      modelVersion: '0',
    });
    await assertRefused(backend.matchAtReader(holder), 'templateOutdated');
  });
});

describe('serverBiometric', () => {
  it('checks in the signed-in user, and not with a stranger in view', async () => {
    const { user, point } = await createEnrolledHolder({ location: 'server' });
    const checkIn = async (person) =>
      point.checkIn(user, {}, { authProof: await backend.createServerProof({ person }) });
    await assertRefused(checkIn('other'), 'biometricMismatch');
    assert.equal((await checkIn('same')).result.checkIn.authMethod, 'serverBiometric');
  });

  it("takes a printed code at the administrator's reader only", async () => {
    const holder = await createEnrolledHolder({ location: 'server' });
    const { point } = holder;
    const cardCode = (await backend.getCardDocument(holder.card)).printedQr;
    const authProof = await backend.createServerProof({ cardCode });
    const stranger = await backend.createAdmin();

    await assertRefused(point.checkIn(stranger, {}, { authProof }), 'methodNotAllowed');
    await assertRefused(
      stranger.sendRequest('checkIn', { pointId: point.id }, { authProof }),
      'permissionDenied',
    );
    assert.deepEqual(await point.call('listPrintedCodeModalities', { payload: cardCode }), [
      'face',
    ]);
    const { result } = await backend.sendReaderProof(holder, authProof);
    assert.equal(result.checkIn.fullName, holder.user.fullName);
  });

  it('does not reach a template that is on a card', async () => {
    const { user, point } = await createEnrolledHolder();
    const authProof = await backend.createServerProof();
    await assertRefused(point.checkIn(user, {}, { authProof }), 'templateNotFound');
  });

  it('authorises no payment', async () => {
    const { user } = await createEnrolledHolder({ location: 'server' });
    const { target } = await backend.createMerchant();
    const authProof = await backend.createServerProof();
    await assertRefused(
      user.pay({ walletId: user.walletId, target, amount: 1_000 }, { authProof }),
      'invalidInput',
    );
  });
});
