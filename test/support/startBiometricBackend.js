import { createReaderScope } from '@tich/domain/card/tapScopes';
import { listSecrets } from '../../backend/services/biometric/templateSecrets.js';
import { createBiometricClient } from '../../dev/client/createBiometricClient.js';
import { startCardBackend } from './startCardBackend.js';

export const GUARDIAN = { role: 'guardian', fullName: 'Lê Thị Mai' };

export async function startBiometricBackend(options) {
  const backend = await startCardBackend(options);
  const biometrics = createBiometricClient(backend, { firstCaptureSeed: 1 });

  /** Returns a user with a linked `card`, and a `point` that requires a match. */
  async function createHolder() {
    const user = await backend.createUser();
    const { card, walletId } = await backend.linkCard(user);
    const point = await backend.createPoint({ requiresMatch: true });
    await point.addMember(user);
    return { user, card, cardWalletId: walletId, point };
  }

  const createReaderProof = ({ point, card }, sample) =>
    biometrics.createCardProof(point.admin, card, createReaderScope(point.id), sample);

  const sendReaderProof = ({ point }, authProof, clientRequestId) =>
    point.admin.sendRequest('checkIn', { pointId: point.id }, { authProof, clientRequestId });

  return {
    ...backend,
    ...biometrics,
    createHolder,
    createReaderProof,
    sendReaderProof,
    matchAtReader: async (holder, sample) =>
      sendReaderProof(holder, await createReaderProof(holder, sample)),
    listSecrets: (subjectId) => listSecrets(backend.store, { subjectId }),
    getTemplate: (subjectId, modality = 'face') =>
      backend.store.get(`biometricTemplates/${subjectId}_${modality}`),
  };
}
