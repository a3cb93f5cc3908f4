import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { CONSENT_VERSION, MAX_IMAGE_BYTE_COUNT } from '@tich/domain/biometrics';
import { rewrapTemplateKeys } from '../../backend/services/biometric/keyRotation.js';
import { assertRefused } from '../support/assertions.js';
import { darkenImage } from '../support/editImage.js';
import { GUARDIAN, startBiometricBackend } from '../support/startBiometricBackend.js';

let backend;
before(async () => {
  backend = await startBiometricBackend();
});
after(() => backend.stop());

describe('enrollBiometric', () => {
  it('records a reference, the model and the consent, and nothing else', async () => {
    const user = await backend.createUser();
    const { templateRef } = await backend.enroll(user);
    const now = backend.clock.now();
    assert.deepEqual(await backend.getTemplate(user.uid), {
      id: `${user.uid}_face`,
      userId: user.uid,
      cardId: null,
      cardLast4: null,
      modality: 'face',
      location: 'server',
      templateRef,
      format: 'embedding-int8',
      modelVersion: 'faceplugin-0.0.1',
      consent: { version: CONSENT_VERSION, giver: null, recordedBy: user.uid, givenAt: now },
      createdAt: now,
    });
  });

  it('destroys the key of the template that it replaces', async () => {
    const holder = await backend.createHolder();
    await backend.enroll(holder.user);
    const { templateRef } = await backend.enroll(holder.user, { person: 'other' });
    assert.deepEqual(
      (await backend.listSecrets(holder.user.uid)).map(({ id }) => id),
      [templateRef],
    );
    await assertRefused(backend.matchAtReader(holder), 'biometricMismatch');
  });

  it('stores nothing without consent, a phone proof and captures that match', async () => {
    const user = await backend.createUser();
    const params = await backend.createEnrollmentParams();
    const [image] = params.images;
    const otherImage = (await backend.createCapture({ person: 'other' })).image;
    const cases = [
      [{ consent: null }, 'invalidInput'],
      [{ images: [image] }, 'invalidInput'],
      [{ images: [image, image] }, 'captureReused'],
      [{ images: [image, otherImage] }, 'capturesDiffer'],
      [{ images: [image, await darkenImage(image)] }, 'captureTooDark'],
      [{ images: [image, 'not base64'] }, 'imageUnreadable'],
      [
        { images: [image, Buffer.alloc(MAX_IMAGE_BYTE_COUNT + 1).toString('base64')] },
        'imageTooLarge',
      ],
      [{}, 'wrongPin', { method: 'pin', pin: '111222' }],
      [{}, 'invalidInput', await backend.createServerProof()],
    ];
    for (const [changes, expectedCode, authProof] of cases) {
      await assertRefused(
        user.sendRequest('enrollBiometric', { ...params, ...changes }, { authProof }),
        expectedCode,
      );
    }
    assert.deepEqual(await backend.listSecrets(user.uid), []);
  });

  it("keeps the biometricStore of the user's card up to date", async () => {
    const { user, card } = await backend.createHolder();
    const steps = [
      [() => backend.enroll(user), 'server'],
      [() => backend.enroll(user, { card }), 'card'],
      [() => user.call('removeBiometric', { modality: 'face', cardId: card.uid }), 'server'],
      [() => user.call('removeBiometric', { modality: 'face' }), 'none'],
    ];
    for (const [runStep, expectedStore] of steps) {
      await runStep();
      assert.equal((await backend.getCardDocument(card)).biometricStore, expectedStore);
    }
  });
});

describe("a member's identity-only card", () => {
  it('is enrolled by its administrator, with who gave consent', async () => {
    const point = await backend.createPoint({ requiresMatch: true });
    const { card, fullName } = await backend.createPupil(point);
    await assert.rejects(backend.enroll(point.admin, { card }), /invalidInput/);
    await backend.enroll(point.admin, { card, giver: GUARDIAN });

    const [template] = await point.admin.call('listCardTemplates', { cardId: card.uid });
    assert.deepEqual([template.userId, template.location], [null, 'card']);
    assert.deepEqual(
      [template.consent.giver, template.consent.recordedBy],
      [GUARDIAN, point.admin.uid],
    );
    assert.equal((await backend.matchAtReader({ point, card })).result.checkIn.fullName, fullName);
  });

  it("is closed to other administrators, as a user's card is to all of them", async () => {
    const { point, card: userCard } = await backend.createHolder();
    const { card: pupilCard } = await backend.createPupil(point);
    for (const [caller, card] of [
      [await backend.createAdmin(), pupilCard],
      [point.admin, userCard],
    ]) {
      const input = { modality: 'face', cardId: card.uid };
      await assert.rejects(backend.enroll(caller, { card, giver: GUARDIAN }), /cardNotOwned/);
      await assertRefused(caller.call('removeBiometric', input), 'cardNotOwned');
      await assertRefused(caller.call('listCardTemplates', input), 'cardNotOwned');
    }
  });
});

describe('removal', () => {
  const removals = {
    removeBiometric: async ({ user, card }) => {
      await user.call('removeBiometric', { modality: 'face', cardId: card.uid });
      await user.call('removeBiometric', { modality: 'face' });
    },
    requestDeletion: ({ user }) => user.sendRequest('requestDeletion', {}),
  };
  for (const [name, removeAll] of Object.entries(removals)) {
    it(`${name} destroys the keys at once, without the card`, async () => {
      const holder = await backend.createHolder();
      await backend.enroll(holder.user);
      await backend.enroll(holder.user, { card: holder.card });
      await removeAll(holder);
      for (const subjectId of [holder.user.uid, holder.card.uid]) {
        assert.deepEqual(await backend.listSecrets(subjectId), []);
        assert.equal(await backend.getTemplate(subjectId), null);
      }
    });
  }

  it("leaves the card's next holder no template of the last", async () => {
    const { user, card, point } = await backend.createHolder();
    await backend.enroll(user, { card });
    await user.sendRequest('unlinkCard', { cardId: card.uid });
    await backend.linkCard(await backend.createUser(), card);
    await assertRefused(backend.matchAtReader({ point, card }), 'templateNotFound');
  });
});

describe('rewrapTemplateKeys', () => {
  it('lets the old master key be retired', async () => {
    const holder = await backend.createHolder();
    await backend.enroll(holder.user, { card: holder.card });
    const keyRing = backend.context.secrets.templateMasterKeys;
    const oldVersion = keyRing.currentVersion++;
    keyRing.keys.set(keyRing.currentVersion, randomBytes(32));

    assert.ok((await rewrapTemplateKeys(backend.context)) > 0);
    assert.equal(await rewrapTemplateKeys(backend.context), 0);
    keyRing.keys.delete(oldVersion);
    assert.equal((await backend.matchAtReader(holder)).state, 'succeeded');
  });
});
