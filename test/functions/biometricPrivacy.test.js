import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { inspect } from 'node:util';
import { MODALITIES } from '@tich/domain/biometrics';
import { getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { extractCapture, loadModality } from '../../backend/biometrics/modalities.js';
import { startBiometricBackend } from '../support/startBiometricBackend.js';

const FRAGMENT_BYTE_COUNT = 18;

let backend;
before(async () => {
  backend = await startBiometricBackend();
});
after(() => backend.stop());

/** Returns every document below `parent` as JSON, where bytes are decimal arrays. */
async function dumpDocuments(parent) {
  const texts = [];
  for (const collection of await parent.listCollections()) {
    for (const document of await collection.listDocuments()) {
      texts.push(
        document.path,
        JSON.stringify((await document.get()).data()),
        await dumpDocuments(document),
      );
    }
  }
  return texts.join('\n');
}

/** Whether `text` holds the middle of `bytes` as decimals, hex, or base64 at any alignment. */
function containsBytes(text, bytes) {
  const encodings = [0, 1, 2].flatMap((alignment) => {
    const start = Math.floor(bytes.length / 2) + alignment;
    const fragment = bytes.subarray(start, start + FRAGMENT_BYTE_COUNT);
    return [
      fragment.join(','),
      ...['hex', 'base64', 'base64url'].map((name) => fragment.toString(name)),
    ];
  });
  return encodings.some((encoding) => text.includes(encoding));
}

/** Enrols, matches and fails with `modality`. Returns the bytes that must not be kept, and the answers. */
async function exerciseModality(holder, modality) {
  const { user, card } = holder;
  const onServer = await backend.enroll(user, { modality });
  const onCard = await backend.enroll(user, { modality, card });
  const proof = await backend.createReaderProof(holder, { modality });
  const stranger = await backend.createCapture({ modality, person: 'other' });
  const answers = [];
  for (const image of [
    `${proof.image}!`,
    proof.image.slice(0, -4000),
    stranger.image,
    proof.image,
  ]) {
    answers.push(
      await backend.sendReaderProof(holder, { ...proof, image }).catch((error) => error),
    );
  }

  const images = [
    ...onServer.params.images,
    ...onCard.params.images,
    stranger.image,
    proof.image,
  ].map((image) => Buffer.from(image, 'base64'));
  const matcher = await loadModality(modality);
  const captures = await Promise.all(images.map((image) => extractCapture(matcher, image)));
  const cardRecords = [onCard.record, proof.tap.files[modality]].map((hex) =>
    Buffer.from(hex, 'hex'),
  );
  return {
    answers,
    sensitiveBytes: [...images, ...captures.map(({ template }) => template), ...cardRecords],
  };
}

describe('the biometric backend', () => {
  // First, because a model stays loaded for the life of the process.
  it('loads no model for a payment by phoneBiometric', async (context) => {
    const merchant = await backend.createMerchant();
    const user = await backend.createUser({ balance: 100_000 });
    const instantiate = context.mock.method(WebAssembly, 'instantiate');
    await user.pay({ walletId: user.walletId, target: merchant.target, amount: 1_000 });
    assert.equal(instantiate.mock.callCount(), 0);
    await backend.enroll(user);
    assert.ok(instantiate.mock.callCount() > 0);
  });

  it('leaves no image, template or card record in Firestore, the logs or an error', async (context) => {
    const logWriters = [process.stdout, process.stderr].map((stream) =>
      context.mock.method(stream, 'write'),
    );
    const holder = await backend.createHolder();
    const runs = [];
    for (const modality of MODALITIES) runs.push(await exerciseModality(holder, modality));

    const text = [
      await dumpDocuments(getFirestore(getApp(backend.projectId))),
      ...logWriters.flatMap(({ mock }) => mock.calls.map((call) => call.arguments[0])),
      inspect(
        runs.map(({ answers }) => answers),
        { depth: null, maxStringLength: null },
      ),
    ].join('\n');

    const [{ ciphertext }] = await backend.listSecrets(holder.user.uid);
    assert.ok(containsBytes(text, ciphertext), 'the search must find bytes that are stored');
    for (const bytes of runs.flatMap(({ sensitiveBytes }) => sensitiveBytes)) {
      assert.equal(containsBytes(text, bytes), false);
    }
  });
});
