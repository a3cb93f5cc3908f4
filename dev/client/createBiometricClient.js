import { randomInt } from 'node:crypto';
import { CONSENT_VERSION, ENROLLMENT_CAPTURE_COUNTS } from '@tich/domain/biometrics';
import { encodeSample } from '../samples/encodeSample.js';
import { createCardClient } from './createCardClient.js';

/**
 * Enrols and proves biometrics as the app does, with generated samples, on a client from
 * `createBackendClient`. `person` is `same` or `other`, and `card` is a CardEmulator. The server
 * refuses a sample that it has seen, so clients on one project need distant `firstCaptureSeed`s.
 */
export function createBiometricClient(client, { firstCaptureSeed = randomInt(2 ** 30) } = {}) {
  const cards = createCardClient(client);
  let captureSeed = firstCaptureSeed;

  async function createCapture({ modality = 'face', person } = {}) {
    const bytes = await encodeSample(modality, { person, captureSeed: captureSeed++ });
    return { modality, image: bytes.toString('base64') };
  }

  async function createEnrollmentParams({ modality = 'face', person, card, giver } = {}) {
    const length = ENROLLMENT_CAPTURE_COUNTS[modality];
    const captures = await Promise.all(
      Array.from({ length }, () => createCapture({ modality, person })),
    );
    const images = captures.map(({ image }) => image);
    return { modality, images, cardId: card?.uid, consent: { version: CONSENT_VERSION, giver } };
  }

  /** Writes the result of `enrollBiometric`, and returns the input of `finishTemplateWrite`. */
  async function writeTemplate(account, card, enrollment) {
    const receipt = await cards.writeCard(account, card, (challenge) =>
      account.call('startTemplateWrite', { ...enrollment, ...challenge }),
    );
    return { ...receipt, templateRef: enrollment.templateRef };
  }

  /** Enrols on `options.card`, or without one on the server. */
  async function enroll(account, options = {}) {
    const params = await createEnrollmentParams(options);
    const { result, refusal } = await account.sendRequest('enrollBiometric', params);
    if (refusal) throw new Error(`enrollBiometric must succeed, received ${refusal.code}`);
    if (options.card) {
      await account.call('finishTemplateWrite', await writeTemplate(account, options.card, result));
    }
    return { ...result, params };
  }

  async function createCardProof(account, card, scope, options) {
    const capture = await createCapture(options);
    const { tap } = await cards.readTap(account, card, scope, { readsTemplates: true });
    return { method: 'cardBiometric', tap, ...capture };
  }

  async function createServerProof({ cardCode, ...options } = {}) {
    return { method: 'serverBiometric', cardCode, ...(await createCapture(options)) };
  }

  return {
    createCapture,
    createEnrollmentParams,
    writeTemplate,
    enroll,
    createCardProof,
    createServerProof,
  };
}
