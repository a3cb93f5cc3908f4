import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createCardProofSource,
  createServerProofSource,
} from '../../src/services/requests/biometricProof.js';

const capture = { modality: 'face', image: 'AAAA' };
const CAPTURED = { outcome: 'captured', capture };

function createReading(tap, changes) {
  return { tap, templates: [{ modality: 'face' }], expiresAt: Date.now() + 30_000, ...changes };
}

function createCardProof({ initialReading = createReading('first'), responses = [] } = {}) {
  return createCardProofSource({
    initialReading,
    readCard: async () => createReading('second'),
    askForCapture: async () => responses.shift() ?? CAPTURED,
  });
}

describe('createCardProofSource', () => {
  it('keeps the tap after advice and after a failed match', async () => {
    const createProof = createCardProof();
    for (const refusal of [undefined, { code: 'captureBlurred' }, { code: 'biometricMismatch' }]) {
      assert.deepEqual(await createProof({ refusal }), {
        method: 'cardBiometric',
        tap: 'first',
        ...capture,
      });
    }
  });

  it('asks for another tap when one expires before, during or after the capture', async () => {
    const proofs = await Promise.all([
      createCardProof({ initialReading: createReading('first', { expiresAt: 0 }) })({}),
      createCardProof({ responses: [{ outcome: 'expired' }] })({}),
      createCardProof()({ refusal: { code: 'tapExpired' } }),
    ]);
    assert.deepEqual(
      proofs.map(({ tap }) => tap),
      ['second', 'second', 'second'],
    );
  });

  it('resolves to null when the user closes the camera', async () => {
    assert.equal(await createCardProof({ responses: [{ outcome: 'cancelled' }] })({}), null);
  });

  it('ends the request when no capture can succeed', async () => {
    const lock = { code: 'methodLocked', retryAt: 5 };
    const lastFailure = { code: 'biometricMismatch', remainingAttemptCount: 0 };
    const initialReading = createReading('first', { templates: [] });
    await assert.rejects(createCardProof()({ refusal: lock }), {
      code: 'methodLocked',
      details: { retryAt: 5 },
    });
    await assert.rejects(createCardProof()({ refusal: lastFailure }), { code: 'tooManyAttempts' });
    await assert.rejects(createCardProof({ initialReading })({}), { code: 'templateNotFound' });
  });
});

describe('createServerProofSource', () => {
  const createProof = (modalities) =>
    createServerProofSource({ modalities, cardCode: 'code', askForCapture: async () => CAPTURED })(
      {},
    );

  it('sends the printed code with the capture', async () => {
    assert.deepEqual(await createProof(['face']), {
      method: 'serverBiometric',
      cardCode: 'code',
      ...capture,
    });
  });

  it('opens no camera for a person without a template', () =>
    assert.rejects(createProof([]), { code: 'templateNotFound' }));
});
